/** @react-native-async-storage/async-storage with SQLite's limits. */
import {disk} from './mockReactNativeFs';

const MAX_SQL_VARIABLE_COUNT = 999;

export const rows = new Map();

function assertBindable(keys) {
  if (keys.length > MAX_SQL_VARIABLE_COUNT) {
    throw new Error('Error code: 1, message: too many SQL variables');
  }
}

export const setMany = jest.fn(async valuesByKey => {
  if (disk.isFull) {
    throw new Error('Error code: 13, message: database or disk is full');
  }
  Object.entries(valuesByKey).forEach(entry => rows.set(...entry));
});

export const createAsyncStorage = () => ({
  getAllKeys: async () => [...rows.keys()],
  async getMany(keys) {
    assertBindable(keys);
    return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
  },
  setMany,
  async removeMany(keys) {
    assertBindable(keys);
    keys.forEach(key => rows.delete(key));
  },
});
