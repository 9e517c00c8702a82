import {JOB_LIST_NAMES} from '../domain/jobs';
import {LoadError} from './LoadError';
import {addPlaceholderRecords} from './placeholderRecords';
import {
  COLLECTION_NAMES,
  createEmptyRecords,
  INITIAL_SINGLETONS,
  SINGLETON_NAMES,
} from './records';
import {
  getCollectionPrefix,
  getSingletonKey,
  getVersionKey,
  SCHEMA_VERSION,
  TOMBSTONE,
} from './storageFormat';

const isObject = value => typeof value === 'object' && !Array.isArray(value);

// Records are validated when they are edited or imported. Running the full
// schemas on every launch would cost many times as much as parsing.
function hasRecordShape(collectionName, id, record) {
  if (collectionName === 'annotations') {
    return record.photoUri === id && Array.isArray(record.shapes);
  }
  const listNames = collectionName === 'jobs' ? JOB_LIST_NAMES : [];
  return (
    record.id === id && listNames.every(name => Array.isArray(record[name]))
  );
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** One unreadable row rejects a whole query, so a failed query is repeated key by key. */
async function readValues(keyValueStorage, keys) {
  try {
    return await keyValueStorage.getMany(keys);
  } catch (error) {
    const results = await Promise.allSettled(
      keys.map(key => keyValueStorage.getMany([key])),
    );
    if (keys.length > 1 && results.every(({status}) => status === 'rejected')) {
      throw error;
    }
    return results.reduce(
      (values, {value}) => Object.assign(values, value),
      {},
    );
  }
}

function assertSupportedVersion(datasetId, storedVersion) {
  const version = Number(storedVersion);
  if (version !== SCHEMA_VERSION) {
    throw new LoadError(
      version > SCHEMA_VERSION ? 'newerVersion' : 'recordsMissing',
      `Dataset ${datasetId} has schemaVersion ${storedVersion}; expected ${SCHEMA_VERSION}`,
    );
  }
}

/** Reads the app settings without a dataset. An unreadable record gives the defaults. */
export async function readAppSettings(keyValueStorage) {
  const key = getSingletonKey(null, 'appSettings');
  const values = await keyValueStorage.getMany([key]);
  return {...INITIAL_SINGLETONS.appSettings, ...parseJson(values[key])};
}

/**
 * Reads every record of a dataset and writes nothing.
 * @param {string[]} options.keys All keys in the storage.
 * @returns {Promise<{datasetId, records, tombstoneKeys, unreadableEntries}>}
 */
export async function readDataset(keyValueStorage, {datasetId, keys}) {
  const versionKey = getVersionKey(datasetId);
  const {[versionKey]: version} = await keyValueStorage.getMany([versionKey]);
  assertSupportedVersion(datasetId, version);
  const singletonValues = await readValues(
    keyValueStorage,
    SINGLETON_NAMES.map(name => getSingletonKey(datasetId, name)),
  );

  const records = createEmptyRecords();
  const tombstoneKeys = [];
  const unreadableEntries = [];

  function parseRecord(key, value, isValid) {
    if (value === TOMBSTONE) {
      tombstoneKeys.push(key);
      return null;
    }
    const record = parseJson(value);
    if (record && isValid(record)) {
      return record;
    }
    unreadableEntries.push({key, value});
    return null;
  }

  for (const name of SINGLETON_NAMES) {
    const key = getSingletonKey(datasetId, name);
    const value = singletonValues[key];
    const record = value !== null && parseRecord(key, value, isObject);
    if (record) {
      records[name] = {...records[name], ...record};
    }
  }

  for (const name of COLLECTION_NAMES) {
    const prefix = getCollectionPrefix(datasetId, name);
    const recordKeys = keys.filter(key => key.startsWith(prefix));
    const values = await readValues(keyValueStorage, recordKeys);
    for (const key of recordKeys) {
      const id = key.slice(prefix.length);
      const record = parseRecord(key, values[key], parsed =>
        hasRecordShape(name, id, parsed),
      );
      if (record) {
        records[name][id] = record;
      }
    }
  }

  addPlaceholderRecords(records);
  return {datasetId, records, tombstoneKeys, unreadableEntries};
}
