import {Buffer} from 'buffer/';

import {BackupError} from '../BackupError';
import {MAX_ENTRY_COUNT} from '../limits';
import {readBytes, readChunks} from './fileChunks';
import {
  CENTRAL_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  readInteger,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR,
} from './structures';

/** The end record's comment has up to MAX_UINT16 bytes. */
const MAX_TAIL_SIZE = ZIP64_LOCATOR.size + END_RECORD.size + MAX_UINT16;
const EXTRA_HEADER_SIZE = 4;
/** In the order of the ZIP64 extra field. */
const ZIP64_FIELD_NAMES = ['size', 'compressedSize', 'headerOffset'];

/** A file that starts as a ZIP file does, or is empty, is a partial copy. */
async function createMissingEndError(file) {
  const start = await readBytes(file, {
    start: 0,
    length: Math.min(4, file.size),
  });
  const expectedStart = LOCAL_HEADER.encode({}).subarray(0, start.length);
  return new BackupError(
    start.equals(expectedStart) ? 'truncated' : 'unrelated',
    `No end of central directory record in ${file.size} bytes`,
  );
}

async function readEndRecord(file) {
  const length = Math.min(file.size, MAX_TAIL_SIZE);
  const tail = await readBytes(file, {start: file.size - length, length});
  let offset = tail.length - END_RECORD.size;
  while (offset >= 0 && !END_RECORD.isAt(tail, offset)) {
    offset -= 1;
  }
  if (offset < 0) {
    throw await createMissingEndError(file);
  }
  const locatorOffset = offset - ZIP64_LOCATOR.size;
  if (!ZIP64_LOCATOR.isAt(tail, locatorOffset)) {
    return END_RECORD.decode(tail, offset);
  }
  const {endRecordOffset} = ZIP64_LOCATOR.decode(tail, locatorOffset);
  return ZIP64_END_RECORD.decode(
    await readBytes(file, {
      start: endRecordOffset,
      length: ZIP64_END_RECORD.size,
    }),
  );
}

/** Returns the data of the extra field with `id`, which is empty when there is none. */
function findExtraField(extra, id) {
  let offset = 0;
  while (offset + EXTRA_HEADER_SIZE <= extra.length) {
    const start = offset + EXTRA_HEADER_SIZE;
    const end = start + extra.readUInt16LE(offset + 2);
    if (extra.readUInt16LE(offset) === id) {
      return extra.slice(start, end);
    }
    offset = end;
  }
  return Buffer.alloc(0);
}

function decodeEntry(header, variableBytes) {
  const {flags, method, crc, size, compressedSize, headerOffset} = header;
  const name = variableBytes.toString('utf8', 0, header.nameLength);
  const entry = {name, flags, method, crc, size, compressedSize, headerOffset};
  const wideFieldNames = ZIP64_FIELD_NAMES.filter(
    fieldName => header[fieldName] === MAX_UINT32,
  );
  if (wideFieldNames.length === 0) {
    return entry;
  }
  const zip64Data = findExtraField(
    variableBytes.slice(
      header.nameLength,
      header.nameLength + header.extraLength,
    ),
    ZIP64_EXTRA_ID,
  );
  if (zip64Data.length < wideFieldNames.length * 8) {
    throw new BackupError(
      'damaged',
      `Entry ${name} lacks the ZIP64 values of ${wideFieldNames.join(', ')}`,
    );
  }
  wideFieldNames.forEach((fieldName, index) => {
    entry[fieldName] = readInteger(zip64Data, index * 8, 8);
  });
  return entry;
}

/** Appends the complete entries at the start of `bytes` to `entries`, and returns the remaining bytes. */
function takeEntries(bytes, entries) {
  let offset = 0;
  while (offset + CENTRAL_HEADER.size <= bytes.length) {
    const header = CENTRAL_HEADER.decode(bytes, offset);
    const start = offset + CENTRAL_HEADER.size;
    const end =
      start + header.nameLength + header.extraLength + header.commentLength;
    if (end > bytes.length) {
      break;
    }
    entries.push(decodeEntry(header, bytes.slice(start, end)));
    offset = end;
  }
  return bytes.slice(offset);
}

function assertEntryCountWithinLimit(entryCount) {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new BackupError(
      'tooManyFiles',
      `The archive has ${entryCount} entries; the limit is ${MAX_ENTRY_COUNT}`,
      {limit: MAX_ENTRY_COUNT},
    );
  }
}

/**
 * Lists the entries of a ZIP file from its central directory.
 * @param {{fileSystem, path: string, size: number}} file
 * @returns {Promise<{name, flags, method, crc, size, compressedSize, headerOffset}[]>}
 */
export async function readZipDirectory(file) {
  const {entryCount, directoryOffset, directorySize} =
    await readEndRecord(file);
  assertEntryCountWithinLimit(entryCount);
  const entries = [];
  let remainder = Buffer.alloc(0);
  await readChunks(
    file,
    {start: directoryOffset, length: directorySize},
    base64 => {
      const bytes = Buffer.concat([remainder, Buffer.from(base64, 'base64')]);
      remainder = takeEntries(bytes, entries);
      assertEntryCountWithinLimit(entries.length);
    },
  );
  if (entries.length !== entryCount || remainder.length > 0) {
    throw new BackupError(
      'damaged',
      `The central directory has ${entries.length} entries and ${remainder.length} further bytes; expected ${entryCount} entries`,
    );
  }
  return entries;
}
