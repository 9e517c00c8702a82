import {createId} from '../utils/createId';

/** A mail or cloud app reads a shared file some time after the share sheet closes. */
const RETENTION_MS = 60 * 60 * 1000;

function getTemporaryRoot(fileSystem) {
  return `${fileSystem.cacheDirectory}/temporary`;
}

/** Creates an empty directory in the cache. A later launch removes it. */
export async function createTemporaryDirectory(fileSystem) {
  const path = `${getTemporaryRoot(fileSystem)}/${Date.now()}-${createId()}`;
  await fileSystem.makeDirectory(path);
  return path;
}

/** Never rejects: a later launch removes a directory that remains. */
export function removeTemporaryDirectory(fileSystem, path) {
  return fileSystem.remove(path).catch(() => {});
}

export async function removeExpiredTemporaryDirectories(fileSystem) {
  const root = getTemporaryRoot(fileSystem);
  if (!(await fileSystem.exists(root))) {
    return;
  }
  for (const {name} of await fileSystem.listDirectory(root)) {
    const ageMs = Date.now() - Number.parseInt(name, 10);
    if (ageMs > RETENTION_MS) {
      await fileSystem.remove(`${root}/${name}`);
    }
  }
}
