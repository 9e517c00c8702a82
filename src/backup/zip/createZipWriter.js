import {Buffer} from 'buffer/';
import CRC32 from 'crc-32';

import {splitIntoBatches} from '../../utils/collections';
import {forEachWithYield} from '../forEachWithYield';
import {deflateChunk} from './compression';
import {
  encodeCentralHeader,
  encodeEndRecords,
  encodeLocalHeader,
} from './encodeHeaders';
import {CHUNK_SIZE, readChunks} from './fileChunks';
import {METHOD_DEFLATED, METHOD_STORED} from './structures';
import {updateCrc} from './updateCrc';

const CENTRAL_HEADERS_PER_WRITE = 1000;

/** Returns at least one chunk, since even an empty deflate stream has a final block. */
function splitIntoChunks(bytes) {
  const length = Math.max(1, Math.ceil(bytes.length / CHUNK_SIZE));
  return Array.from({length}, (_, index) =>
    bytes.subarray(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

/**
 * Writes a ZIP file at `path`, which must not exist. Await each call before the next.
 * @param {Date} modifiedAt The date of every entry.
 */
export function createZipWriter(fileSystem, path, modifiedAt) {
  const entries = [];
  let offset = 0;

  async function appendBytes(bytes) {
    await fileSystem.appendBase64(path, bytes.toString('base64'));
    offset += bytes.length;
  }

  function startEntry(fields) {
    const crc = fields.crc >>> 0;
    const entry = {...fields, crc, modifiedAt, headerOffset: offset};
    entries.push(entry);
    return appendBytes(encodeLocalHeader(entry));
  }

  /**
   * Adds a Uint8Array, deflated.
   * @param {(fraction: number) => void} onProgress May throw to cancel.
   */
  async function addBytes(name, bytes, onProgress) {
    const chunks = splitIntoChunks(bytes);
    const deflatedChunks = [];
    let crc = 0;
    let compressedSize = 0;
    await forEachWithYield(chunks, onProgress, (chunk, index) => {
      const deflated = deflateChunk(chunk, {
        isLast: index === chunks.length - 1,
      });
      deflatedChunks.push(deflated);
      compressedSize += deflated.length;
      crc = CRC32.buf(chunk, crc);
    });
    const size = bytes.length;
    await startEntry({
      name,
      method: METHOD_DEFLATED,
      crc,
      size,
      compressedSize,
    });
    for (const deflated of deflatedChunks) {
      await appendBytes(deflated);
    }
  }

  /**
   * Adds a file uncompressed and resolves to true, or to false when it cannot be
   * read. It is read twice, because its checksum precedes it; streaming readers
   * reject a stored entry with a data descriptor.
   */
  async function addFile(name, {path: sourcePath, size}) {
    const source = {fileSystem, path: sourcePath, size};
    const range = {start: 0, length: size};
    let crc = 0;
    try {
      await readChunks(source, range, base64 => {
        crc = updateCrc(crc, base64);
      });
    } catch {
      return false;
    }
    await startEntry({
      name,
      method: METHOD_STORED,
      crc,
      size,
      compressedSize: size,
    });
    await readChunks(source, range, base64 =>
      fileSystem.appendBase64(path, base64),
    );
    offset += size;
    return true;
  }

  /** Writes the central directory and resolves to the size of the file. */
  async function finish() {
    const directoryOffset = offset;
    for (const batch of splitIntoBatches(entries, CENTRAL_HEADERS_PER_WRITE)) {
      await appendBytes(Buffer.concat(batch.map(encodeCentralHeader)));
    }
    await appendBytes(
      encodeEndRecords({
        entryCount: entries.length,
        directoryOffset,
        directorySize: offset - directoryOffset,
      }),
    );
    return offset;
  }

  return {addBytes, addFile, finish};
}
