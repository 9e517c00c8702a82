import {Buffer} from 'buffer';
import {load as loadImageTags} from 'exifreader';

import {parseExifTime} from '../domain/captureTime';
import {STORED_PHOTO} from '../domain/limits';
import {addPhotoPair} from '../domain/photoPairs';
import {assertRoomCapacity, getEmptyPairs} from '../domain/roomCapacity';
import {getRoom} from '../domain/rooms';
import {t} from '../languages/i18n';
import {selectJob} from '../store/selectors';
import {createId} from '../utils/createId';
import {UserError} from '../utils/UserError';
import {editJob} from './jobs';
import {storePhoto} from './photos';
import {resizeIfReadable} from './resizeIfReadable';

/** A JPEG's EXIF segment is at most 64 KiB and near the start of the file. */
const EXIF_RANGE = {position: 0, length: 128 * 1024};
const EXIF_TAGS = {exif: ['DateTimeOriginal', 'OffsetTimeOriginal']};

/** Resolves to null when the file has no readable EXIF date. */
async function readCaptureTime(fileSystem, path) {
  try {
    const base64 = await fileSystem.readBase64Range(path, EXIF_RANGE);
    const {buffer} = new Uint8Array(Buffer.from(base64, 'base64'));
    const tags = loadImageTags(buffer, {includeTags: EXIF_TAGS});
    return parseExifTime({
      dateTime: tags.DateTimeOriginal?.description,
      utcOffset: tags.OffsetTimeOriginal?.description,
    });
  } catch {
    return null;
  }
}

/**
 * Resizes a picked file before anything is stored, which proves it readable and
 * strips its GPS position. Resolves to `storePhoto` options, or null when unreadable.
 */
async function prepareLibraryPhoto({fileSystem, imageProcessor}, sourcePath) {
  const image = await resizeIfReadable(imageProcessor, {
    sourcePath,
    ...STORED_PHOTO,
  });
  if (!image) {
    return null;
  }
  const capturedAt = await readCaptureTime(fileSystem, sourcePath);
  return {path: image.path, capturedAt, captureSource: 'library'};
}

/** Never rejects: the system empties the cache eventually. */
function removePickedFiles({fileSystem}, paths) {
  return Promise.allSettled(paths.map(path => fileSystem.remove(path)));
}

/** Makes a picked file the photo of `target` and resolves to true. Removes the file at `path`. */
export const saveLibraryPhoto =
  ({jobId, target, path}) =>
  async (dispatch, getState, {services}) => {
    try {
      const photo = await prepareLibraryPhoto(services, path);
      if (!photo) {
        throw new UserError(`Cannot decode the image at ${path}`, {
          userMessage: t('photos.unreadable'),
        });
      }
      await dispatch(storePhoto({jobId, target, ...photo}));
      return true;
    } finally {
      await removePickedFiles(services, [path]);
    }
  };

/** Stores `photo` in the room's first empty `slot`, or in a new pair. */
const appendRoomPhoto =
  ({jobId, roomId, slot, photo}) =>
  async (dispatch, getState) => {
    const currentJob = selectJob(getState(), jobId);
    if (!currentJob || !getRoom(currentJob, roomId)) {
      return;
    }
    const [emptyPair] = getEmptyPairs(currentJob, {roomId, slot});
    const pairId = emptyPair?.id ?? createId();
    if (!emptyPair) {
      await dispatch(
        editJob(jobId, job => addPhotoPair(job, {pairId, roomId})),
      );
    }
    await dispatch(storePhoto({jobId, target: {pairId, slot}, ...photo}));
  };

/**
 * Fills the room's empty slots of one kind in order, adding pairs as needed.
 * Unreadable files are skipped. Removes the files at `paths`.
 * @param {AbortSignal} [options.signal] Stops after the current photo.
 * @param {(completedCount: number) => void} [options.onProgress]
 * @returns {Promise<{savedCount: number, unreadableCount: number}>}
 */
export const saveRoomPhotos =
  ({jobId, roomId, slot, paths, signal, onProgress}) =>
  async (dispatch, getState, {services}) => {
    const result = {savedCount: 0, unreadableCount: 0};
    try {
      const job = selectJob(getState(), jobId);
      assertRoomCapacity(job, {roomId, slot, photoCount: paths.length});
      for (const [index, path] of paths.entries()) {
        if (signal?.aborted) {
          break;
        }
        const photo = await prepareLibraryPhoto(services, path);
        if (photo) {
          await dispatch(appendRoomPhoto({jobId, roomId, slot, photo}));
        }
        result[photo ? 'savedCount' : 'unreadableCount'] += 1;
        onProgress?.(index + 1);
      }
      return result;
    } finally {
      await removePickedFiles(services, paths);
    }
  };
