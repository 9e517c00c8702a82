import fs from 'node:fs';

import {importBackupFile} from '../../dev/backup/importBackupFile';
import {commitChanges} from '../../src/actions/commitChanges';
import {openLibrary} from '../../src/store/openLibrary';
import {changeRecords} from '../../src/store/records';
import {
  createLibraryWithPhoto,
  createPhotoLibrary,
} from '../support/photoLibrary';
import {
  injectFaultAtEachOperation,
  STORAGE_FAULTS,
} from '../support/storageFaults';
import {
  importArchive,
  listTemporaryFiles,
  readLibraryContent,
  writeTestFile,
} from './support/archives';
import {
  CLIENT,
  createHandWrittenBackup,
  JOB,
  REPORT,
} from './support/handWrittenBackup';

const ARCHIVE = createHandWrittenBackup({
  reports: [{...REPORT, reportNumber: 41}],
});

const listDatasetIds = ({services}) =>
  fs.readdirSync(services.fileSystem.libraryDirectory);

const readContentAndCounter = library => ({
  ...readLibraryContent(library),
  nextReportNumber: library.store.getState().appSettings.nextReportNumber,
});

test('replaces the jobs and removes the files of the previous library', async () => {
  const library = await importArchive(ARCHIVE, await createLibraryWithPhoto());

  await library.cleanUpStorage();

  expect(Object.keys(library.store.getState().jobs)).toEqual([JOB.id]);
  expect(listDatasetIds(library)).toEqual([library.files.datasetId]);
});

test('removes its copy of the picked file', async () => {
  const {services} = await importArchive(ARCHIVE);

  expect(listTemporaryFiles(services)).toEqual([]);
});

test('stores a pending change of the entitlement before it switches', async () => {
  const original = await createPhotoLibrary();
  original.services.faults.failOnce('keyValueStorage.setMany');
  original.store.dispatch(changeRecords({entitlement: {freeSendsUsed: 2}}));
  await original.flushState().catch(() => {});

  const {store} = await importArchive(ARCHIVE, original);

  expect(store.getState().entitlement.freeSendsUsed).toBe(2);
});

test.each([
  [1, 42],
  [100, 100],
])(
  'moves the next report number from %i to %i',
  async (nextReportNumber, expectedNumber) => {
    const original = await createPhotoLibrary();
    await original.store.dispatch(
      commitChanges({appSettings: {nextReportNumber}}),
    );

    const {store} = await importArchive(ARCHIVE, original);

    expect(store.getState().appSettings.nextReportNumber).toBe(expectedNumber);
  },
);

test('refuses without enough free space', async () => {
  const library = await createPhotoLibrary();
  library.services.faults.setFreeBytes(1000);

  await expect(importArchive(ARCHIVE, library)).rejects.toMatchObject({
    reason: 'notEnoughSpace',
  });
});

test('explains a document that cannot be copied', async () => {
  const library = await createPhotoLibrary();
  library.services.faults.failOnce('documentPicker.copyTo');

  await expect(importArchive(ARCHIVE, library)).rejects.toMatchObject({
    reason: 'copyFailed',
  });
});

test('keeps the current library when a write succeeds without effect', async () => {
  const library = await createLibraryWithPhoto();
  jest
    .spyOn(library.services.fileSystem, 'appendBase64')
    .mockImplementationOnce(async path => fs.writeFileSync(path, ''));

  await expect(importArchive(ARCHIVE, library)).rejects.toThrow(/has 0 bytes/);
  expect(readLibraryContent(await library.restart())).toEqual(
    readLibraryContent(library),
  );
});

test('decodes characters that span two reads', async () => {
  const name = 'é前🧹'.repeat(7);
  const library = await createPhotoLibrary();
  library.services.faults.setMaxReadLength(7);

  const {store} = await importArchive(
    createHandWrittenBackup({clients: [{...CLIENT, name}]}),
    library,
  );

  expect(store.getState().clients[CLIENT.id].name).toBe(name);
});

test('leaves nothing behind when it is cancelled', async () => {
  const library = await createLibraryWithPhoto();
  const controller = new AbortController();
  const taskOptions = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  const importing = importBackupFile(library.services, writeTestFile(ARCHIVE), {
    library,
    taskOptions,
  });

  await expect(importing).rejects.toThrow(/cancel/i);
  expect(listDatasetIds(library)).toEqual([library.files.datasetId]);
  expect(readLibraryContent(await library.restart())).toEqual(
    readLibraryContent(library),
  );
});

test('keeps the files of a library that could not be opened', async () => {
  const {services, files, getPhoto} = await createLibraryWithPhoto();
  await services.keyValueStorage.removeMany(
    await services.keyValueStorage.getAllKeys(),
  );

  await importBackupFile(services, writeTestFile(ARCHIVE));
  const library = await openLibrary(services);
  await library.cleanUpStorage();

  expect(library.store.getState().jobs).toHaveProperty(JOB.id);
  expect(fs.existsSync(files.getPath(getPhoto().uri))).toBe(true);
});

test.each(STORAGE_FAULTS)(
  '%s at any operation leaves the old library or the new one',
  async (_, injectFault) => {
    const importedContent = readContentAndCounter(await importArchive(ARCHIVE));
    const originalContents = new Map();

    const results = await injectFaultAtEachOperation({
      injectFault,
      async createLibrary() {
        const library = await createLibraryWithPhoto();
        originalContents.set(library, readContentAndCounter(library));
        return library;
      },
      async runOperation(library) {
        await importBackupFile(library.services, writeTestFile(ARCHIVE), {
          library,
        });
        await (await openLibrary(library.services)).cleanUpStorage();
      },
    });

    for (const {original, restarted} of results) {
      await restarted.cleanUpStorage();
      expect([originalContents.get(original), importedContent]).toContainEqual(
        readContentAndCounter(restarted),
      );
      expect(listDatasetIds(restarted)).toEqual([restarted.files.datasetId]);
    }
    expect(readContentAndCounter(results.at(-1).restarted)).toEqual(
      importedContent,
    );
  },
);
