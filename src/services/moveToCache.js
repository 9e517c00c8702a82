import {CachesDirectoryPath, moveFile} from '@dr.pogodin/react-native-fs';
import {convertUriToPath, getBaseName} from './paths';

/**
 * Moves a library's uniquely named output into the cache directory; on iOS most
 * libraries write to a separate temporary directory. Rejects when the file is
 * absent, which is how an unchecked native write shows.
 *
 * @param {string} uriOrPath
 * @param {string} [fileName] Defaults to the file's present name.
 */
export async function moveToCache(uriOrPath, fileName) {
  const sourcePath = convertUriToPath(uriOrPath);
  const path = `${CachesDirectoryPath}/${fileName ?? getBaseName(sourcePath)}`;
  if (path !== sourcePath) {
    await moveFile(sourcePath, path);
  }
  return path;
}
