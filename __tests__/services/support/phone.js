/** Import before any adapter: it replaces the file and storage libraries. */
import fs from 'node:fs';
import {Platform} from 'react-native';
import {removeDirectory} from '../../../dev/temporaryDirectory';
import {rows} from './mockAsyncStorage';
import {
  CachesDirectoryPath,
  containerDirectory,
  disk,
  iosTemporaryDirectory,
  resetDisk,
} from './mockReactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mockReactNativeFs'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./mockAsyncStorage'),
);

export const PLATFORMS = ['ios', 'android'];

export function setPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
}

export function fillDisk() {
  Object.assign(disk, {isFull: true, freeBytes: 4096});
}

/** Writes a library's output to the platform's temporary directory. */
export function writeTemporaryFile(fileName, contents) {
  const directory =
    Platform.OS === 'ios' ? iosTemporaryDirectory : CachesDirectoryPath;
  const path = `${directory}/${fileName}`;
  fs.writeFileSync(path, contents);
  return path;
}

export function expectCacheFile(path, fileName, expectedContents) {
  expect(path).toBe(`${CachesDirectoryPath}/${fileName}`);
  expect(fs.readFileSync(path, 'utf8')).toBe(expectedContents);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
  resetDisk();
  rows.clear();
});

afterAll(() => removeDirectory(containerDirectory));
