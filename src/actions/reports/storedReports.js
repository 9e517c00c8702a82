import {t} from '../../languages/i18n';
import {
  selectNextReportNumber,
  selectReport,
} from '../../store/reportSelectors';
import {selectClient, selectJob} from '../../store/selectors';
import {UserError} from '../../utils/UserError';
import {commitChanges} from '../commitChanges';
import {deliverReport} from './deliverReport';

export const hasStoredPdf =
  ({pdfUri}) =>
  async (_dispatch, _getState, {services: {fileSystem}, files}) => {
    const path = files.getPath(pdfUri);
    return (
      (await fileSystem.exists(path)) &&
      (await fileSystem.getFileSize(path)) > 0
    );
  };

/** The client's address may have been corrected since the report was sent. */
function selectRecipient(state, {jobId, recipientEmail}) {
  const client = selectClient(state, selectJob(state, jobId)?.clientId);
  return client?.email ?? recipientEmail;
}

/** Shares a stored report again, which is never gated or counted. See `deliverReport`. */
export const shareStoredReport =
  ({reportId, channel}) =>
  async (dispatch, getState) => {
    const report = selectReport(getState(), reportId);
    if (!(await dispatch(hasStoredPdf(report)))) {
      throw new UserError(`Report ${reportId} has no file ${report.pdfUri}`, {
        userMessage: t('reportViewer.missingFile'),
      });
    }
    return dispatch(
      deliverReport(report, {
        channel,
        recipient: selectRecipient(getState(), report),
      }),
    );
  };

/** Its number is never used again, and a free send is not refunded. */
export const deleteReport = reportId => (dispatch, getState) =>
  dispatch(
    commitChanges({
      reports: {[reportId]: null},
      appSettings: {nextReportNumber: selectNextReportNumber(getState())},
    }),
  );
