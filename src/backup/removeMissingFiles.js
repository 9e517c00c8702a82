import {listFileUris} from '../domain/fileUris';
import {
  getPhoto,
  listOriginalPhotoUris,
  pruneMetadata,
  setPhotoUris,
} from '../domain/photos';
import {PHOTO_SLOTS} from '../domain/schemas';
import {indexById} from '../utils/collections';

function listPhotoTargets(job) {
  return [
    ...job.photoPairs.flatMap(pair =>
      PHOTO_SLOTS.map(slot => ({pairId: pair.id, slot})),
    ),
    ...job.issues.map(issue => ({issueId: issue.id})),
  ];
}

function removeMissingPhotos(job, isAvailable) {
  if (listFileUris({jobs: [job]}).every(isAvailable)) {
    return job;
  }
  const keepIfAvailable = uri => (isAvailable(uri) ? uri : null);
  return pruneMetadata(
    listPhotoTargets(job).reduce((result, target) => {
      const photo = getPhoto(job, target);
      const uri = keepIfAvailable(photo?.uri);
      const annotatedUri = uri && keepIfAvailable(photo.annotatedUri);
      return setPhotoUris(result, {target, uri, annotatedUri});
    }, job),
  );
}

/**
 * Empties each slot whose file is not in `availableUris` (a Set), and drops
 * the annotations of photos that no job holds. A report without its PDF stays
 * in the history.
 * @returns {{records: object, missingFileCount: number}}
 */
export function removeMissingFiles(records, availableUris) {
  const isAvailable = uri => availableUris.has(uri);
  const {businessProfile} = records;
  const jobs = indexById(
    Object.values(records.jobs).map(job =>
      removeMissingPhotos(job, isAvailable),
    ),
  );
  const annotations = Object.entries(records.annotations).filter(
    ([photoUri, {jobId}]) =>
      jobs[jobId] && listOriginalPhotoUris(jobs[jobId]).includes(photoUri),
  );
  const missingUris = listFileUris(records).filter(uri => !isAvailable(uri));
  return {
    records: {
      ...records,
      businessProfile:
        businessProfile && !isAvailable(businessProfile.logoUri)
          ? {...businessProfile, logoUri: null}
          : businessProfile,
      jobs,
      annotations: Object.fromEntries(annotations),
    },
    missingFileCount: new Set(missingUris).size,
  };
}
