import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {runWrite} from './writeErrors';

/** Each key binds one SQL variable, and older SQLite versions allow 999. */
const KEYS_PER_BATCH = 500;

const storage = createAsyncStorage('shineproof');

const splitIntoBatches = keys =>
  Array.from({length: Math.ceil(keys.length / KEYS_PER_BATCH)}, (_, index) =>
    keys.slice(index * KEYS_PER_BATCH, (index + 1) * KEYS_PER_BATCH),
  );

async function getMany(keys) {
  const valuesByKey = {};
  for (const batch of splitIntoBatches(keys)) {
    Object.assign(valuesByKey, await storage.getMany(batch));
  }
  return valuesByKey;
}

async function removeMany(keys) {
  for (const batch of splitIntoBatches(keys)) {
    await runWrite(() => storage.removeMany(batch));
  }
}

export const keyValueStorage = {
  getAllKeys: () => storage.getAllKeys(),
  getMany,
  setMany: valuesByKey => runWrite(() => storage.setMany(valuesByKey)),
  removeMany,
};
