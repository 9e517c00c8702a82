import fs from 'node:fs';

import {MAX_HTML_BYTES, MAX_PDF_BYTES} from '../../src/report/imageBudget';
import {expectFilesToMatchRecords} from '../support/photoLibrary';
import {createReportLibrary, runDuringMail} from '../support/reportLibrary';
import {
  injectFaultAtEachOperation,
  STORAGE_FAULTS,
} from '../support/storageFaults';

const UNSENT = {
  reportCount: 0,
  freeSendsUsed: 0,
  status: 'draft',
};
const SENT = {
  reportCount: 1,
  freeSendsUsed: 1,
  status: 'sent',
};

function summarizeSend({store, getJob}) {
  const {reports, entitlement} = store.getState();
  return {
    reportCount: Object.keys(reports).length,
    freeSendsUsed: entitlement.freeSendsUsed,
    status: getJob().status,
  };
}

test.each(STORAGE_FAULTS)(
  'a send is stored whole or not at all after %s at any step',
  async (_name, injectFault) => {
    const results = await injectFaultAtEachOperation({
      createLibrary: createReportLibrary,
      injectFault,
      runOperation: library => library.send(),
    });

    for (const {restarted} of results) {
      await restarted.cleanUpStorage();
      expect([UNSENT, SENT]).toContainEqual(summarizeSend(restarted));
      await expectFilesToMatchRecords(restarted);
    }
    expect(summarizeSend(results[0].restarted)).toEqual(UNSENT);
    expect(summarizeSend(results.at(-1).restarted)).toEqual(SENT);
  },
);

test('a send that completes on a full disk is stored once there is space', async () => {
  const library = await createReportLibrary();
  const {faults} = library.services;
  runDuringMail(library.services, () => faults.setDiskFull(true));
  await library.send();

  faults.setDiskFull(false);
  await library.flushState();

  const restarted = await library.restart();
  expect(summarizeSend(restarted)).toEqual(SENT);
  await expectFilesToMatchRecords(restarted);
});

test('a full disk is not mistaken for an unreadable photo', async () => {
  const library = await createReportLibrary();
  const error = Object.assign(new Error('No space'), {code: 'ENOSPC'});
  library.services.faults.failOnce('imageProcessor.resizeImage', error);

  await expect(library.send()).rejects.toBe(error);
});

test('an unreadable photo prints as the placeholder', async () => {
  const library = await createReportLibrary({rooms: [{name: 'Kitchen'}]});
  fs.writeFileSync(
    library.files.getPath(library.getPhoto().uri),
    'not an image',
  );

  await library.send();

  expect(library.pdfRequests[0].html.match(/No photo/g)).toHaveLength(2);
});

test('a photo that is replaced during preparation is still printed', async () => {
  const library = await createReportLibrary();
  const {imageProcessor} = library.services;
  const {resizeImage} = imageProcessor;
  imageProcessor.resizeImage = async options => {
    imageProcessor.resizeImage = resizeImage;
    await library.pickPhoto();
    return resizeImage(options);
  };

  await library.send();

  expect(library.pdfRequests[0].html).toContain('data:image/jpeg');
});

test('HTML that Android would print as a blank page is refused', async () => {
  const library = await createReportLibrary();
  jest
    .spyOn(library.services.fileSystem, 'readBase64')
    .mockResolvedValue('A'.repeat(MAX_HTML_BYTES));

  await expect(library.send()).rejects.toThrow('The HTML has');
  expect(library.pdfRequests).toEqual([]);
});

describe('a PDF above the size limit', () => {
  /** Pads the first `oversizedCount` PDFs to four times the limit. */
  async function createLibraryWithOversizedPdfs(oversizedCount) {
    const library = await createReportLibrary();
    const {pdfGenerator} = library.services;
    const {generatePdf} = pdfGenerator;
    pdfGenerator.generatePdf = async request => {
      const filePath = await generatePdf(request);
      if (library.pdfRequests.length <= oversizedCount) {
        fs.truncateSync(filePath, MAX_PDF_BYTES * 4);
      }
      return filePath;
    };
    return library;
  }

  test('is printed again with smaller photos', async () => {
    const library = await createLibraryWithOversizedPdfs(1);
    const resizeImage = jest.spyOn(
      library.services.imageProcessor,
      'resizeImage',
    );

    await library.send();

    const [firstEdge, secondEdge] = resizeImage.mock.calls.map(
      ([{maxEdge}]) => maxEdge,
    );
    expect(secondEdge).toBeLessThan(firstEdge / 2);
    expect(fs.statSync(library.getLastShare().path).size).toBeLessThan(
      MAX_PDF_BYTES,
    );
  });

  test('is refused when smaller photos do not help', async () => {
    const library = await createLibraryWithOversizedPdfs(Infinity);

    await expect(library.send()).rejects.toThrow('the limit is 18000000');
    expect(library.listFiles('.pdf')).toEqual([]);
  });
});
