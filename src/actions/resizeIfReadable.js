import {isDiskFullError} from '../utils/UserError';

/** Resolves as `resizeImage(options)` does, or to null for an unreadable image. A full disk rejects. */
export async function resizeIfReadable(imageProcessor, options) {
  try {
    return await imageProcessor.resizeImage(options);
  } catch (error) {
    if (isDiskFullError(error)) {
      throw error;
    }
    return null;
  }
}
