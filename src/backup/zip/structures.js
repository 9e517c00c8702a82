// The fixed-size structures of the ZIP format: PKWARE APPNOTE.TXT, section 4.3.
import {Buffer} from 'buffer/';

import {BackupError} from '../BackupError';

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;
export const FLAG_ENCRYPTED = 0x0001;
export const FLAG_UTF8_NAME = 0x0800;
export const ZIP64_EXTRA_ID = 0x0001;
/** A field with its maximum value defers to the ZIP64 field of the same name. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

const SIGNATURE_SIZE = 4;
const UINT32_RANGE = 2 ** 32;

/** Reads a little-endian integer of 2, 4 or 8 bytes. */
export function readInteger(bytes, offset, size) {
  return size === 8
    ? bytes.readUInt32LE(offset) + bytes.readUInt32LE(offset + 4) * UINT32_RANGE
    : bytes.readUIntLE(offset, size);
}

export function writeInteger(bytes, offset, size, value) {
  if (size === 8) {
    bytes.writeUInt32LE(value % UINT32_RANGE, offset);
    bytes.writeUInt32LE(Math.floor(value / UINT32_RANGE), offset + 4);
  } else {
    bytes.writeUIntLE(value, offset, size);
  }
}

/** @param {Object<string, number>} fieldSizes The size in bytes of each field, in file order. */
function defineStructure(signature, fieldSizes) {
  let size = SIGNATURE_SIZE;
  const fields = Object.entries(fieldSizes).map(([name, fieldSize]) => {
    size += fieldSize;
    return {name, offset: size - fieldSize, fieldSize};
  });

  const isAt = (bytes, start) =>
    start >= 0 &&
    start + size <= bytes.length &&
    bytes.readUInt32LE(start) === signature;

  /** A field that `values` lacks is zero. */
  function encode(values) {
    const bytes = Buffer.alloc(size);
    bytes.writeUInt32LE(signature, 0);
    for (const {name, offset, fieldSize} of fields) {
      writeInteger(bytes, offset, fieldSize, values[name] ?? 0);
    }
    return bytes;
  }

  function decode(bytes, start = 0) {
    if (!isAt(bytes, start)) {
      throw new BackupError(
        'damaged',
        `Expected a ZIP structure with signature 0x${signature.toString(16)}`,
      );
    }
    const values = {};
    for (const {name, offset, fieldSize} of fields) {
      values[name] = readInteger(bytes, start + offset, fieldSize);
    }
    return values;
  }

  return {size, isAt, encode, decode};
}

const ENTRY_FIELD_SIZES = {
  versionNeeded: 2,
  flags: 2,
  method: 2,
  dosTime: 2,
  dosDate: 2,
  crc: 4,
  compressedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
};

export const LOCAL_HEADER = defineStructure(0x04034b50, ENTRY_FIELD_SIZES);

export const CENTRAL_HEADER = defineStructure(0x02014b50, {
  versionMadeBy: 2,
  ...ENTRY_FIELD_SIZES,
  commentLength: 2,
  diskNumber: 2,
  internalAttributes: 2,
  externalAttributes: 4,
  headerOffset: 4,
});

export const ZIP64_END_RECORD = defineStructure(0x06064b50, {
  remainingSize: 8,
  versionMadeBy: 2,
  versionNeeded: 2,
  diskNumber: 4,
  directoryDiskNumber: 4,
  diskEntryCount: 8,
  entryCount: 8,
  directorySize: 8,
  directoryOffset: 8,
});

export const ZIP64_LOCATOR = defineStructure(0x07064b50, {
  diskNumber: 4,
  endRecordOffset: 8,
  diskCount: 4,
});

export const END_RECORD = defineStructure(0x06054b50, {
  diskNumber: 2,
  directoryDiskNumber: 2,
  diskEntryCount: 2,
  entryCount: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
});
