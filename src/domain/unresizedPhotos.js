import {updateWhere} from '../utils/collections';
import {listOriginalPhotoUris} from './photos';

/** Marks a camera shot that is stored as the camera wrote it. */
export const UNRESIZED_EXTENSION = 'full.jpg';

export function listUnresizedUris(job) {
  return listOriginalPhotoUris(job).filter(uri =>
    uri.endsWith(`.${UNRESIZED_EXTENSION}`),
  );
}

/** Points every reference to `previousUri` at `uri`. The annotated copy and the metadata stay. */
export function changePhotoUri(job, {previousUri, uri}) {
  const changeField = (records, field) =>
    updateWhere(records, record => record[field] === previousUri, {
      [field]: uri,
    });
  return {
    ...job,
    photoPairs: ['beforeUri', 'afterUri'].reduce(changeField, job.photoPairs),
    issues: changeField(job.issues, 'photoUri'),
    photoMetadata: changeField(job.photoMetadata, 'uri'),
  };
}
