import {pressButton} from '../../dev/automation/controls';
import {seedLargeLibrary} from '../../dev/sampleData/seedLargeLibrary';
import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {importBackupFile} from '../../dev/backup/importBackupFile';
import {listTemporaryFiles, writeTestFile} from '../backup/support/archives';
import {
  createHandWrittenBackup,
  JOB,
  REPORT,
  ROOM,
} from '../backup/support/handWrittenBackup';
import {confirmImport, queueSampleBackup} from './support/backupSteps';
import {launchApp, waitUntil} from './support/launchApp';

const seedTenJobs = services =>
  seedLargeLibrary(services, {jobCount: 10, clientCount: 2});

test('cancelling an export shares nothing and lets the screen sleep again', async () => {
  const {page, services, navigate} = await launchApp({seed: seedSampleLibrary});
  services.faults.setDelay('fileSystem.appendBase64', 500);
  await navigate('Backup', {operation: 'export'});
  await waitUntil(services.device.isKeptAwake);

  await pressButton(page, 'Cancel');
  await page.getByText('Keep your work safe').waitFor();
  await waitUntil(() => !services.device.isKeptAwake());

  expect(services.shareService.getRequests()).toEqual([]);
  expect(listTemporaryFiles(services)).toEqual([]);
});

test('a backup can be shared again after the share sheet was dismissed', async () => {
  const {page, services, navigate} = await launchApp({seed: seedTenJobs});
  services.shareService.setNextOutcome('cancelled');
  services.shareService.setNextOutcome('completed');
  await navigate('Backup', {operation: 'export'});

  await pressButton(page, 'Choose where to save');
  await page.getByText('Backup exported').waitFor();

  const [firstRequest, secondRequest] = services.shareService.getRequests();
  expect(secondRequest).toMatchObject({
    path: firstRequest.path,
    outcome: 'completed',
  });
});

test('the confirmation returns after exporting first, and Cancel changes nothing', async () => {
  const {page, services, navigate, readState} = await launchApp({
    seed: seedTenJobs,
  });
  await queueSampleBackup(services);
  services.shareService.setNextOutcome('completed');
  await navigate('Backup', {operation: 'import'});

  await pressButton(page, 'Export first');
  await waitUntil(() => services.shareService.getRequests().length === 1);
  await page.getByLabel('Jobs: 10 on this phone, 4 in the backup').waitFor();
  await pressButton(page, 'Cancel');

  expect(Object.keys((await readState()).jobs)).toHaveLength(10);
});

test('a refused file is explained, and another can be chosen', async () => {
  const {page, services, navigate, readState} = await launchApp({
    seed: seedTenJobs,
  });
  services.documentPicker.setNextPath(writeTestFile('%PDF-1.4'));
  await queueSampleBackup(services);
  await navigate('Backup', {operation: 'import'});

  await page.getByText('This file isn’t a Shineproof backup.').waitFor();
  await pressButton(page, 'Choose another file');
  await confirmImport(page);

  expect(Object.keys((await readState()).jobs)).toHaveLength(4);
});

test('the recovery screen imports a backup', async () => {
  const {page, services, readState} = await launchApp({
    async seed(seedServices) {
      const {keyValueStorage} = seedServices;
      await seedTenJobs(seedServices);
      await keyValueStorage.removeMany(await keyValueStorage.getAllKeys());
    },
  });
  await queueSampleBackup(services);

  await pressButton(page, 'Import backup');
  await confirmImport(page);
  await page.getByText('Harbour Stays').waitFor();

  expect(Object.keys((await readState()).jobs)).toHaveLength(4);
});

test('a dismissed reminder stays away after a restart', async () => {
  const {page, restart} = await launchApp({seed: seedTenJobs});
  const reminder = page.getByText('aren’t in a backup');
  await reminder.waitFor();

  await pressButton(page, 'Close');
  await restart();
  await page.getByRole('button', {name: 'New job'}).waitFor();

  expect(await reminder.count()).toBe(0);
});

test('the screens show a backup that has only the required fields', async () => {
  const archive = createHandWrittenBackup({
    photoPairs: [],
    jobs: [JOB, {...JOB, id: 'emptyJob', status: 'sent'}],
    reports: [
      {...REPORT, jobId: 'deleted', sentAt: null, pdfUri: 'reports/absent.pdf'},
    ],
  });
  const {page, navigate} = await launchApp({
    seed: services => importBackupFile(services, writeTestFile(archive)),
  });
  const visits = [
    ['JobDetail', {jobId: 'emptyJob'}, 'No rooms yet'],
    ['RoomDetail', {jobId: JOB.id, roomId: ROOM.id}, 'This room has no photos'],
    ['ReportPreview', {jobId: JOB.id}, /\d pages?/],
    ['ReportHistory', {}, 'No date'],
    ['ReportViewer', {reportId: REPORT.id}, 'Its file is missing or damaged'],
  ];

  for (const [routeName, params, expectedText] of visits) {
    await navigate(routeName, params);
    await page.getByText(expectedText).waitFor();
  }

  expect(await page.getByText('Something went wrong').count()).toBe(0);
});
