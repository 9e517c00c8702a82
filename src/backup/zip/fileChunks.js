import {Buffer} from 'buffer/';

import {BackupError} from '../BackupError';

/** Small enough that a chunk delays no touch and its base64 is collected as short-lived garbage. */
export const CHUNK_SIZE = 90 * 1024;

export function getDecodedLength(base64) {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  return (base64.length / 4) * 3 - paddingLength;
}

/**
 * Passes a range of a file to `onChunk` in order, as base64. That is the file
 * system's own encoding, so a chunk can be written again without conversion.
 * @param {{fileSystem, path: string, size: number}} file
 * @param {(base64: string) => ?Promise<void>} onChunk
 */
export async function readChunks(file, {start, length}, onChunk) {
  const end = start + length;
  let position = start;
  while (position < end) {
    const base64 =
      end <= file.size &&
      (await file.fileSystem.readBase64Range(file.path, {
        position,
        length: Math.min(CHUNK_SIZE, end - position),
      }));
    if (!base64) {
      throw new BackupError(
        'damaged',
        `Range ${start} to ${end} exceeds the end of ${file.path}`,
      );
    }
    position += getDecodedLength(base64);
    await onChunk(base64);
  }
}

export async function readBytes(file, range) {
  const chunks = [];
  await readChunks(file, range, base64 => {
    chunks.push(Buffer.from(base64, 'base64'));
  });
  return Buffer.concat(chunks);
}
