import fs from 'node:fs';
import path from 'node:path';
import {unzipSync, zipSync} from 'fflate';

import {importBackupFile} from '../../../dev/backup/importBackupFile';
import {exportBackup} from '../../../src/actions/exportBackup';
import {listFileUris} from '../../../src/domain/fileUris';
import {
  createTestDirectory,
  createTestLibrary,
} from '../../support/createTestLibrary';

export function writeTestFile(bytes) {
  const filePath = path.join(createTestDirectory(), 'backup.zip');
  fs.writeFileSync(filePath, bytes);
  return filePath;
}

/** Zips `{[entryName]: Uint8Array | string}` with fflate; stored unless `level` is above 0. */
export function zipEntries(entries, {level = 0} = {}) {
  const contents = Object.entries(entries).map(([name, content]) => [
    name,
    Buffer.from(content),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(contents), {level}));
}

export const unzipEntries = bytes => unzipSync(bytes);

/** Resolves to the bytes of the library's backup. */
export async function exportArchive({store}) {
  return fs.readFileSync((await store.dispatch(exportBackup())).path);
}

/** Imports `archive` into `library`, or a new one, and resolves to the restarted library with the opened `backup`. */
export async function importArchive(archive, library) {
  const target = library ?? (await createTestLibrary());
  const backup = await importBackupFile(
    target.services,
    writeTestFile(archive),
    {library: target},
  );
  return {...(await target.restart()), backup};
}

/** Returns the records that a backup covers, with the content of each file that they name. */
export function readLibraryContent({store, files}) {
  const {entitlement, appSettings, storageStatus, _persist, ...records} =
    store.getState();
  const fileContents = listFileUris(records).map(uri => [
    uri,
    fs.readFileSync(files.getPath(uri), 'base64'),
  ]);
  return {...records, files: Object.fromEntries(fileContents)};
}

export function listTemporaryFiles({fileSystem}) {
  return fs.readdirSync(path.join(fileSystem.cacheDirectory, 'temporary'));
}
