import {formatByteCount} from '../utils/formatByteCount';
import {BackupError} from './BackupError';

/** Left free, so that the database can still be written. */
const RESERVED_BYTES = 10_000_000;

export async function assertFreeSpace(fileSystem, byteCount) {
  const requiredBytes = byteCount + RESERVED_BYTES;
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new BackupError(
      'notEnoughSpace',
      `${requiredBytes} bytes are required; ${freeBytes} bytes are free`,
      {shortfall: formatByteCount(requiredBytes - freeBytes)},
    );
  }
}
