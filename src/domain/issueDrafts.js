import * as v from 'valibot';

import {t} from '../languages/i18n';
import {issueDescriptionSchema} from './fieldSchemas';
import {getIssue, saveIssue} from './issues';
import {getIssuePhotoTarget, removePhoto} from './photos';
import {issueSchema} from './schemas';

/**
 * An issue being edited: the fields of `issueSchema`, its `issueId`, and
 * `removedPhotoUri`, the issue's own photo that saving will remove. An own
 * photo is stored as soon as it is taken, so the draft does not hold it.
 * @typedef {object} IssueDraft
 */

/** Returns the draft of the issue with `issueId`, or of a new one in `roomId`. */
export function createIssueDraft(job, {issueId, roomId = null}) {
  const issue = getIssue(job, issueId) ?? {
    type: 'stain',
    description: '',
    roomId,
  };
  return {
    issueId,
    type: issue.type,
    description: issue.description,
    isPreExisting: issue.isPreExisting ?? false,
    roomId: issue.roomId,
    photoPairId: issue.photoPairId ?? null,
    photoSlot: issue.photoSlot ?? null,
    removedPhotoUri: null,
  };
}

function getKeptPhotoUri(job, {issueId, removedPhotoUri}) {
  const photoUri = getIssue(job, issueId)?.photoUri;
  return photoUri === removedPhotoUri ? null : photoUri;
}

/** Returns the target of the photo that the issue will show once `draft` is saved, or null. */
export function getDraftPhotoTarget(job, draft) {
  return getIssuePhotoTarget(job, {
    ...draft,
    id: draft.issueId,
    photoUri: getKeptPhotoUri(job, draft),
  });
}

/** An issue needs a description or a photo. */
export function createIssueDraftSchema({hasPhoto}) {
  return v.looseObject({
    ...issueSchema.entries,
    description: v.pipe(
      issueDescriptionSchema,
      v.check(
        description => hasPhoto || description !== '',
        () => t('issueEditor.needsDescriptionOrPhoto'),
      ),
    ),
  });
}

/** Saves `draft` with one photo at most: its own photo replaces a link to one of the job's. */
export function saveIssueDraft(job, draft) {
  if (getKeptPhotoUri(job, draft)) {
    return saveIssue(job, {...draft, photoPairId: null, photoSlot: null});
  }
  return removePhoto(saveIssue(job, draft), {target: {issueId: draft.issueId}});
}
