import {FILE_DIRECTORIES} from '../domain/fileUris';
import {createId} from '../utils/createId';
import {getDatasetDirectory} from './datasets';

/** The files of one dataset, addressed by the relative URIs that records hold. Files are immutable. */
export function createLibraryFiles(fileSystem, datasetId) {
  const directory = getDatasetDirectory(fileSystem, datasetId);
  const addedUris = new Set();
  const deferredUris = [];
  let retainCount = 0;

  const getPath = uri => `${directory}/${uri}`;

  /** Never rejects: a file that remains is unreferenced, so a later launch removes it. */
  async function removeFiles(uris) {
    if (retainCount > 0) {
      uris.forEach(uri => deferredUris.push(uri));
      return;
    }
    for (const uri of uris) {
      await fileSystem.remove(getPath(uri)).catch(() => {});
    }
  }

  /** Returns `[{uri, size}]` for every file on disk. */
  async function listFiles() {
    const listings = await Promise.all(
      FILE_DIRECTORIES.map(async name => {
        const path = getPath(name);
        const entries = (await fileSystem.exists(path))
          ? await fileSystem.listDirectory(path)
          : [];
        return entries.map(entry => ({
          uri: `${name}/${entry.name}`,
          size: entry.size,
        }));
      }),
    );
    return listings.flat();
  }

  return {
    datasetId,
    getPath,
    listFiles,
    removeFiles,
    getDisplayUri: uri => fileSystem.getDisplayUri(getPath(uri)),

    /**
     * Moves a file into the library under a new name and returns its URI.
     * @param {'jpg' | 'full.jpg' | 'png' | 'pdf'} extension
     */
    async addFile(sourcePath, extension) {
      const directoryName = extension === 'pdf' ? 'reports' : 'photos';
      const uri = `${directoryName}/${createId()}.${extension}`;
      addedUris.add(uri);
      await fileSystem.makeDirectory(getPath(directoryName));
      await fileSystem.moveFile(sourcePath, getPath(uri));
      return uri;
    },

    /** Runs `task` with removals deferred, so the files of a state snapshot stay readable. */
    async retainFilesDuring(task) {
      retainCount += 1;
      try {
        return await task();
      } finally {
        retainCount -= 1;
        await removeFiles(deferredUris.splice(0));
      }
    },

    /** Removes the files of earlier launches that `referencedUris` (a Set) lacks. */
    async removeUnreferencedFiles(referencedUris) {
      const uris = (await listFiles()).map(file => file.uri);
      await removeFiles(
        uris.filter(uri => !referencedUris.has(uri) && !addedUris.has(uri)),
      );
    },
  };
}
