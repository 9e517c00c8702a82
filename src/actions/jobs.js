import {buildJob, finishJobEdit, getJobStructure} from '../domain/jobs';
import {listOriginalPhotoUris} from '../domain/photos';
import {toDeletions} from '../store/records';
import {
  selectJob,
  selectJobAnnotation,
  selectProperty,
} from '../store/selectors';
import {commitChanges} from './commitChanges';

function filterAnnotatedUris(state, jobId, photoUris) {
  return photoUris.filter(uri => selectJobAnnotation(state, jobId, uri));
}

/**
 * Creates a draft job from `buildJob` options and resolves to its identifier.
 * A property without a saved layout takes the job's rooms.
 */
export const createJob = options => async (dispatch, getState) => {
  const job = buildJob(options);
  const property = selectProperty(getState(), job.propertyId);
  const changes = {jobs: {[job.id]: job}};
  if (property.roomLayout.length === 0) {
    const roomLayout = job.rooms.map(room => room.name);
    changes.properties = {[property.id]: {...property, roomLayout}};
  }
  await dispatch(commitChanges(changes));
  return job.id;
};

/** Resolves to the identifier of the new job. */
export const copyJobStructure = jobId => (dispatch, getState) =>
  dispatch(createJob(getJobStructure(selectJob(getState(), jobId))));

/**
 * The only way to change a job's content. Enforces the limits, returns a sent
 * job to ready, and removes the files and annotations of dropped photos.
 * Does nothing when the job is deleted or `transformJob` returns it unchanged.
 *
 * @param {(job: object) => object} transformJob
 * @param {object} [annotations] Annotation changes to store in the same transaction.
 * @returns {Promise<boolean>} See `commitChanges`.
 */
export const editJob =
  (jobId, transformJob, annotations = {}) =>
  async (dispatch, getState) => {
    const state = getState();
    const previousJob = selectJob(state, jobId);
    const transformedJob = previousJob && transformJob(previousJob);
    if (transformedJob === previousJob) {
      return true;
    }
    const job = finishJobEdit(transformedJob, new Date());
    const keptUris = new Set(listOriginalPhotoUris(job));
    const droppedUris = listOriginalPhotoUris(previousJob).filter(
      uri => !keptUris.has(uri),
    );
    return dispatch(
      commitChanges({
        jobs: {[jobId]: job},
        annotations: {
          ...toDeletions(filterAnnotatedUris(state, jobId, droppedUris)),
          ...annotations,
        },
      }),
    );
  };

/** A change of status is not an edit, so it bypasses `editJob`. */
export const markJobReady = jobId => async (dispatch, getState) => {
  const job = selectJob(getState(), jobId);
  if (job?.status === 'draft') {
    await dispatch(commitChanges({jobs: {[jobId]: {...job, status: 'ready'}}}));
  }
};

/** Returns the changes that delete `jobs` with their annotations. Their sent reports stay. */
export function getJobDeletions(state, jobs) {
  return {
    jobs: toDeletions(jobs.map(job => job.id)),
    annotations: toDeletions(
      jobs.flatMap(job =>
        filterAnnotatedUris(state, job.id, listOriginalPhotoUris(job)),
      ),
    ),
  };
}

export const deleteJob = jobId => (dispatch, getState) => {
  const state = getState();
  return dispatch(
    commitChanges(getJobDeletions(state, [selectJob(state, jobId)])),
  );
};
