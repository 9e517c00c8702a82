import {listFileUris} from '../domain/fileUris';
import {sumBy} from '../utils/collections';
import {assertFreeSpace} from './assertFreeSpace';
import {assertWrittenSize} from './assertWrittenSize';
import {countRecords, createBackupData} from './backupData';
import {BackupError} from './BackupError';
import {DATA_ENTRY_NAME} from './entryNames';
import {MAX_DATA_BYTES, MAX_ENTRY_COUNT, MAX_FILE_BYTES} from './limits';
import {removeMissingFiles} from './removeMissingFiles';
import {createZipWriter} from './zip/createZipWriter';

/** An upper bound for an entry's two headers. */
const ENTRY_OVERHEAD_BYTES = 256;

/** A backup that an import would refuse must not be written. */
function assertImportable(dataSize, entryCount) {
  if (dataSize > MAX_DATA_BYTES || entryCount > MAX_ENTRY_COUNT) {
    throw new BackupError(
      'libraryTooLarge',
      `${DATA_ENTRY_NAME} of ${dataSize} bytes or ${entryCount} entries exceed the limits of a backup`,
    );
  }
}

/**
 * Writes `records` and their files as a backup at `path`. A file that is
 * absent, unreadable or above MAX_FILE_BYTES is left out and counted.
 * @param options.files See `createLibraryFiles`.
 * @param {Date} options.createdAt
 * @param {(fraction: number) => void} options.onProgress May throw to cancel.
 * @returns {Promise<{size: number, counts: object, missingFileCount: number}>}
 */
export async function writeBackup(
  fileSystem,
  {path, records, files, createdAt, onProgress},
) {
  const storedFiles = (await files.listFiles()).filter(
    file => file.size <= MAX_FILE_BYTES,
  );
  const {records: exportedRecords, missingFileCount} = removeMissingFiles(
    records,
    new Set(storedFiles.map(file => file.uri)),
  );
  const exportedUris = new Set(listFileUris(exportedRecords));
  const exportedFiles = storedFiles.filter(file => exportedUris.has(file.uri));
  const dataBytes = new TextEncoder().encode(
    JSON.stringify(createBackupData(exportedRecords)),
  );
  const entryCount = exportedFiles.length + 1;
  const totalSize = dataBytes.length + sumBy(exportedFiles, file => file.size);
  assertImportable(dataBytes.length, entryCount);
  await assertFreeSpace(
    fileSystem,
    totalSize + entryCount * ENTRY_OVERHEAD_BYTES,
  );

  const writer = createZipWriter(fileSystem, path, createdAt);
  await writer.addBytes(DATA_ENTRY_NAME, dataBytes, fraction =>
    onProgress((fraction * dataBytes.length) / totalSize),
  );
  let writtenSize = dataBytes.length;
  let unreadableFileCount = 0;
  for (const {uri, size} of exportedFiles) {
    // One unreadable file must not prevent every backup. An import empties its slot.
    const isAdded = await writer.addFile(uri, {path: files.getPath(uri), size});
    unreadableFileCount += isAdded ? 0 : 1;
    writtenSize += size;
    onProgress(writtenSize / totalSize);
  }
  const size = await writer.finish();
  await assertWrittenSize(fileSystem, path, size);
  onProgress(1);
  return {
    size,
    counts: countRecords(exportedRecords),
    missingFileCount: missingFileCount + unreadableFileCount,
  };
}
