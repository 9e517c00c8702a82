import fs from 'node:fs';
import path from 'node:path';

import {commitChanges} from '../../src/actions/commitChanges';
import {sendReport} from '../../src/actions/reports/sendReport';
import {createId} from '../../src/utils/createId';
import {createPhotoLibrary} from './photoLibrary';

/** Writes the HTML itself as the PDF, which spares a Chromium launch. Returns the requests. */
function stubPdfGenerator({pdfGenerator, fileSystem}) {
  const requests = [];
  pdfGenerator.generatePdf = async request => {
    requests.push(request);
    const filePath = path.join(fileSystem.cacheDirectory, `${createId()}.pdf`);
    await fileSystem.writeBase64(
      filePath,
      Buffer.from(request.html).toString('base64'),
    );
    return filePath;
  };
  return requests;
}

/** Opens a library whose job has one photo, with the steps and queries of report tests. */
export async function createReportLibrary({entitlement, ...options} = {}) {
  const library = await createPhotoLibrary(options);
  const {store, services, jobId} = library;
  const saveRecords = changes => store.dispatch(commitChanges(changes));
  await library.pickPhoto();
  await saveRecords({entitlement});
  return {
    ...library,
    saveRecords,
    pdfRequests: stubPdfGenerator(services),
    send: sendOptions =>
      store.dispatch(
        sendReport({
          jobId,
          paper: 'A4',
          layout: 'sideBySide',
          channel: 'mail',
          ...sendOptions,
        }),
      ),
    getReports: () => Object.values(store.getState().reports),
    getFreeSendsUsed: () => store.getState().entitlement.freeSendsUsed,
    getLastShare: () => services.shareService.getRequests().at(-1),
    /** Lists the files of the library and the cache that end in `extension`. */
    listFiles: extension =>
      fs
        .readdirSync(library.dataDirectory, {recursive: true})
        .filter(name => name.endsWith(extension)),
  };
}

/** Runs `task` while the mail composer is open. */
export function runDuringMail({shareService}, task) {
  const {composeMail} = shareService;
  shareService.composeMail = async request => {
    const outcome = await composeMail(request);
    shareService.composeMail = composeMail;
    await task();
    return outcome;
  };
}
