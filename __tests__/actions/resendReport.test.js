import {saveClient} from '../../src/actions/clients';
import {deleteJob} from '../../src/actions/jobs';
import {
  deleteReport,
  shareStoredReport,
} from '../../src/actions/reports/storedReports';
import {expectFilesToMatchRecords} from '../support/photoLibrary';
import {createReportLibrary} from '../support/reportLibrary';

async function createLibraryAfterSend({freeSendsUsed = 0} = {}) {
  const library = await createReportLibrary({entitlement: {freeSendsUsed}});
  const {report} = await library.send();
  const shareAgain = () =>
    library.store.dispatch(
      shareStoredReport({reportId: report.id, channel: 'share'}),
    );
  return {...library, report, shareAgain};
}

describe('sending a sent job again', () => {
  test('shares the stored PDF, even with no free send left', async () => {
    const library = await createLibraryAfterSend({freeSendsUsed: 2});

    const result = await library.send();

    expect(result).toMatchObject({
      outcome: 'completed',
      report: library.report,
    });
    expect(library.pdfRequests).toHaveLength(1);
  });

  test('is free after a shot was resized', async () => {
    const library = await createReportLibrary();
    await library.takePhoto();
    await library.send();
    await library.finishResizing();

    await library.send();

    expect(library.getFreeSendsUsed()).toBe(1);
  });

  test('writes a lost PDF again, free and under the same number', async () => {
    const library = await createLibraryAfterSend();
    await library.files.removeFiles([library.report.pdfUri]);

    await library.send();

    expect(library.pdfRequests[1].html).toBe(library.pdfRequests[0].html);
    expect(library.getFreeSendsUsed()).toBe(1);
    await expectFilesToMatchRecords(library);
  });

  test.each([{paper: 'Letter'}, {layout: 'largePhoto'}])(
    'is a new report in %j',
    async format => {
      const library = await createLibraryAfterSend();

      expect((await library.send(format)).report.reportNumber).toBe(2);
      expect(library.getFreeSendsUsed()).toBe(2);
    },
  );

  const CHANGES = {
    photo: library => library.pickPhoto(),
    client: ({store, clientId}) =>
      store.dispatch(saveClient({id: clientId, name: 'Elm House'})),
    logo: ({saveRecords}) =>
      saveRecords({businessProfile: {logoUri: 'photos/logo.png'}}),
    profile: ({saveRecords}) =>
      saveRecords({businessProfile: {companyName: 'Sample Cleaning Co.'}}),
  };

  test.each(Object.keys(CHANGES))(
    'is a new report after a change of %s',
    async name => {
      const library = await createLibraryAfterSend();
      await CHANGES[name](library);

      await library.send();

      expect(library.getReports()).toHaveLength(2);
    },
  );
});

describe('a stored report', () => {
  test('is shared again without a change to any record', async () => {
    const library = await createLibraryAfterSend();
    const initialState = library.store.getState();

    expect(await library.shareAgain()).toMatchObject({outcome: 'completed'});
    expect(library.store.getState()).toBe(initialState);
  });

  test('can be shared after its job is deleted', async () => {
    const library = await createLibraryAfterSend();
    await library.store.dispatch(deleteJob(library.jobId));

    expect(await library.shareAgain()).toMatchObject({outcome: 'completed'});
  });

  test('is mailed to the client’s current address', async () => {
    const {store, clientId, report, getLastShare} =
      await createLibraryAfterSend();
    await store.dispatch(
      saveClient({
        id: clientId,
        name: 'Sample Lettings',
        email: 'new@example.com',
      }),
    );

    await store.dispatch(
      shareStoredReport({reportId: report.id, channel: 'mail'}),
    );

    expect(getLastShare().recipient).toBe('new@example.com');
  });

  test('says so when its PDF is missing', async () => {
    const library = await createLibraryAfterSend();
    await library.files.removeFiles([library.report.pdfUri]);

    await expect(library.shareAgain()).rejects.toMatchObject({
      userMessage: 'This report’s PDF is no longer on this phone.',
    });
  });

  test('is deleted with its PDF and without a refund', async () => {
    const library = await createLibraryAfterSend();

    await library.store.dispatch(deleteReport(library.report.id));

    expect(library.getReports()).toEqual([]);
    expect(library.getFreeSendsUsed()).toBe(1);
    await expectFilesToMatchRecords(library);
  });
});
