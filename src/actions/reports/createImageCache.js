import {
  createTemporaryDirectory,
  removeTemporaryDirectory,
} from '../../store/temporaryFiles';
import {createId} from '../../utils/createId';
import {resizeIfReadable} from '../resizeIfReadable';

/** Holds the downscaled copies of one report's images, and its other temporary files. */
export function createImageCache({services, files}) {
  const {fileSystem, imageProcessor} = services;
  const copies = new Map();
  let directory = null;

  async function createPath(extension) {
    // The system may empty the cache at any time.
    if (!directory || !(await fileSystem.exists(directory))) {
      directory = await createTemporaryDirectory(fileSystem);
    }
    return `${directory}/${createId()}.${extension}`;
  }

  async function createCopy(uri, {encodings, maxBytes}) {
    for (const [index, encoding] of encodings.entries()) {
      const image = await resizeIfReadable(imageProcessor, {
        sourcePath: files.getPath(uri),
        ...encoding,
      });
      if (!image) {
        return null;
      }
      if (image.size <= maxBytes || index === encodings.length - 1) {
        const {format} = encoding;
        const path = await createPath(format === 'png' ? 'png' : 'jpg');
        await fileSystem.moveFile(image.path, path);
        return {...image, path, mimeType: `image/${format}`};
      }
      await fileSystem.remove(image.path);
    }
  }

  async function dispose() {
    if (directory) {
      await removeTemporaryDirectory(fileSystem, directory);
    }
  }

  return {
    createPath,
    dispose,

    /**
     * Resolves to a copy in the first of `encodings` that fits `maxBytes`, or to null for an unreadable image.
     * @returns {Promise<?{path, width, height, size, mimeType}>}
     */
    async getCopy(uri, {encodings, maxBytes = Infinity}) {
      const key = `${encodings[0].maxEdge}/${uri}`;
      const cached = copies.get(key);
      if (cached?.size <= maxBytes && (await fileSystem.exists(cached.path))) {
        return cached;
      }
      const copy = await createCopy(uri, {encodings, maxBytes});
      copies.set(key, copy);
      return copy;
    },
  };
}
