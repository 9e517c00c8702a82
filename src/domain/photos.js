import {mergeFields, updateById} from '../utils/collections';
import {getIssue, saveIssue} from './issues';

/**
 * Addresses one photo of a job: a slot of a pair, or an issue's own photo.
 * `newIssue` holds the fields of an issue that is stored only once it has the photo.
 * @typedef {{pairId: string, slot: 'before' | 'after'} | {issueId: string, newIssue?: object}} PhotoTarget
 */

function getPhotoFields({pairId, slot, issueId}) {
  return issueId
    ? {
        listName: 'issues',
        id: issueId,
        uriField: 'photoUri',
        annotatedField: 'annotatedUri',
      }
    : {
        listName: 'photoPairs',
        id: pairId,
        uriField: `${slot}Uri`,
        annotatedField: `${slot}AnnotatedUri`,
      };
}

/** Returns the pair or issue that holds `target`, or undefined when it is deleted. */
export function getPhotoOwner(job, target) {
  const {listName, id} = getPhotoFields(target);
  return job[listName].find(record => record.id === id) ?? target.newIssue;
}

/**
 * @param {PhotoTarget} target
 * @returns {?{uri, annotatedUri, displayedUri, metadata}} Null when the target is empty or deleted.
 *   `displayedUri` is the annotated copy where one exists.
 */
export function getPhoto(job, target) {
  const {uriField, annotatedField} = getPhotoFields(target);
  const owner = getPhotoOwner(job, target);
  const uri = owner?.[uriField];
  if (!uri) {
    return null;
  }
  return {
    uri,
    annotatedUri: owner[annotatedField],
    displayedUri: owner[annotatedField] ?? uri,
    metadata: job.photoMetadata.find(metadata => metadata.uri === uri) ?? null,
  };
}

/** Returns the annotated copy of the photo in `slot`, else its original, else null. */
export function getDisplayedSlotUri(pair, slot) {
  return pair[`${slot}AnnotatedUri`] ?? pair[`${slot}Uri`];
}

/** Returns the target of an issue's own photo or of the job photo that it links to, or null. */
export function getIssuePhotoTarget(job, issue) {
  if (issue.photoUri) {
    return {issueId: issue.id};
  }
  const slots = issue.photoSlot ? [issue.photoSlot] : ['before', 'after'];
  const targets = slots.map(slot => ({pairId: issue.photoPairId, slot}));
  return targets.find(target => getPhoto(job, target)) ?? null;
}

function addNewIssue(job, {issueId, newIssue}) {
  return newIssue && !getIssue(job, issueId)
    ? saveIssue(job, {...newIssue, issueId})
    : job;
}

/**
 * Sets the original photo of `target` and drops its annotated copy.
 * @param {?string} options.capturedAt Local time with UTC offset.
 * @param {'camera' | 'library'} options.captureSource
 */
export function setPhoto(job, {target, uri, capturedAt = null, captureSource}) {
  const metadata = {uri, jobId: job.id, capturedAt, captureSource};
  return {
    ...setPhotoUris(addNewIssue(job, target), {
      target,
      uri,
      annotatedUri: null,
    }),
    photoMetadata: [...job.photoMetadata, metadata],
  };
}

export function removePhoto(job, {target}) {
  return setPhotoUris(job, {target, uri: null, annotatedUri: null});
}

export function setPhotoUris(job, {target, uri, annotatedUri}) {
  const {listName, id, uriField, annotatedField} = getPhotoFields(target);
  const fields = {[uriField]: uri, [annotatedField]: annotatedUri};
  return mergeFields(job, {[listName]: updateById(job[listName], id, fields)});
}

export function listOriginalPhotoUris(job) {
  return [
    ...job.photoPairs.flatMap(pair => [pair.beforeUri, pair.afterUri]),
    ...job.issues.map(issue => issue.photoUri),
  ].filter(Boolean);
}

export function listAnnotatedPhotoUris(job) {
  return [
    ...job.photoPairs.flatMap(pair => [
      pair.beforeAnnotatedUri,
      pair.afterAnnotatedUri,
    ]),
    ...job.issues.map(issue => issue.annotatedUri),
  ].filter(Boolean);
}

/** Drops the metadata of photos that the job no longer holds. */
export function pruneMetadata(job) {
  const uris = new Set(listOriginalPhotoUris(job));
  return {
    ...job,
    photoMetadata: job.photoMetadata.filter(metadata => uris.has(metadata.uri)),
  };
}
