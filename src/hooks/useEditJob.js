import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {editJob} from '../actions/jobs';
import {useRunAction} from './useRunAction';

/**
 * Returns two functions that apply a domain function to the job, as in
 * `applyEdit(renameRoom, {roomId, name})`. When the edit is refused,
 * `applyEdit` shows a toast and `submitEdit` rejects, for a form to show the error.
 */
export function useEditJob(jobId) {
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const createAction = useCallback(
    (transformJob, options) =>
      editJob(jobId, job => transformJob(job, options)),
    [jobId],
  );
  const applyEdit = useCallback(
    (transformJob, options) => runAction(createAction(transformJob, options)),
    [runAction, createAction],
  );
  const submitEdit = useCallback(
    (transformJob, options) => dispatch(createAction(transformJob, options)),
    [dispatch, createAction],
  );
  return {applyEdit, submitEdit};
}
