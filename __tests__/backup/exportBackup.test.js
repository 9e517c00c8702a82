import fs from 'node:fs';

import {seedFullJob} from '../../dev/sampleData/seedFullJob';
import {seedLongTextLibrary} from '../../dev/sampleData/seedLongTextLibrary';
import {exportBackup, shareBackup} from '../../src/actions/exportBackup';
import {deleteJob} from '../../src/actions/jobs';
import {createTestServices} from '../support/createTestLibrary';
import {
  createLibraryWithAnnotatedPhoto,
  createPhotoLibrary,
} from '../support/photoLibrary';
import {
  exportArchive,
  importArchive,
  listTemporaryFiles,
  readLibraryContent,
  unzipEntries,
} from './support/archives';

const readData = archive =>
  JSON.parse(Buffer.from(unzipEntries(archive)['data.json']));

test('writes data.json and the photos under their URIs', async () => {
  const library = await createLibraryWithAnnotatedPhoto();
  const {uri, annotatedUri} = library.getPhoto();

  const entries = unzipEntries(await exportArchive(library));

  expect(Object.keys(entries).sort()).toEqual(
    ['data.json', uri, annotatedUri].sort(),
  );
});

test('writes the flat lists and nothing that belongs to the phone', async () => {
  const data = readData(await exportArchive(await createPhotoLibrary()));

  expect(Object.keys(data).sort().join(' ')).toBe(
    'annotations businessProfile checklistItems clients commonNotes issues jobs photoMetadata photoPairs properties reports roomTemplates rooms schemaVersion',
  );
  expect(data.jobs[0]).not.toHaveProperty('rooms');
});

test.each([
  ['the longest texts', seedLongTextLibrary],
  ['a job at every limit', seedFullJob],
])('writes a backup that imports for %s', async (_, seedLibrary) => {
  const library = await seedLibrary(createTestServices());

  const imported = await importArchive(await exportArchive(library));

  expect(imported.store.getState().jobs).toEqual(library.store.getState().jobs);
});

test('names the file by its date', async () => {
  const {store} = await createPhotoLibrary();

  const {path} = await store.dispatch(exportBackup());

  expect(path).toMatch(/\/Shineproof backup \d{4}-\d\d-\d\d\.zip$/);
});

test('is not affected by a deletion while it runs', async () => {
  const library = await createLibraryWithAnnotatedPhoto();
  const expectedContent = readLibraryContent(library);
  library.services.faults.setDelay('fileSystem.listDirectory', 20);

  const [archive] = await Promise.all([
    exportArchive(library),
    library.store.dispatch(deleteJob(library.jobId)),
  ]);

  expect(readLibraryContent(await importArchive(archive))).toEqual(
    expectedContent,
  );
});

test('counts a file missing on the phone and exports its slot empty', async () => {
  const library = await createLibraryWithAnnotatedPhoto();
  fs.rmSync(library.files.getPath(library.getPhoto().uri));

  const {path, missingFileCount} = await library.store.dispatch(exportBackup());

  const {photoPairs, photoMetadata, annotations} = readData(
    fs.readFileSync(path),
  );
  expect(missingFileCount).toBe(1);
  expect(photoPairs[0]).toMatchObject({
    beforeUri: null,
    beforeAnnotatedUri: null,
  });
  expect([...photoMetadata, ...annotations]).toEqual([]);
});

test('leaves out an annotation whose job is unreadable', async () => {
  const {services, files, jobId, restart} =
    await createLibraryWithAnnotatedPhoto();
  await services.keyValueStorage.setMany({
    [`${files.datasetId}/jobs/${jobId}`]: '{',
  });

  const {store} = await importArchive(await exportArchive(await restart()));

  expect(store.getState().annotations).toEqual({});
});

test('counts a record that could not be read', async () => {
  const {services, files, jobId, restart} = await createPhotoLibrary();
  await services.keyValueStorage.setMany({
    [`${files.datasetId}/jobs/${jobId}`]: '{',
  });

  const backup = await (await restart()).store.dispatch(exportBackup());

  expect(backup.unreadableRecordCount).toBe(1);
});

test('leaves out and counts a file that cannot be read', async () => {
  const {store, services} = await createLibraryWithAnnotatedPhoto();
  services.faults.failOnce('fileSystem.readBase64Range');

  const exported = await store.dispatch(exportBackup());

  const {backup} = await importArchive(fs.readFileSync(exported.path));
  expect([exported.missingFileCount, backup.missingFileCount]).toEqual([1, 1]);
});

test('fails when the system empties the cache while it runs', async () => {
  const {store, services} = await createLibraryWithAnnotatedPhoto();
  const {appendBase64} = services.fileSystem;
  jest
    .spyOn(services.fileSystem, 'appendBase64')
    .mockImplementationOnce(async (path, base64) => {
      await appendBase64(path, base64);
      fs.rmSync(path);
    });

  await expect(store.dispatch(exportBackup())).rejects.toThrow(
    /has \d+ bytes; expected \d+/,
  );
});

test('reports increasing progress up to 100', async () => {
  const {store} = await createLibraryWithAnnotatedPhoto();
  const percentages = [];

  await store.dispatch(
    exportBackup({onProgress: percentage => percentages.push(percentage)}),
  );

  expect(percentages).toEqual([...new Set(percentages)].sort((a, b) => a - b));
  expect(percentages.at(-1)).toBe(100);
});

test('leaves no file when it is cancelled', async () => {
  const {store, services} = await createLibraryWithAnnotatedPhoto();
  const controller = new AbortController();

  const exporting = store.dispatch(
    exportBackup({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  );

  await expect(exporting).rejects.toThrow(/cancel/i);
  expect(listTemporaryFiles(services)).toEqual([]);
});

test('refuses without enough free space and says how much to free', async () => {
  const {store, services} = await createPhotoLibrary();
  services.faults.setFreeBytes(0);

  await expect(store.dispatch(exportBackup())).rejects.toMatchObject({
    userMessage: expect.stringMatching(/Free up [\d.]+ MB/),
  });
});

test('leaves no file when the disk fills', async () => {
  const {store, services} = await createLibraryWithAnnotatedPhoto();
  services.faults.fillDiskAfter(3);

  await expect(store.dispatch(exportBackup())).rejects.toMatchObject({
    code: 'ENOSPC',
  });
  expect(listTemporaryFiles(services)).toEqual([]);
});

test('records the time of a backup that is shared', async () => {
  const {store} = await createPhotoLibrary();
  const backup = await store.dispatch(exportBackup());

  await store.dispatch(shareBackup(backup));

  expect(store.getState().appSettings.lastBackupAt).toBe(
    backup.createdAt.toISOString(),
  );
});

test('records no backup when the share sheet is cancelled', async () => {
  const {store, services} = await createPhotoLibrary();
  services.shareService.setNextOutcome('cancelled');

  await store.dispatch(shareBackup(await store.dispatch(exportBackup())));

  expect(store.getState().appSettings.lastBackupAt).toBeNull();
});
