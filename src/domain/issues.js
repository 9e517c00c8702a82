import {mergeFields, updateById} from '../utils/collections';
import {createId} from '../utils/createId';
import {parseInput} from './fieldSchemas';
import {issueSchema} from './schemas';

export function getIssue(job, issueId) {
  return job.issues.find(issue => issue.id === issueId);
}

/** Updates the issue with `issueId`, or appends it. `input` follows `issueSchema`. */
export function saveIssue(job, {issueId = createId(), ...input}) {
  const fields = parseInput(issueSchema, input);
  if (getIssue(job, issueId)) {
    return mergeFields(job, {issues: updateById(job.issues, issueId, fields)});
  }
  const issue = {
    id: issueId,
    jobId: job.id,
    ...fields,
    photoUri: null,
    annotatedUri: null,
  };
  return {...job, issues: [...job.issues, issue]};
}

export function deleteIssue(job, {issueId}) {
  return {...job, issues: job.issues.filter(issue => issue.id !== issueId)};
}
