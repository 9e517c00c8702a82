import {t} from '../languages/i18n';
import {formatDate} from '../utils/dates';

/** At four bytes a character, keeps the name within the 255 bytes that file systems allow. */
const MAX_LABEL_LENGTH = 50;

export function formatReportNumber(reportNumber) {
  return String(reportNumber).padStart(4, '0');
}

/** A report from a backup may have no number. */
export function formatReportName(reportNumber) {
  return reportNumber
    ? t('report.numberedName', {number: formatReportNumber(reportNumber)})
    : t('report.name');
}

function toFileNamePart(text) {
  const safeText = (text ?? '')
    .replace(/\p{Variation_Selector}|\u20e3/gu, '')
    .replace(/[^\p{L}\p{M}\p{N},'()-]+/gu, ' ');
  return Array.from(safeText.trim()).slice(0, MAX_LABEL_LENGTH).join('').trim();
}

export function getReportFileName({propertyLabel, visitDate}) {
  const parts = [t('report.name'), propertyLabel, visitDate];
  return `${parts.map(toFileNamePart).filter(Boolean).join(' - ')}.pdf`;
}

/** Returns the `subject` and `message` that go with a report. A report from a backup may lack its details. */
export function getReportMessage(
  {clientName, propertyLabel, visitDate},
  companyName,
) {
  const hasDetails = clientName && propertyLabel && visitDate;
  const values = hasDetails
    ? {clientName, propertyLabel, date: formatDate(visitDate, 'long')}
    : {context: 'plain'};
  return {
    subject: t('report.mail.subject', values),
    message: `${t('report.mail.message', values)}\n${companyName ?? ''}`.trim(),
  };
}
