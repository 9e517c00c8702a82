import {discardNewIssue} from '../../src/actions/issues';
import {editJob} from '../../src/actions/jobs';
import {saveIssue} from '../../src/domain/issues';
import {setJobDetails} from '../../src/domain/jobs';
import {createLibraryWithJob} from '../support/createTestLibrary';

test('discarding a new issue keeps an edit that was made meanwhile', async () => {
  const {store, jobId, getJob} = await createLibraryWithJob();
  const previousJob = getJob();
  const issue = {issueId: 'issue', type: 'stain', description: ''};
  await store.dispatch(editJob(jobId, job => saveIssue(job, issue)));
  await store.dispatch(
    editJob(jobId, job => setJobDetails(job, {title: 'Spring clean'})),
  );

  await store.dispatch(discardNewIssue({issueId: issue.issueId, previousJob}));

  expect(getJob()).toMatchObject({title: 'Spring clean', issues: []});
});
