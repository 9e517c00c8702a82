import {listAnnotatedPhotoUris, listOriginalPhotoUris} from './photos';

/** The directories of a dataset; every stored URI is `<directory>/<file name>`. */
export const FILE_DIRECTORIES = ['photos', 'reports'];

function listRecords(collection = {}) {
  return Object.values(collection).filter(Boolean);
}

/** Lists the files that a state, or any part of one, refers to. */
export function listFileUris({businessProfile, jobs, reports}) {
  return [
    businessProfile?.logoUri,
    ...listRecords(reports).map(report => report.pdfUri),
    ...listRecords(jobs).flatMap(listOriginalPhotoUris),
    ...listRecords(jobs).flatMap(listAnnotatedPhotoUris),
  ].filter(Boolean);
}
