import fs from 'node:fs';

import {deleteJob, editJob} from '../../src/actions/jobs';
import {deleteReport} from '../../src/actions/reports/storedReports';
import {deleteRoom, setRoomNote} from '../../src/domain/rooms';
import {selectNextReportNumber} from '../../src/store/reportSelectors';
import {createReportLibrary, runDuringMail} from '../support/reportLibrary';

const addNote = ({store, jobId}) =>
  store.dispatch(
    editJob(jobId, job =>
      setRoomNote(job, {roomId: job.rooms[0].id, note: 'New'}),
    ),
  );

const getDateInDays = dayCount =>
  new Date(Date.now() + dayCount * 86400e3).toISOString();

describe('a completed send', () => {
  test('stores the report, the count, the next number and the status', async () => {
    const library = await createReportLibrary();

    const {report} = await library.send({
      paper: 'Letter',
      layout: 'largePhoto',
    });

    const state = (await library.restart()).store.getState();
    expect(state.reports[report.id]).toMatchObject({
      jobId: library.jobId,
      paper: 'Letter',
      layout: 'largePhoto',
      recipientEmail: 'office@example.com',
      countsTowardQuota: true,
      reportNumber: 1,
      clientName: 'Sample Lettings',
      propertyLabel: 'Flat 2',
    });
    expect(state.entitlement.freeSendsUsed).toBe(1);
    expect(state.appSettings.nextReportNumber).toBe(2);
    expect(state.jobs[library.jobId].status).toBe('sent');
  });

  test('keeps the file that the client received', async () => {
    const library = await createReportLibrary();

    const {report} = await library.send();

    expect(fs.readFileSync(library.files.getPath(report.pdfUri), 'utf8')).toBe(
      fs.readFileSync(library.getLastShare().path, 'utf8'),
    );
  });

  test('happens once after a double tap', async () => {
    const library = await createReportLibrary();

    await Promise.all([library.send(), library.send()]);

    expect(library.services.shareService.getRequests()).toHaveLength(1);
    expect(library.getFreeSendsUsed()).toBe(1);
  });
});

describe('the channel', () => {
  test('is the composer with no recipient for a client without an address', async () => {
    const library = await createReportLibrary({client: {email: null}});

    await library.send();

    expect(library.getLastShare()).toMatchObject({
      method: 'composeMail',
      recipient: null,
    });
  });

  test('is the share sheet, with the message, without a mail account', async () => {
    const library = await createReportLibrary();
    library.services.shareService.setHasMailAccount(false);

    const {report} = await library.send();

    expect(library.getLastShare()).toMatchObject({
      method: 'shareFile',
      message: expect.stringContaining('Hello Sample Lettings'),
    });
    expect(report).toMatchObject({
      recipientEmail: null,
      countsTowardQuota: true,
    });
  });

  test('is the share sheet for Share, which counts too', async () => {
    const library = await createReportLibrary();

    await library.send({channel: 'share'});

    expect(library.getLastShare().method).toBe('shareFile');
    expect(library.getFreeSendsUsed()).toBe(1);
  });
});

describe('a send that does not complete', () => {
  const INTERRUPTIONS = {
    'a cancelled composer': ({shareService}) =>
      shareService.setNextOutcome('cancelled'),
    'a failed composer': ({faults}) =>
      faults.failOnce('shareService.composeMail'),
    'a nearly full disk': ({faults}) => faults.setFreeBytes(1000),
  };

  test.each(Object.keys(INTERRUPTIONS))(
    'changes nothing and keeps no PDF after %s',
    async name => {
      const library = await createReportLibrary();
      const initialState = library.store.getState();
      INTERRUPTIONS[name](library.services);

      await library.send().catch(() => {});

      expect(library.store.getState()).toEqual(initialState);
      expect(library.listFiles('.pdf')).toEqual([]);
    },
  );

  test('opens no composer after its signal aborts', async () => {
    const library = await createReportLibrary();
    const abortController = new AbortController();

    const result = await library.send({
      signal: abortController.signal,
      onProgress: () => abortController.abort(),
    });

    expect(result).toEqual({outcome: 'cancelled'});
    expect(library.getLastShare()).toBeUndefined();
  });

  test('refuses a job without rooms', async () => {
    const library = await createReportLibrary({rooms: [{name: 'Kitchen'}]});
    await library.store.dispatch(
      editJob(library.jobId, job => deleteRoom(job, {roomId: job.rooms[0].id})),
    );

    await expect(library.send()).rejects.toThrow('has no rooms');
  });
});

describe('the quota', () => {
  test.each([
    ['after three free sends', {freeSendsUsed: 3}],
    [
      'after the trial',
      {freeSendsUsed: 3, legacyTrialEndsAt: getDateInDays(-1)},
    ],
  ])('gates a send %s before any PDF is made', async (_name, entitlement) => {
    const library = await createReportLibrary({entitlement});

    expect(await library.send()).toEqual({outcome: 'gated'});
    expect(library.pdfRequests).toEqual([]);
  });

  test.each([
    ['once unlocked', {unlocked: true}],
    ['during the trial', {legacyTrialEndsAt: getDateInDays(1)}],
  ])('is not used %s', async (_name, entitlement) => {
    const library = await createReportLibrary({entitlement});

    const {report} = await library.send();

    expect(report.countsTowardQuota).toBe(false);
    expect(library.getFreeSendsUsed()).toBe(0);
  });
});

describe('the report number', () => {
  test('continues above every stored report', async () => {
    const library = await createReportLibrary();
    await library.saveRecords({
      reports: {old: {id: 'old', jobId: 'deleted', reportNumber: 41}},
    });

    const {report} = await library.send();

    expect(report.reportNumber).toBe(42);
    expect(library.pdfRequests[0].html).toContain('Report 0042');
  });

  test('is released by a cancel', async () => {
    const library = await createReportLibrary();
    library.services.shareService.setNextOutcome('cancelled');
    await library.send();

    expect((await library.send()).report.reportNumber).toBe(1);
  });

  test('is not used again after the app ends with the composer open', async () => {
    const library = await createReportLibrary();
    await new Promise(resolve => {
      library.services.shareService.composeMail = () =>
        new Promise(() => resolve());
      library.send();
    });

    const {store} = await library.restart();

    expect(selectNextReportNumber(store.getState())).toBe(2);
  });

  test('is not used again after its report is deleted', async () => {
    const library = await createReportLibrary();
    await library.store.dispatch(
      deleteReport((await library.send()).report.id),
    );

    expect((await library.send()).report.reportNumber).toBe(2);
  });
});

describe('a change while the composer is open', () => {
  test('leaves an edited job ready, with its edit', async () => {
    const library = await createReportLibrary();
    runDuringMail(library.services, () => addNote(library));

    await library.send();

    expect(library.getJob().status).toBe('ready');
    expect(library.getJob().rooms[0].note).toBe('New');
  });

  test('leaves a job ready when a photo was replaced by one with the same caption', async () => {
    const library = await createReportLibrary();
    runDuringMail(library.services, () => library.pickPhoto());

    await library.send();

    expect(library.getJob().status).toBe('ready');
  });

  test('leaves a job sent when only a shot was resized', async () => {
    const library = await createReportLibrary();
    await library.takePhoto();
    runDuringMail(library.services, library.finishResizing);

    await library.send();

    expect(library.getJob().status).toBe('sent');
    expect(fs.existsSync(library.files.getPath(library.getPhoto().uri))).toBe(
      true,
    );
  });

  test('does not bring back a deleted job', async () => {
    const library = await createReportLibrary();
    runDuringMail(library.services, () =>
      library.store.dispatch(deleteJob(library.jobId)),
    );

    await library.send();

    expect(library.getJob()).toBeUndefined();
    expect(library.getReports()).toHaveLength(1);
  });

  test('keeps a purchase', async () => {
    const library = await createReportLibrary();
    runDuringMail(library.services, () =>
      library.saveRecords({entitlement: {unlocked: true}}),
    );

    await library.send();

    expect(library.store.getState().entitlement.unlocked).toBe(true);
  });
});
