import {createAction} from '@reduxjs/toolkit';

import {INITIAL_ENTITLEMENT} from '../domain/entitlement';

/** Each collection maps identifiers to records; `annotations` is keyed by `photoUri`. */
export const COLLECTION_NAMES = [
  'clients',
  'properties',
  'roomTemplates',
  'commonNotes',
  'jobs',
  'annotations',
  'reports',
];

export const INITIAL_SINGLETONS = {
  businessProfile: null,
  entitlement: INITIAL_ENTITLEMENT,
  appSettings: {
    isOnboardingShown: false,
    nextReportNumber: 1,
    lastBackupAt: null,
    backupReminderDismissedAt: null,
  },
};

export const SINGLETON_NAMES = Object.keys(INITIAL_SINGLETONS);

export function createEmptyRecords() {
  return {
    ...INITIAL_SINGLETONS,
    ...Object.fromEntries(COLLECTION_NAMES.map(name => [name, {}])),
  };
}

/**
 * Changes any number of records in one step, which is stored as one transaction.
 * The payload has the shape of the state: a collection lists whole records, or
 * null to delete one; a singleton lists the fields to merge.
 *
 * @example changeRecords({jobs: {[id]: null}, appSettings: {lastBackupAt}})
 */
export const changeRecords = createAction('records/change');

// These reducers do not use Immer, which would visit every record of a collection on each edit.
function createCollectionReducer(name) {
  return (collection = {}, action) => {
    const changes = changeRecords.match(action) && action.payload[name];
    if (!changes || Object.keys(changes).length === 0) {
      return collection;
    }
    const updated = {...collection, ...changes};
    for (const id of Object.keys(changes)) {
      if (changes[id] === null) {
        delete updated[id];
      }
    }
    return updated;
  };
}

function createSingletonReducer(name) {
  return (record = INITIAL_SINGLETONS[name], action) => {
    const fields = changeRecords.match(action) && action.payload[name];
    return fields ? {...record, ...fields} : record;
  };
}

export const recordReducers = Object.fromEntries([
  ...COLLECTION_NAMES.map(name => [name, createCollectionReducer(name)]),
  ...SINGLETON_NAMES.map(name => [name, createSingletonReducer(name)]),
]);

/** Returns the collection changes that delete each of `ids`. */
export function toDeletions(ids) {
  return Object.fromEntries(ids.map(id => [id, null]));
}
