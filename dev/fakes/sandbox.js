import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {createCodedError} from './faultInjector';

export const isInsideDirectory = (directory, filePath) =>
  path.isAbsolute(filePath) &&
  `${path.resolve(filePath)}${path.sep}`.startsWith(`${directory}${path.sep}`);

/** The directories that the app may access, as in a phone's app container. */
export function createSandbox(dataDirectory, injector) {
  const libraryDirectory = path.resolve(dataDirectory, 'library');
  const cacheDirectory = path.resolve(dataDirectory, 'cache');
  fs.mkdirSync(libraryDirectory, {recursive: true});
  fs.mkdirSync(cacheDirectory, {recursive: true});

  return {
    libraryDirectory,
    cacheDirectory,

    /** Returns `filePath`, or throws when the app may not access it. */
    checkPath(filePath) {
      const isAllowed = [libraryDirectory, cacheDirectory].some(directory =>
        isInsideDirectory(directory, filePath),
      );
      if (!isAllowed) {
        throw createCodedError('EACCES', `${filePath} is outside the sandbox`);
      }
      return filePath;
    },

    /** Writes a uniquely named cache file and returns its path. */
    writeCacheFile(extension, bytes) {
      injector.assertRunning('writeCacheFile');
      const filePath = path.join(cacheDirectory, `${randomUUID()}${extension}`);
      fs.mkdirSync(cacheDirectory, {recursive: true});
      fs.writeFileSync(filePath, bytes);
      return filePath;
    },
  };
}
