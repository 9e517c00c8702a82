import {formatISO} from 'date-fns/formatISO';

import {getPhoto, getPhotoOwner, removePhoto, setPhoto} from '../domain/photos';
import {UNRESIZED_EXTENSION} from '../domain/unresizedPhotos';
import {
  selectAnnotation,
  selectJob,
  selectStorageStatus,
} from '../store/selectors';
import {commitChanges} from './commitChanges';
import {editJob} from './jobs';
import {resizeJobPhotos} from './photoResizing';

/** Restores the job and the annotation of `photoUri` from `previousState`, then throws the write's failure. */
const revertReplacement =
  ({previousState, jobId, photoUri}) =>
  async (dispatch, getState) => {
    const {writeFailure} = selectStorageStatus(getState());
    await dispatch(
      commitChanges({
        jobs: {[jobId]: selectJob(previousState, jobId)},
        annotations: {
          [photoUri]: selectAnnotation(previousState, photoUri) ?? null,
        },
      }),
    );
    throw Object.assign(
      new Error(`Cannot store the replacement of ${photoUri}`),
      {code: writeFailure === 'diskFull' ? 'ENOSPC' : 'EIO'},
    );
  };

/**
 * Moves the file at `path` into the library as the photo of `target`. The
 * previous photo, its annotated copy and its annotation are removed only after
 * the new reference is stored. The file is discarded when `target` is deleted.
 *
 * When the write fails, a replacement is reverted and rejects. A first photo
 * stays in the state, since the retried write is its only chance to be kept.
 */
export const storePhoto =
  ({jobId, target, path, extension = 'jpg', capturedAt, captureSource}) =>
  async (dispatch, getState, {files}) => {
    const uri = await files.addFile(path, extension);
    const previousState = getState();
    const previousJob = selectJob(previousState, jobId);
    if (!previousJob || !getPhotoOwner(previousJob, target)) {
      await files.removeFiles([uri]);
      return;
    }
    const pendingWrite = dispatch(
      editJob(jobId, job =>
        setPhoto(job, {target, uri, capturedAt, captureSource}),
      ),
    );
    const editedJob = selectJob(getState(), jobId);
    const isStored = await pendingWrite;
    const photoUri = getPhoto(previousJob, target)?.uri;
    // Reverting must not undo an edit that was made during the write.
    const isRevertible = selectJob(getState(), jobId) === editedJob;
    if (!isStored && photoUri && isRevertible) {
      await dispatch(revertReplacement({previousState, jobId, photoUri}));
    }
  };

/**
 * Stores a camera shot as it is, because a Before cannot be taken again, and
 * resolves without waiting for the resizing that it starts.
 */
export const saveCameraPhoto =
  ({jobId, target, path, now = new Date()}) =>
  async dispatch => {
    await dispatch(
      storePhoto({
        jobId,
        target,
        path,
        extension: UNRESIZED_EXTENSION,
        capturedAt: formatISO(now),
        captureSource: 'camera',
      }),
    );
    dispatch(resizeJobPhotos(jobId));
  };

export const deletePhoto = ({jobId, target}) =>
  editJob(jobId, job => removePhoto(job, {target}));
