import {BackupError} from '../BackupError';
import {createInflater} from './compression';
import {getDecodedLength, readBytes, readChunks} from './fileChunks';
import {
  FLAG_ENCRYPTED,
  LOCAL_HEADER,
  METHOD_DEFLATED,
  METHOD_STORED,
} from './structures';
import {updateCrc} from './updateCrc';

const formatCrc = crc => `0x${crc.toString(16).padStart(8, '0')}`;

export function assertEntryReadable({name, flags, method}) {
  if (flags & FLAG_ENCRYPTED) {
    throw new BackupError('encrypted', `Entry ${name} is encrypted`);
  }
  if (method !== METHOD_STORED && method !== METHOD_DEFLATED) {
    throw new BackupError(
      'unsupportedCompression',
      `Entry ${name} has compression method ${method}`,
    );
  }
}

/** The limits and the free space are checked against `size`, but `compressedSize` bytes are read. */
function assertSizesMatch({name, method, size, compressedSize}) {
  if (method === METHOD_STORED && compressedSize !== size) {
    throw new BackupError(
      'damaged',
      `Stored entry ${name} has size ${size} but compressedSize ${compressedSize}`,
    );
  }
}

/** No checksum covers a name, so the local header's copy of it is compared instead. */
async function readDataOffset(file, {name, headerOffset}) {
  const {nameLength, extraLength} = LOCAL_HEADER.decode(
    await readBytes(file, {start: headerOffset, length: LOCAL_HEADER.size}),
  );
  const nameOffset = headerOffset + LOCAL_HEADER.size;
  const nameBytes = await readBytes(file, {
    start: nameOffset,
    length: nameLength,
  });
  const localName = nameBytes.toString('utf8');
  if (localName !== name) {
    throw new BackupError(
      'damaged',
      `Entry ${name} is named ${localName} in its local header`,
    );
  }
  return nameOffset + nameLength + extraLength;
}

/**
 * Passes the content of `entry` to `onChunk` in order, then verifies its size
 * and checksum. Discard the chunks when it rejects.
 * @param {(base64: string) => ?Promise<void>} onChunk
 */
export async function readZipEntry(file, entry, onChunk) {
  assertEntryReadable(entry);
  assertSizesMatch(entry);
  const range = {
    start: await readDataOffset(file, entry),
    length: entry.compressedSize,
  };
  let crc = 0;
  let size = 0;

  async function emitChunk(base64) {
    crc = updateCrc(crc, base64);
    size += getDecodedLength(base64);
    await onChunk(base64);
  }

  if (entry.method === METHOD_DEFLATED && entry.compressedSize > 0) {
    const inflater = createInflater(entry);
    await readChunks(file, range, async base64 =>
      emitChunk(await inflater.write(base64)),
    );
    await emitChunk(await inflater.finish());
  } else {
    await readChunks(file, range, emitChunk);
  }

  if (size !== entry.size || crc !== entry.crc) {
    throw new BackupError(
      'damaged',
      `CRC-32 mismatch in entry ${entry.name}: expected ${formatCrc(entry.crc)} over ${entry.size} bytes, actual ${formatCrc(crc)} over ${size} bytes`,
    );
  }
}
