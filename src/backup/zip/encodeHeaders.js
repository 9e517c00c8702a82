import {Buffer} from 'buffer/';

import {
  CENTRAL_HEADER,
  END_RECORD,
  FLAG_UTF8_NAME,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  writeInteger,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR,
} from './structures';

const VERSION_DEFLATE = 20;
const VERSION_ZIP64 = 45;
/** Info-ZIP converts the names of any other host from a DOS code page, despite the UTF-8 flag. */
const MADE_BY_UNIX = (3 << 8) | VERSION_ZIP64;
const UNIX_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
const DOS_EPOCH_YEAR = 1980;
/** The signature and the size field, which the ZIP64 end record's size excludes. */
const ZIP64_END_PREFIX_SIZE = 12;

function getEntryFields(entry, nameBytes) {
  const date = entry.modifiedAt;
  const dosYear = Math.max(0, date.getFullYear() - DOS_EPOCH_YEAR);
  return {
    ...entry,
    versionNeeded:
      entry.headerOffset >= MAX_UINT32 ? VERSION_ZIP64 : VERSION_DEFLATE,
    flags: FLAG_UTF8_NAME,
    dosTime:
      (date.getHours() << 11) |
      (date.getMinutes() << 5) |
      (date.getSeconds() >> 1),
    dosDate: (dosYear << 9) | ((date.getMonth() + 1) << 5) | date.getDate(),
    nameLength: nameBytes.length,
  };
}

function encodeZip64Extra(headerOffset) {
  const bytes = Buffer.alloc(12);
  writeInteger(bytes, 0, 2, ZIP64_EXTRA_ID);
  writeInteger(bytes, 2, 2, 8);
  writeInteger(bytes, 4, 8, headerOffset);
  return bytes;
}

/** @param {{name, method, crc, size, compressedSize, headerOffset, modifiedAt: Date}} entry Its sizes are below 4 GiB. */
export function encodeLocalHeader(entry) {
  const nameBytes = Buffer.from(entry.name);
  const header = LOCAL_HEADER.encode(getEntryFields(entry, nameBytes));
  return Buffer.concat([header, nameBytes]);
}

export function encodeCentralHeader(entry) {
  const nameBytes = Buffer.from(entry.name);
  const extra =
    entry.headerOffset >= MAX_UINT32
      ? encodeZip64Extra(entry.headerOffset)
      : Buffer.alloc(0);
  const header = CENTRAL_HEADER.encode({
    ...getEntryFields(entry, nameBytes),
    versionMadeBy: MADE_BY_UNIX,
    externalAttributes: UNIX_FILE_ATTRIBUTES,
    extraLength: extra.length,
    headerOffset: Math.min(entry.headerOffset, MAX_UINT32),
  });
  return Buffer.concat([header, nameBytes, extra]);
}

/** Encodes what follows the central directory, with the ZIP64 records when a value needs them. */
export function encodeEndRecords({entryCount, directoryOffset, directorySize}) {
  const directoryEnd = directoryOffset + directorySize;
  const endRecord = END_RECORD.encode({
    diskEntryCount: Math.min(entryCount, MAX_UINT16),
    entryCount: Math.min(entryCount, MAX_UINT16),
    directorySize,
    directoryOffset: Math.min(directoryOffset, MAX_UINT32),
  });
  if (entryCount < MAX_UINT16 && directoryEnd < MAX_UINT32) {
    return endRecord;
  }
  return Buffer.concat([
    ZIP64_END_RECORD.encode({
      remainingSize: ZIP64_END_RECORD.size - ZIP64_END_PREFIX_SIZE,
      versionMadeBy: MADE_BY_UNIX,
      versionNeeded: VERSION_ZIP64,
      diskEntryCount: entryCount,
      entryCount,
      directorySize,
      directoryOffset,
    }),
    ZIP64_LOCATOR.encode({endRecordOffset: directoryEnd, diskCount: 1}),
    endRecord,
  ]);
}
