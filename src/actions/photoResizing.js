import {STORED_PHOTO} from '../domain/limits';
import {changePhotoUri, listUnresizedUris} from '../domain/unresizedPhotos';
import {selectAnnotation, selectJob} from '../store/selectors';
import {createTaskQueue} from '../utils/createTaskQueue';
import {commitChanges} from './commitChanges';

/** A decoded 12 MP photo takes 48 MB, so one is resized at a time. */
const enqueueResizeTask = createTaskQueue();

function selectResizableUris(state, jobId) {
  const job = selectJob(state, jobId);
  return job ? listUnresizedUris(job) : [];
}

/** Bypasses `editJob`, because a smaller file of the same photo is not an edit. */
function getSwapChanges(state, {jobId, previousUri, uri}) {
  const job = changePhotoUri(selectJob(state, jobId), {previousUri, uri});
  const annotation = selectAnnotation(state, previousUri);
  return {
    jobs: {[jobId]: job},
    annotations: annotation && {
      [previousUri]: null,
      [uri]: {...annotation, photoUri: uri},
    },
  };
}

const replaceWithResizedPhoto =
  (jobId, previousUri) =>
  async (dispatch, getState, {services, files}) => {
    const isResizable = () =>
      selectResizableUris(getState(), jobId).includes(previousUri);
    if (!isResizable()) {
      return;
    }
    const {path} = await services.imageProcessor.resizeImage({
      sourcePath: files.getPath(previousUri),
      ...STORED_PHOTO,
    });
    const uri = await files.addFile(path, 'jpg');
    // The photo may have been retaken or deleted in the meantime.
    if (isResizable()) {
      await dispatch(
        commitChanges(getSwapChanges(getState(), {jobId, previousUri, uri})),
      );
    } else {
      await files.removeFiles([uri]);
    }
  };

/**
 * Resolves when each camera shot of the job has been swapped for its resized
 * file. Never rejects: a shot that fails stays as it is until the next call.
 */
export const resizeJobPhotos = jobId => (dispatch, getState) =>
  enqueueResizeTask(async () => {
    for (const uri of selectResizableUris(getState(), jobId)) {
      await dispatch(replaceWithResizedPhoto(jobId, uri)).catch(() => {});
    }
  });

/** Resizes the shots that an earlier launch stored but did not resize. */
export const resumePhotoResizing = () => async (dispatch, getState) => {
  const state = getState();
  const jobIds = Object.keys(state.jobs).filter(
    jobId => selectResizableUris(state, jobId).length > 0,
  );
  for (const jobId of jobIds) {
    await dispatch(resizeJobPhotos(jobId));
  }
};
