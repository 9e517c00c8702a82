import {t} from '../../languages/i18n';
import {getReportFileName, getReportMessage} from '../../report/message';
import {
  selectBusinessProfile,
  selectClient,
  selectJob,
} from '../../store/selectors';
import {createTemporaryDirectory} from '../../store/temporaryFiles';
import {assertNotCancelled} from '../../utils/cancellation';
import {UserError} from '../../utils/UserError';
import {commitChanges} from '../commitChanges';
import {selectNextReportNumber, selectReport} from './reportSelectors';

async function openChannel(
  shareService,
  {channel, recipient, message, ...file},
) {
  if (channel === 'share') {
    // The iOS share sheet treats a message as a second item beside the PDF.
    return {outcome: await shareService.shareFile(file), channel};
  }
  const outcome = await shareService.composeMail({...file, message, recipient});
  return outcome === 'unavailable'
    ? {
        outcome: await shareService.shareFile({...file, message}),
        channel: 'share',
      }
    : {outcome, channel};
}

/**
 * Hands a named copy of a report's PDF to the mail composer or the share sheet.
 * After a completed share the copy stays, since the other app reads it later.
 * @param {'mail' | 'share'} options.channel Mail falls back to the share sheet without an account.
 * @param {Function} [options.onOpen] Called just before the system's sheet opens.
 * @returns {Promise<{outcome: 'completed' | 'cancelled', channel: string}>} With the channel that was used.
 */
export const deliverReport =
  (report, {channel, recipient = null, signal, onOpen}) =>
  async (_dispatch, getState, {services, files}) => {
    const {fileSystem, shareService} = services;
    const directory = await createTemporaryDirectory(fileSystem);
    let result;
    try {
      const path = `${directory}/${getReportFileName(report)}`;
      await fileSystem.copyFile(files.getPath(report.pdfUri), path);
      assertNotCancelled(signal);
      onOpen?.();
      result = await openChannel(shareService, {
        channel,
        recipient,
        path,
        mimeType: 'application/pdf',
        ...getReportMessage(
          report,
          selectBusinessProfile(getState())?.companyName,
        ),
      });
      return result;
    } finally {
      if (result?.outcome !== 'completed') {
        await fileSystem.remove(directory).catch(() => {});
      }
    }
  };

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
