import {deleteIssue, getIssue} from '../domain/issues';
import {selectJob} from '../store/selectors';
import {commitChanges} from './commitChanges';
import {editJob} from './jobs';

function serializeContent({status, updatedAt, ...content}) {
  return JSON.stringify(content);
}

/**
 * Deletes a new issue that was stored with its photo and then abandoned.
 * When nothing else changed since `previousJob`, that was no edit, so a sent job stays sent.
 */
export const discardNewIssue =
  ({issueId, previousJob}) =>
  async (dispatch, getState) => {
    const jobId = previousJob.id;
    await dispatch(
      editJob(jobId, job =>
        getIssue(job, issueId) ? deleteIssue(job, {issueId}) : job,
      ),
    );
    const job = selectJob(getState(), jobId);
    if (job && serializeContent(job) === serializeContent(previousJob)) {
      await dispatch(commitChanges({jobs: {[jobId]: previousJob}}));
    }
  };
