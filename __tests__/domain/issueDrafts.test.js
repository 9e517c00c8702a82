import {
  createIssueDraft,
  getDraftPhotoTarget,
  saveIssueDraft,
} from '../../src/domain/issueDrafts';
import {saveIssue} from '../../src/domain/issues';
import {buildJob} from '../../src/domain/jobs';
import {setPhoto} from '../../src/domain/photos';

const issueId = 'issue';
const OWN_URI = 'photos/own.jpg';

/** Returns a job whose issue has its own photo, and a draft that also links to a Before photo. */
function createJobAndDraft(draftFields) {
  let job = buildJob({rooms: [{name: 'Kitchen'}]});
  const pairTarget = {pairId: job.photoPairs[0].id, slot: 'before'};
  job = saveIssue(job, {issueId, type: 'stain', description: 'Ink'});
  job = setPhoto(job, {target: pairTarget, uri: 'photos/before.jpg'});
  job = setPhoto(job, {target: {issueId}, uri: OWN_URI});
  const draft = {
    ...createIssueDraft(job, {issueId}),
    photoPairId: pairTarget.pairId,
    photoSlot: pairTarget.slot,
    ...draftFields,
  };
  return {job, draft, pairTarget};
}

test('saving an unchanged draft is not an edit', () => {
  const {job} = createJobAndDraft();

  expect(saveIssueDraft(job, createIssueDraft(job, {issueId}))).toBe(job);
});

test('an own photo replaces the link to a photo of the job', () => {
  const {job, draft} = createJobAndDraft();

  expect(saveIssueDraft(job, draft).issues[0]).toMatchObject({
    photoUri: OWN_URI,
    photoPairId: null,
  });
});

test('a removed own photo gives way to the link', () => {
  const {job, draft, pairTarget} = createJobAndDraft({
    removedPhotoUri: OWN_URI,
  });

  expect(saveIssueDraft(job, draft).issues[0]).toMatchObject({
    photoUri: null,
    photoPairId: pairTarget.pairId,
  });
});

test('a photo taken after a removal is shown', () => {
  const {job, draft} = createJobAndDraft({removedPhotoUri: 'photos/old.jpg'});

  expect(getDraftPhotoTarget(job, draft)).toEqual({issueId});
});
