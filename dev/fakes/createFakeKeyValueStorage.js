import fs from 'node:fs';
import path from 'node:path';
import {Access, createCodedError} from './faultInjector';

/** Android's SQLite cursor window cannot hold a larger row. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

function applyChanges(rows, changes) {
  for (const [key, value] of changes) {
    if (value === null) {
      rows.delete(key);
    } else {
      rows.set(key, value);
    }
  }
}

/** Each line is one transaction; an unterminated last line is rolled back. */
function replayJournal(journalPath) {
  const journal = fs.readFileSync(journalPath, {flag: 'a+'});
  const rows = new Map();
  let start = 0;
  let end = journal.indexOf('\n');
  while (end !== -1) {
    applyChanges(rows, JSON.parse(journal.toString('utf8', start, end)));
    start = end + 1;
    end = journal.indexOf('\n', start);
  }
  fs.truncateSync(journalPath, start);
  return rows;
}

export function createFakeKeyValueStorage({dataDirectory, injector}) {
  const journalPath = path.join(dataDirectory, 'keyValueStorage.jsonl');
  const rows = replayJournal(journalPath);

  const defineMethod = (name, access, implementation) =>
    injector.defineOperation(`keyValueStorage.${name}`, access, implementation);

  function assertReadable() {
    if (injector.state.hasReadError) {
      throw createCodedError('EIO', 'key-value storage is unreadable');
    }
  }

  function readRow(key) {
    const value = rows.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_ROW_BYTES) {
      throw new Error(`Row ${key} is larger than ${MAX_ROW_BYTES} bytes`);
    }
    return value;
  }

  function commitChanges(changes) {
    fs.appendFileSync(journalPath, `${JSON.stringify(changes)}\n`);
    applyChanges(rows, changes);
  }

  return {
    getAllKeys: defineMethod('getAllKeys', Access.READ, () => {
      assertReadable();
      return [...rows.keys()];
    }),
    getMany: defineMethod('getMany', Access.READ, keys => {
      assertReadable();
      return Object.fromEntries(keys.map(key => [key, readRow(key)]));
    }),
    setMany: defineMethod('setMany', Access.WRITE, valuesByKey => {
      const changes = Object.entries(valuesByKey);
      let byteCount = 0;
      for (const [key, value] of changes) {
        if (typeof value !== 'string') {
          throw new TypeError(`Value of ${key} is not a string: ${value}`);
        }
        byteCount += Buffer.byteLength(key) + Buffer.byteLength(value);
      }
      commitChanges(changes);
      injector.state.keyValueBytesWritten += byteCount;
    }),
    removeMany: defineMethod('removeMany', Access.MUTATE, keys =>
      commitChanges(keys.map(key => [key, null])),
    ),
  };
}
