import {shapesSchema} from '../domain/annotations';
import {parseInput} from '../domain/fieldSchemas';
import {getPhoto, setPhotoUris} from '../domain/photos';
import {selectJob} from '../store/selectors';
import {editJob} from './jobs';

/**
 * Stores the shapes of a photo with their flattened copy, and keeps the
 * original. Without shapes it removes the annotation and the copy.
 * @param {string} [options.flattenedPath] A JPEG of the photo with `shapes` drawn on it.
 */
export const saveAnnotation =
  ({jobId, target, shapes: inputShapes, flattenedPath}) =>
  async (dispatch, getState, {files}) => {
    const shapes = parseInput(shapesSchema, inputShapes);
    const annotatedUri =
      shapes.length > 0 ? await files.addFile(flattenedPath, 'jpg') : null;
    // Read after the move, since resizing may have changed the photo's URI.
    const currentJob = selectJob(getState(), jobId);
    const uri = currentJob && getPhoto(currentJob, target)?.uri;
    if (!uri) {
      await files.removeFiles([annotatedUri].filter(Boolean));
      return;
    }
    await dispatch(
      editJob(jobId, job => setPhotoUris(job, {target, uri, annotatedUri}), {
        [uri]: annotatedUri && {photoUri: uri, jobId, shapes},
      }),
    );
  };
