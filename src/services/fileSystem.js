import * as RNFS from '@dr.pogodin/react-native-fs';
import {convertPathToUri} from './paths';
import {runWrite} from './writeErrors';

async function remove(path) {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // Android reports an absent file without a distinct error code.
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}

async function transferFile(transfer, source, destination) {
  // Android would overwrite the destination.
  if (await RNFS.exists(destination)) {
    const error = new Error(`EEXIST: destination ${destination} exists`);
    throw Object.assign(error, {code: 'EEXIST'});
  }
  try {
    await runWrite(() => transfer(source, destination));
  } catch (error) {
    if (error.code === 'ENOSPC') {
      // Releases the space that the partial copy occupies.
      await remove(destination);
    }
    throw error;
  }
}

async function listDirectory(path) {
  const entries = await RNFS.readDir(path);
  return entries.map(entry => ({
    name: entry.name,
    size: entry.size,
    isDirectory: entry.isDirectory(),
  }));
}

export const fileSystem = {
  libraryDirectory: `${RNFS.DocumentDirectoryPath}/library`,
  cacheDirectory: RNFS.CachesDirectoryPath,
  getDisplayUri: convertPathToUri,
  exists: path => RNFS.exists(path),
  getFileSize: async path => (await RNFS.stat(path)).size,
  listDirectory,
  makeDirectory: path =>
    runWrite(() => RNFS.mkdir(path, {NSURLIsExcludedFromBackupKey: true})),
  copyFile: (source, destination) =>
    transferFile(RNFS.copyFile, source, destination),
  moveFile: (source, destination) =>
    transferFile(RNFS.moveFile, source, destination),
  remove,
  readBase64: path => RNFS.readFile(path, 'base64'),
  readBase64Range: (path, {position, length}) =>
    RNFS.read(path, length, position, 'base64'),
  writeBase64: (path, base64) =>
    runWrite(() => RNFS.writeFile(path, base64, 'base64')),
  appendBase64: (path, base64) =>
    runWrite(() => RNFS.appendFile(path, base64, 'base64')),
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
};
