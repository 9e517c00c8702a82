import {listFileUris} from '../domain/fileUris';
import {sumBy} from '../utils/collections';
import {assertWrittenSize} from './assertWrittenSize';
import {BACKUP_SCHEMA_VERSION, countRecords} from './backupData';
import {BackupError} from './BackupError';
import {buildRecords} from './buildRecords';
import {
  DATA_ENTRY_NAME,
  findRootDirectory,
  indexEntries,
  listFileEntries,
} from './entryNames';
import {MAX_DATA_BYTES, MAX_FILE_BYTES} from './limits';
import {parseBackupData} from './parseBackupData';
import {readJsonEntry} from './readJsonEntry';
import {removeMissingFiles} from './removeMissingFiles';
import {createStoredNames} from './storedNames';
import {getDecodedLength} from './zip/fileChunks';
import {readZipDirectory} from './zip/readZipDirectory';
import {assertEntryReadable, readZipEntry} from './zip/readZipEntry';

const BYTES_PER_MEGABYTE = 1024 * 1024;

function assertEntrySize({name, size}, limit) {
  if (size > limit) {
    throw new BackupError(
      'fileTooLarge',
      `Entry ${name} has ${size} bytes; the limit is ${limit}`,
      {limit: limit / BYTES_PER_MEGABYTE},
    );
  }
}

function assertSupportedVersion(version) {
  const message = `schemaVersion is ${JSON.stringify(version)}; expected ${BACKUP_SCHEMA_VERSION}`;
  if (version === undefined) {
    throw new BackupError('unrelated', message);
  }
  if (typeof version === 'number' && version > BACKUP_SCHEMA_VERSION) {
    throw new BackupError('newerVersion', message);
  }
}

/**
 * Validates the backup at `path`, apart from its files' checksums, and writes nothing.
 * @param {(fraction: number) => void} onProgress May throw to cancel.
 * @returns The `records` in the state's shape, their `counts`, `missingFileCount`,
 *   `uneditableAnnotationCount`, `requiredBytes`, `getStoredId`, and what `extractFiles` needs.
 * @throws {BackupError}
 */
export async function readBackup(fileSystem, path, onProgress) {
  const file = {fileSystem, path, size: await fileSystem.getFileSize(path)};
  const entries = await readZipDirectory(file);
  entries.forEach(assertEntryReadable);
  const entriesByName = indexEntries(entries);
  const rootDirectory = findRootDirectory(entriesByName);
  const dataEntry = entriesByName.get(rootDirectory + DATA_ENTRY_NAME);
  assertEntrySize(dataEntry, MAX_DATA_BYTES);
  const json = await readJsonEntry(file, dataEntry, fraction =>
    onProgress(fraction / 3),
  );
  // A newer format may have other entries and limits, so this check precedes theirs.
  assertSupportedVersion(json?.schemaVersion);

  const otherEntries = entries.filter(entry => entry !== dataEntry);
  otherEntries.forEach(entry => assertEntrySize(entry, MAX_FILE_BYTES));
  const storedNames = createStoredNames();
  const urisByEntry = new Map(
    listFileEntries(entriesByName, rootDirectory).map(({name, entry}) => [
      entry,
      storedNames.getStoredUri(name),
    ]),
  );
  const data = await parseBackupData(json, storedNames, fraction =>
    onProgress((1 + fraction) / 3),
  );
  const {records, missingFileCount} = removeMissingFiles(
    await buildRecords(data, fraction => onProgress((2 + fraction) / 3)),
    new Set(urisByEntry.values()),
  );
  const referencedUris = new Set(listFileUris(records));
  return {
    records,
    counts: countRecords(records),
    missingFileCount,
    uneditableAnnotationCount: data.annotations.filter(
      ({shapes}) => shapes === null,
    ).length,
    requiredBytes: sumBy(entries, entry => entry.size),
    getStoredId: storedNames.getStoredId,
    file,
    extractions: otherEntries.map(entry => {
      const uri = urisByEntry.get(entry);
      return {entry, uri: referencedUris.has(uri) ? uri : null};
    }),
  };
}

/**
 * Writes the files of a `readBackup` result into a dataset's `directory`. An
 * entry that no record names is verified too: its name may be what is damaged.
 * @param {(fraction: number) => void} onProgress May throw to cancel.
 */
export async function extractFiles({file, extractions}, directory, onProgress) {
  const totalSize = sumBy(extractions, ({entry}) => entry.size);
  let readSize = 0;
  for (const {entry, uri} of extractions) {
    const path = uri && `${directory}/${uri}`;
    if (path && entry.size === 0) {
      await file.fileSystem.writeBase64(path, '');
    }
    await readZipEntry(file, entry, async base64 => {
      if (path) {
        await file.fileSystem.appendBase64(path, base64);
      }
      readSize += getDecodedLength(base64);
      onProgress(readSize / totalSize);
    });
    if (path) {
      await assertWrittenSize(file.fileSystem, path, entry.size);
    }
  }
}
