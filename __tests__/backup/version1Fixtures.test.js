// These files were written by version 1. Every later version must open them, so they never change.
import fs from 'node:fs';
import path from 'node:path';

import {
  createTestDirectory,
  createTestLibrary,
  createTestServices,
} from '../support/createTestLibrary';
import {importArchive, readLibraryContent} from './support/archives';

const getFixturePath = name =>
  path.join(__dirname, '../fixtures/version1', name);

async function openStoredLibrary() {
  const dataDirectory = createTestDirectory();
  const {fileSystem, keyValueStorage} = createTestServices(dataDirectory);
  fs.cpSync(getFixturePath('library'), fileSystem.libraryDirectory, {
    recursive: true,
  });
  await keyValueStorage.setMany(
    JSON.parse(fs.readFileSync(getFixturePath('storedValues.json'))),
  );
  return createTestLibrary(dataDirectory);
}

test('the stored library opens with its job and its free sends', async () => {
  const {jobs, entitlement, storageStatus} = (
    await openStoredLibrary()
  ).store.getState();

  expect(storageStatus.unreadableRecordCount).toBe(0);
  expect(entitlement.freeSendsUsed).toBe(1);
  expect(Object.values(jobs)).toMatchObject([
    {
      title: 'Deep clean',
      status: 'sent',
      rooms: [{name: 'Kitchen'}, {name: 'Café corner'}],
    },
  ]);
});

test('the backup imports as the library that it was made from', async () => {
  const imported = await importArchive(
    fs.readFileSync(getFixturePath('backup.zip')),
  );

  expect(imported.backup.counts).toEqual({
    jobs: 1,
    photos: 3,
    clients: 1,
    reports: 1,
  });
  expect(readLibraryContent(imported)).toEqual(
    readLibraryContent(await openStoredLibrary()),
  );
});
