import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {splitIntoBatches} from '../utils/collections';
import {runWrite} from './writeErrors';

/** Each key binds one SQL variable, and older SQLite versions allow 999. */
const KEYS_PER_BATCH = 500;

const storage = createAsyncStorage('shineproof');

async function getMany(keys) {
  const valuesByKey = {};
  for (const batch of splitIntoBatches(keys, KEYS_PER_BATCH)) {
    Object.assign(valuesByKey, await storage.getMany(batch));
  }
  return valuesByKey;
}

async function removeMany(keys) {
  for (const batch of splitIntoBatches(keys, KEYS_PER_BATCH)) {
    await runWrite(() => storage.removeMany(batch));
  }
}

export const keyValueStorage = {
  getAllKeys: () => storage.getAllKeys(),
  getMany,
  setMany: valuesByKey => runWrite(() => storage.setMany(valuesByKey)),
  removeMany,
};
