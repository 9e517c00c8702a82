import fs from 'node:fs';
import path from 'node:path';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {pressButton} from '../../automation/controls';
import {createSampleBackup} from '../../backup/createSampleBackup';
import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';
import {seedLargeLibrary} from '../../sampleData/seedLargeLibrary';
import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';

/** Writing or reading the whole sample library can exceed the default timeout on a loaded machine. */
const ARCHIVE_TIMEOUT_MS = 90000;
const FILE_DELAY_MS = 120;
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const FLAGS_OFFSET = 8;

const seedTwelveJobs = services =>
  seedLargeLibrary(services, {jobCount: 12, clientCount: 5});

async function seedFilesWithoutRecords(services) {
  const {keyValueStorage} = services;
  await seedSampleLibrary(services);
  await keyValueStorage.removeMany(await keyValueStorage.getAllKeys());
}

async function startExport({page, navigate}, expectedText) {
  await navigate('Backup', {operation: 'export'});
  await page.getByText(expectedText).waitFor({timeout: ARCHIVE_TIMEOUT_MS});
}

/** Queues the sample backup, as `changeArchive` returns it, in the document picker. */
async function queueBackup(
  {documentPicker, fileSystem},
  changeArchive = bytes => bytes,
) {
  const backupPath = path.join(fileSystem.cacheDirectory, 'sample.zip');
  fs.writeFileSync(backupPath, changeArchive(await createSampleBackup()));
  documentPicker.setNextPath(backupPath);
}

async function startImport(
  {page, navigate, services},
  expectedText,
  changeArchive,
) {
  await queueBackup(services, changeArchive);
  await navigate('Backup', {operation: 'import'});
  await page.getByText(expectedText).waitFor({timeout: ARCHIVE_TIMEOUT_MS});
}

const changeData = getChanges => bytes => {
  const entries = unzipSync(bytes);
  const data = JSON.parse(strFromU8(entries['data.json']));
  const json = JSON.stringify({...data, ...getChanges(data)});
  return zipSync({...entries, 'data.json': strToU8(json)}, {level: 0});
};

const REFUSALS = {
  damaged: bytes => bytes.fill(0, 100, 200),
  truncated: bytes => bytes.subarray(0, 5000),
  unrelated: () => '%PDF-1.4',
  encrypted(bytes) {
    bytes[bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + FLAGS_OFFSET] |= 1;
    return bytes;
  },
  newer: changeData(() => ({schemaVersion: 2})),
  'broken-reference': changeData(() => ({clients: []})),
  'over-limit': changeData(({rooms}) => ({
    rooms: [
      ...rooms,
      ...Array.from({length: 60}, (_, index) => ({
        ...rooms[0],
        id: `room${index}`,
      })),
    ],
  })),
};

export const scenarios = [
  {
    name: 'backup-settings',
    seed: seedSampleLibrary,
    async run({page, navigate}) {
      await navigate('Settings');
      await page.getByText('Import backup').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'backup-reminder',
    seed: seedTwelveJobs,
    run: ({page}) => page.getByText('Back up').waitFor(),
  },
  {
    name: 'backup-unsaved-changes',
    seed: seedTwelveJobs,
    async run({page, services}) {
      await page.getByText('Back up').waitFor();
      services.faults.setDiskFull(true);
      await pressButton(page, 'Close');
      await page.getByText('aren’t saved yet').waitFor();
    },
  },
  {
    name: 'backup-overview',
    seed: seedSampleLibrary,
    run: ({navigate}) => navigate('Backup'),
  },
  {
    name: 'backup-export-progress',
    seed: seedSampleLibrary,
    run(app) {
      app.services.faults.setDelay('fileSystem.appendBase64', FILE_DELAY_MS);
      return startExport(app, /^[1-9]\d%$/);
    },
  },
  {
    name: 'backup-export-unsaved',
    seed: seedSampleLibrary,
    run(app) {
      app.services.shareService.setNextOutcome('cancelled');
      return startExport(app, 'Discard backup');
    },
  },
  {
    name: 'backup-export-done-missing-file',
    seed: seedSampleLibrary,
    run(app) {
      const {files, jobs} = app.seeded;
      fs.rmSync(files.getPath(jobs.olderSent.photoPairs[5].afterUri));
      app.services.shareService.setNextOutcome('completed');
      return startExport(app, 'Backup exported');
    },
  },
  {
    name: 'backup-export-done-unreadable-record',
    async seed(services) {
      const {files, jobs} = await seedSampleLibrary(services);
      await services.keyValueStorage.setMany({
        [`${files.datasetId}/jobs/${jobs.olderSent.id}`]: '{',
      });
    },
    run(app) {
      app.services.shareService.setNextOutcome('completed');
      return startExport(app, 'Backup exported');
    },
  },
  {
    name: 'backup-export-no-space',
    seed: seedSampleLibrary,
    run(app) {
      app.services.faults.setFreeBytes(0);
      return startExport(app, 'Backup not exported');
    },
  },
  {
    name: 'backup-import-checking',
    seed: seedEmptyLibrary,
    run(app) {
      app.services.faults.setDelay(
        'documentPicker.copyTo',
        100 * FILE_DELAY_MS,
      );
      return startImport(app, 'Checking the backup');
    },
  },
  {
    name: 'backup-import-confirm',
    seed: seedTwelveJobs,
    run: app => startImport(app, 'Replace all data?'),
  },
  {
    name: 'backup-import-confirm-warnings',
    seed: seedEmptyLibrary,
    run: app =>
      startImport(
        app,
        'Replace all data?',
        changeData(data => ({
          businessProfile: {
            ...data.businessProfile,
            logoUri: 'photos/absent.png',
          },
          annotations: [
            {
              photoUri: data.photoMetadata[0].uri,
              jobId: data.photoMetadata[0].jobId,
              shapes: [{type: 'star'}],
            },
          ],
        })),
      ),
  },
  {
    name: 'backup-import-progress',
    seed: seedEmptyLibrary,
    async run(app) {
      await startImport(app, 'Replace all data?');
      app.services.faults.setDelay(
        'fileSystem.appendBase64',
        2 * FILE_DELAY_MS,
      );
      await pressButton(app.page, 'Replace all data');
      await app.page.getByText(/^[1-9]\d%$/).waitFor();
    },
  },
  {
    name: 'backup-import-done',
    seed: seedEmptyLibrary,
    async run(app) {
      await startImport(app, 'Replace all data?');
      await pressButton(app.page, 'Replace all data');
      await app.page.getByText('Backup imported').waitFor();
    },
  },
  ...Object.entries(REFUSALS).map(([name, changeArchive]) => ({
    name: `backup-import-${name}`,
    seed: seedEmptyLibrary,
    run: app => startImport(app, 'Backup not imported', changeArchive),
  })),
  {
    name: 'backup-recovery',
    seed: seedFilesWithoutRecords,
    run: ({page}) => page.getByText('Import backup').waitFor(),
  },
  {
    name: 'backup-recovery-start-empty',
    seed: seedFilesWithoutRecords,
    run: ({page}) => pressButton(page, 'Start without them'),
  },
  {
    name: 'backup-recovery-confirm',
    seed: ({faults}) => faults.setReadError(true),
    async run({page, services}) {
      await queueBackup(services);
      await pressButton(page, 'Import backup');
      await page.getByText('Replace all data?').waitFor();
    },
  },
];
