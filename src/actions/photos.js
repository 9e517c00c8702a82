import {formatISO} from 'date-fns/formatISO';

import {getPhotoOwner, removePhoto, setPhoto} from '../domain/photos';
import {UNRESIZED_EXTENSION} from '../domain/unresizedPhotos';
import {selectJob} from '../store/selectors';
import {editJob} from './jobs';
import {resizeJobPhotos} from './photoResizing';

/**
 * Moves the file at `path` into the library as the photo of `target`. The
 * previous photo, its annotated copy and its annotation are removed only after
 * the new reference is stored. The file is discarded when `target` is deleted.
 */
export const storePhoto =
  ({jobId, target, path, extension = 'jpg', capturedAt, captureSource}) =>
  async (dispatch, getState, {files}) => {
    const uri = await files.addFile(path, extension);
    const currentJob = selectJob(getState(), jobId);
    if (currentJob && getPhotoOwner(currentJob, target)) {
      await dispatch(
        editJob(jobId, job =>
          setPhoto(job, {target, uri, capturedAt, captureSource}),
        ),
      );
    } else {
      await files.removeFiles([uri]);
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
