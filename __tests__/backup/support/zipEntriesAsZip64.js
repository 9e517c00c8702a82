import CRC32 from 'crc-32';

import {
  CENTRAL_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
} from '../../../src/backup/zip/structures';

function encodeZip64Extra(values) {
  const bytes = Buffer.from([
    1,
    0,
    values.length * 8,
    0,
    ...Buffer.alloc(values.length * 8),
  ]);
  values.forEach((value, index) =>
    bytes.writeBigUInt64LE(BigInt(value), 4 + index * 8),
  );
  return bytes;
}

function encodeHeader(structure, {name, content, wideValues}) {
  const extra = encodeZip64Extra(wideValues);
  const header = structure.encode({
    versionNeeded: 45,
    crc: CRC32.str(content) >>> 0,
    size: MAX_UINT32,
    compressedSize: MAX_UINT32,
    headerOffset: MAX_UINT32,
    nameLength: name.length,
    extraLength: extra.length,
  });
  return Buffer.concat([header, Buffer.from(name), extra]);
}

/** Zips ASCII entries with every size and offset in its ZIP64 form, which fflate cannot write. */
export function zipEntriesAsZip64(entries) {
  let body = Buffer.alloc(0);
  const centralHeaders = Object.entries(entries).map(([name, content]) => {
    const sizes = [content.length, content.length];
    const centralHeader = encodeHeader(CENTRAL_HEADER, {
      name,
      content,
      wideValues: [...sizes, body.length],
    });
    const localHeader = encodeHeader(LOCAL_HEADER, {
      name,
      content,
      wideValues: sizes,
    });
    body = Buffer.concat([body, localHeader, Buffer.from(content)]);
    return centralHeader;
  });
  const directory = Buffer.concat(centralHeaders);
  return Buffer.concat([
    body,
    directory,
    ZIP64_END_RECORD.encode({
      remainingSize: 44,
      entryCount: centralHeaders.length,
      directorySize: directory.length,
      directoryOffset: body.length,
    }),
    ZIP64_LOCATOR.encode({
      endRecordOffset: body.length + directory.length,
      diskCount: 1,
    }),
    END_RECORD.encode({
      entryCount: MAX_UINT16,
      directorySize: MAX_UINT32,
      directoryOffset: MAX_UINT32,
    }),
  ]);
}
