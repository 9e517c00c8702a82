import {FILE_DIRECTORIES} from '../domain/fileUris';
import {BackupError} from './BackupError';

export const DATA_ENTRY_NAME = 'data.json';

/** What macOS and Windows add when a directory is zipped. */
const SYSTEM_FILE_PATTERN =
  /(^|\/)(__MACOSX\/.*|\.DS_Store|\._[^/]*|Thumbs\.db|desktop\.ini)$/;
const DATA_ENTRY_PATTERN = /^(?!\.\.\/)([^/]+\/)?data\.json$/;
const MAX_SHOWN_NAME_LENGTH = 80;

/** Windows tools may write backslashes, and macOS decomposes accented letters. */
export function normalizeEntryName(name) {
  return name.replace(/\\/g, '/').replace(/^\.\//, '').normalize('NFC');
}

function createUnsafePathError(name) {
  return new BackupError(
    'unsafePath',
    `Path ${name} is outside ${FILE_DIRECTORIES.join(' and ')}`,
    {name: name.slice(0, MAX_SHOWN_NAME_LENGTH)},
  );
}

/** @param {string} name A normalized entry name without the wrapping directory. */
export function assertFileName(name) {
  const [directory, ...segments] = name.split('/');
  const isInsideDirectory =
    FILE_DIRECTORIES.includes(directory) &&
    segments.length > 0 &&
    segments.every(segment => segment !== '' && segment !== '..');
  if (!isInsideDirectory) {
    throw createUnsafePathError(name);
  }
}

/** Returns a Map from normalized name to entry, without directories. */
export function indexEntries(entries) {
  const entriesByName = new Map();
  for (const entry of entries) {
    const name = normalizeEntryName(entry.name);
    if (entriesByName.has(name)) {
      throw new BackupError('damaged', `Entry ${name} occurs twice`);
    }
    if (name !== '' && !name.endsWith('/')) {
      entriesByName.set(name, entry);
    }
  }
  return entriesByName;
}

/** Returns the directory that wraps the backup, with its slash, or an empty string. */
export function findRootDirectory(entriesByName) {
  const dataName = [DATA_ENTRY_NAME, ...entriesByName.keys()].find(
    name => entriesByName.has(name) && DATA_ENTRY_PATTERN.test(name),
  );
  if (!dataName) {
    throw new BackupError('unrelated', `No entry is named ${DATA_ENTRY_NAME}`);
  }
  return dataName.slice(0, -DATA_ENTRY_NAME.length);
}

/** Lists the entries of photos and reports, each with the name that data.json uses for it. */
export function listFileEntries(entriesByName, rootDirectory) {
  const fileEntries = [];
  for (const [fullName, entry] of entriesByName) {
    const isFile =
      fullName !== rootDirectory + DATA_ENTRY_NAME &&
      !SYSTEM_FILE_PATTERN.test(fullName);
    if (isFile) {
      if (!fullName.startsWith(rootDirectory)) {
        throw createUnsafePathError(fullName);
      }
      const name = fullName.slice(rootDirectory.length);
      assertFileName(name);
      fileEntries.push({name, entry});
    }
  }
  return fileEntries;
}
