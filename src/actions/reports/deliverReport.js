import {getReportFileName, getReportMessage} from '../../report/message';
import {selectBusinessProfile} from '../../store/selectors';
import {
  createTemporaryDirectory,
  removeTemporaryDirectory,
} from '../../store/temporaryFiles';
import {assertNotCancelled} from '../../utils/cancellation';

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
        await removeTemporaryDirectory(fileSystem, directory);
      }
    }
  };
