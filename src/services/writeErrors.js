import {getFSInfo} from '@dr.pogodin/react-native-fs';

/** Foundation's NSFileWriteOutOfSpaceError and POSIX ENOSPC. */
const DISK_FULL_CODES = ['NSCocoaErrorDomain:640', 'NSPOSIXErrorDomain:28'];
const DISK_FULL_MESSAGE = /\bENOSPC\b|No space left on device|disk is full/;

/**
 * Several iOS libraries report a failed write as a missing file, or without a
 * cause. Below this much free space, such a failure counts as a full disk.
 */
const LOW_FREE_BYTES = 50 * 1024 * 1024;

const isFreeSpaceLow = () =>
  getFSInfo().then(
    ({freeSpace}) => freeSpace < LOW_FREE_BYTES,
    () => false,
  );

const isDiskFull = async error =>
  DISK_FULL_CODES.includes(error.code) ||
  DISK_FULL_MESSAGE.test(error.message) ||
  isFreeSpaceLow();

/** Runs `write`, and rejects with code `ENOSPC` if it fails for lack of space. */
export async function runWrite(write) {
  try {
    return await write();
  } catch (cause) {
    if (await isDiskFull(cause)) {
      const error = new Error(`ENOSPC: ${cause.message}`, {cause});
      throw Object.assign(error, {code: 'ENOSPC'});
    }
    throw cause;
  }
}
