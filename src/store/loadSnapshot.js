import {isDiskFullError} from '../utils/UserError';
import {createStarterDataset, findObsoleteDatasetIds} from './datasets';
import {LoadError} from './LoadError';
import {readDataset} from './readDataset';
import {ACTIVE_DATASET_KEY} from './storageFormat';

const USER_RECORD_KEY_PATTERN = /^[^/]+\/(clients|jobs|reports)\//;

async function containsFile(fileSystem, directory) {
  for (const entry of await fileSystem.listDirectory(directory)) {
    if (
      !entry.isDirectory ||
      (await containsFile(fileSystem, `${directory}/${entry.name}`))
    ) {
      return true;
    }
  }
  return false;
}

async function assertFreshInstall(fileSystem, keys) {
  const {libraryDirectory} = fileSystem;
  const hasUserData =
    keys.some(key => USER_RECORD_KEY_PATTERN.test(key)) ||
    ((await fileSystem.exists(libraryDirectory)) &&
      (await containsFile(fileSystem, libraryDirectory)));
  if (hasUserData) {
    throw new LoadError(
      'recordsMissing',
      `Key ${ACTIVE_DATASET_KEY} is absent, but records or files exist`,
    );
  }
}

async function readActiveDataset(services) {
  const {fileSystem, keyValueStorage} = services;
  const keys = await keyValueStorage.getAllKeys();
  if (!keys.includes(ACTIVE_DATASET_KEY)) {
    await assertFreshInstall(fileSystem, keys);
    await createStarterDataset(services);
    return readActiveDataset(services);
  }
  const {[ACTIVE_DATASET_KEY]: datasetId} = await keyValueStorage.getMany([
    ACTIVE_DATASET_KEY,
  ]);
  return {
    ...(await readDataset(keyValueStorage, {datasetId, keys})),
    obsoleteDatasetIds: await findObsoleteDatasetIds(keyValueStorage, keys),
  };
}

/**
 * Reads the active dataset, which a fresh install creates first.
 * @throws {LoadError}
 */
export async function loadSnapshot(services) {
  try {
    return await readActiveDataset(services);
  } catch (error) {
    if (error instanceof LoadError || isDiskFullError(error)) {
      throw error;
    }
    throw new LoadError(
      'readFailed',
      `Cannot read the library: ${error.message}`,
      error,
    );
  }
}
