import {FILE_DIRECTORIES} from '../domain/fileUris';
import {createStarterRecords} from '../domain/starterContent';
import {splitIntoBatches} from '../utils/collections';
import {createId} from '../utils/createId';
import {createEmptyRecords} from './records';
import {
  ACTIVE_DATASET_KEY,
  getChangedEntries,
  getSingletonKey,
  getVersionKey,
  OBSOLETE_DATASET_PREFIX,
  SCHEMA_VERSION,
  TOMBSTONE,
} from './storageFormat';

const WRITE_BATCH_SIZE = 500;
const OBSOLETE = 'true';

export function getDatasetDirectory(fileSystem, datasetId) {
  return `${fileSystem.libraryDirectory}/${datasetId}`;
}

/**
 * Creates the directories of a new dataset beside the active one and returns
 * its identifier. It counts as obsolete until `activateDataset` completes, so
 * the next launch removes an interrupted one.
 */
export async function stageDataset({fileSystem, keyValueStorage}) {
  const datasetId = createId();
  await keyValueStorage.setMany({
    [OBSOLETE_DATASET_PREFIX + datasetId]: OBSOLETE,
  });
  for (const directory of FILE_DIRECTORIES) {
    await fileSystem.makeDirectory(
      `${getDatasetDirectory(fileSystem, datasetId)}/${directory}`,
    );
  }
  return datasetId;
}

/**
 * Writes `records` to a staged dataset, then switches to it in one transaction.
 * @param {object} options.records Collections and `businessProfile`, shaped as in the state.
 * @param {object} [options.appSettings] The whole record, to store with the switch.
 * @param {string} [options.replacedDatasetId] The dataset to remove afterwards. Omit it to keep that dataset's files.
 */
export async function activateDataset(
  {keyValueStorage},
  {datasetId, records, appSettings, replacedDatasetId},
) {
  const emptyRecords = createEmptyRecords();
  const entries = getChangedEntries(datasetId, emptyRecords, {
    ...emptyRecords,
    ...records,
  });
  for (const batch of splitIntoBatches(
    Object.entries(entries),
    WRITE_BATCH_SIZE,
  )) {
    await keyValueStorage.setMany(Object.fromEntries(batch));
  }
  await keyValueStorage.setMany({
    [ACTIVE_DATASET_KEY]: datasetId,
    [getVersionKey(datasetId)]: String(SCHEMA_VERSION),
    [OBSOLETE_DATASET_PREFIX + datasetId]: TOMBSTONE,
    ...(appSettings && {
      [getSingletonKey(datasetId, 'appSettings')]: JSON.stringify(appSettings),
    }),
    ...(replacedDatasetId && {
      [OBSOLETE_DATASET_PREFIX + replacedDatasetId]: OBSOLETE,
    }),
  });
}

/** Switches to a new dataset that holds only the starter content. No other dataset is removed. */
export async function createStarterDataset(services) {
  const datasetId = await stageDataset(services);
  await activateDataset(services, {datasetId, records: createStarterRecords()});
}

/** Removes the files, then the records, then the marker, so that an interrupted removal resumes. */
export async function removeDataset({fileSystem, keyValueStorage}, datasetId) {
  await fileSystem.remove(getDatasetDirectory(fileSystem, datasetId));
  const keys = await keyValueStorage.getAllKeys();
  await keyValueStorage.removeMany(
    keys.filter(key => key.startsWith(`${datasetId}/`)),
  );
  await keyValueStorage.removeMany([OBSOLETE_DATASET_PREFIX + datasetId]);
}

/** @param {string[]} keys All keys in the storage. */
export async function findObsoleteDatasetIds(keyValueStorage, keys) {
  const markerKeys = keys.filter(key =>
    key.startsWith(OBSOLETE_DATASET_PREFIX),
  );
  const values = await keyValueStorage.getMany(markerKeys);
  return markerKeys
    .filter(key => values[key] === OBSOLETE)
    .map(key => key.slice(OBSOLETE_DATASET_PREFIX.length));
}
