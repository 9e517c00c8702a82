import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';

import {listFileUris} from '../domain/fileUris';
import {isDiskFullError} from '../utils/UserError';
import {billingStatusSlice} from './billingStatusSlice';
import {createLibraryFiles} from './createLibraryFiles';
import {createRecordEngine} from './createRecordEngine';
import {removeDataset} from './datasets';
import {loadSnapshot} from './loadSnapshot';
import {recordReducers} from './records';
import {
  setUnreadableRecordCount,
  setWriteFailure,
  storageStatusSlice,
} from './storageStatusSlice';
import {removeExpiredTemporaryDirectories} from './temporaryFiles';

function createReducer(engine) {
  return persistReducer(
    {
      key: 'library',
      storage: engine,
      whitelist: Object.keys(recordReducers),
      serialize: false,
      deserialize: false,
      timeout: 0,
    },
    combineReducers({
      ...recordReducers,
      billingStatus: billingStatusSlice.reducer,
      storageStatus: storageStatusSlice.reducer,
    }),
  );
}

/** Removes what earlier launches left behind. An unreadable record may own any file, so then files stay. */
async function cleanUpStorage(services, {snapshot, files}) {
  const {fileSystem} = services;
  // Renews the exclusion from cloud backup, which iOS can reset.
  await fileSystem.makeDirectory(fileSystem.libraryDirectory);
  await removeExpiredTemporaryDirectories(fileSystem);
  for (const datasetId of snapshot.obsoleteDatasetIds) {
    await removeDataset(services, datasetId);
  }
  if (snapshot.unreadableEntries.length === 0) {
    await files.removeUnreferencedFiles(
      new Set(listFileUris(snapshot.records)),
    );
  }
}

/**
 * Loads the stored records and creates the store over them. The load finishes
 * before redux-persist starts, because redux-persist answers a failed read by
 * overwriting the data with the initial state.
 *
 * Thunks receive `{services, files, flushState}` as their extra argument.
 * @returns {Promise<{store, files, flushState, cleanUpStorage}>}
 * @throws {import('./LoadError').LoadError}
 */
export async function openLibrary(services) {
  const {fileSystem, keyValueStorage} = services;
  const snapshot = await loadSnapshot(services);
  if (snapshot.tombstoneKeys.length > 0) {
    // Runs before any write can reuse a key. A tombstone that remains is harmless.
    await keyValueStorage.removeMany(snapshot.tombstoneKeys).catch(() => {});
  }

  const files = createLibraryFiles(fileSystem, snapshot.datasetId);
  const engine = createRecordEngine({
    keyValueStorage,
    snapshot,
    onWriteSettled,
  });
  const store = configureStore({
    reducer: createReducer(engine),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services, files, flushState}},
        // Both checks traverse the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = await new Promise(resolve => {
    const startedPersistor = persistStore(store, null, () =>
      resolve(startedPersistor),
    );
  });
  store.dispatch(setUnreadableRecordCount(snapshot.unreadableEntries.length));

  function onWriteSettled(error) {
    const failure = error && (isDiskFullError(error) ? 'diskFull' : 'other');
    if (failure !== store.getState().storageStatus.writeFailure) {
      store.dispatch(setWriteFailure(failure));
    }
  }

  /** Resolves when the current state is stored and rejects when it is not. */
  async function flushState() {
    // persistor.flush() hands the state to the engine at once, but never rejects.
    persistor.flush();
    await engine.flush();
  }

  return {
    store,
    files,
    flushState,
    cleanUpStorage: () => cleanUpStorage(services, {snapshot, files}),
  };
}
