import {COLLECTION_NAMES, SINGLETON_NAMES} from './records';

export const SCHEMA_VERSION = 1;
export const ACTIVE_DATASET_KEY = 'activeDatasetId';
/** The value of a deleted record, so that a deletion joins the same transaction. */
export const TOMBSTONE = 'null';

export const OBSOLETE_DATASET_PREFIX = 'obsoleteDatasets/';
export const UNREADABLE_VALUE_PREFIX = 'unreadable/';

export function getVersionKey(datasetId) {
  return `${datasetId}/schemaVersion`;
}

/** The entitlement and the app settings belong to the phone, so an import leaves them alone. */
export function getSingletonKey(datasetId, name) {
  return name === 'businessProfile' ? `${datasetId}/${name}` : name;
}

export function getCollectionPrefix(datasetId, name) {
  return `${datasetId}/${name}/`;
}

function addCollectionEntries(entries, {prefix, previous, next}) {
  const nextIds = Object.keys(next);
  let keptCount = 0;
  for (const id of nextIds) {
    const previousRecord = previous[id];
    keptCount += previousRecord ? 1 : 0;
    if (next[id] !== previousRecord) {
      entries[prefix + id] = JSON.stringify(next[id]);
    }
  }
  const previousIds = Object.keys(previous);
  if (keptCount < previousIds.length) {
    for (const id of previousIds.filter(previousId => !next[previousId])) {
      entries[prefix + id] = TOMBSTONE;
    }
  }
}

/** Returns the key-value entries of the records whose reference differs between two states. */
export function getChangedEntries(datasetId, previousState, nextState) {
  const entries = {};
  const hasChanged = name => previousState[name] !== nextState[name];
  for (const name of SINGLETON_NAMES.filter(hasChanged)) {
    entries[getSingletonKey(datasetId, name)] = JSON.stringify(nextState[name]);
  }
  for (const name of COLLECTION_NAMES.filter(hasChanged)) {
    addCollectionEntries(entries, {
      prefix: getCollectionPrefix(datasetId, name),
      previous: previousState[name],
      next: nextState[name],
    });
  }
  return entries;
}
