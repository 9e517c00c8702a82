import {createId} from '../utils/createId';
import {assertFileName, normalizeEntryName} from './entryNames';

const PLAIN_ID_PATTERN = /^[\w-]{1,64}$/;
/** Lower case only, because a file system may ignore case. */
const PLAIN_URI_PATTERN = /^[a-z]+\/[a-z0-9_-]{1,64}\.(jpg|full\.jpg|png|pdf)$/;

/** Returns a function that keeps a plain name and consistently replaces any other. */
function createRenamer(isPlain, createName) {
  const replacements = new Map();
  return function getStoredName(name) {
    if (isPlain(name)) {
      return name;
    }
    if (!replacements.has(name)) {
      replacements.set(name, createName(name));
    }
    return replacements.get(name);
  };
}

function createUri(name) {
  if (name.startsWith('reports/') || /\.pdf$/i.test(name)) {
    return `reports/${createId()}.pdf`;
  }
  return `photos/${createId()}.${/\.png$/i.test(name) ? 'png' : 'jpg'}`;
}

/**
 * A backup may use any string as an identifier or file name. For one import,
 * these functions map each to one that is safe as an object key, a storage key
 * and a path. The names that the app creates map to themselves.
 */
export function createStoredNames() {
  const renameUri = createRenamer(
    name => PLAIN_URI_PATTERN.test(name),
    createUri,
  );
  return {
    getStoredId: createRenamer(
      id => PLAIN_ID_PATTERN.test(id) && !(id in Object.prototype),
      createId,
    ),
    /** Throws a BackupError for a path outside the backup's directories. */
    getStoredUri(uri) {
      const name = normalizeEntryName(uri);
      assertFileName(name);
      return renameUri(name);
    },
  };
}
