import {createTaskQueue} from '../utils/createTaskQueue';
import {getChangedEntries, UNREADABLE_VALUE_PREFIX} from './storageFormat';

/**
 * A redux-persist storage engine that writes only the changed records.
 * @param {object} options.snapshot The result of `readDataset`.
 * @param {(error: ?Error) => void} options.onWriteSettled
 */
export function createRecordEngine({
  keyValueStorage,
  snapshot,
  onWriteSettled,
}) {
  const enqueueTask = createTaskQueue();
  let storedState = snapshot.records;
  let latestState = snapshot.records;

  /** A write to a key whose value could not be parsed keeps that value under another key. */
  function getPreservedEntries(entries) {
    return Object.fromEntries(
      snapshot.unreadableEntries
        .filter(({key, value}) => value !== undefined && key in entries)
        .map(({key, value}) => [UNREADABLE_VALUE_PREFIX + key, value]),
    );
  }

  async function writeLatestState() {
    const state = latestState;
    const entries = getChangedEntries(snapshot.datasetId, storedState, state);
    try {
      if (Object.keys(entries).length > 0) {
        await keyValueStorage.setMany({
          ...getPreservedEntries(entries),
          ...entries,
        });
      }
    } catch (error) {
      onWriteSettled(error);
      throw error;
    }
    storedState = state;
    onWriteSettled(null);
  }

  /** Resolves when the latest state is stored. Includes the changes of earlier failed writes. */
  const flush = () => enqueueTask(writeLatestState);

  return {
    flush,
    getItem: async () => snapshot.records,
    setItem(_key, state) {
      // redux-persist mutates and reuses `state`, and only logs a rejection.
      latestState = {...state};
      return flush().catch(() => {});
    },
  };
}
