/**
 * @dr.pogodin/react-native-fs on a temporary directory. Error shapes and
 * platform differences follow ReactNativeFs.mm and ReactNativeFsModule.kt.
 */
import fs from 'node:fs';
import {Platform} from 'react-native';
import {
  createTemporaryDirectory,
  removeDirectory,
} from '../../../dev/temporaryDirectory';

const AMPLE_FREE_BYTES = 2 ** 35;

export const containerDirectory = createTemporaryDirectory();
export const DocumentDirectoryPath = `${containerDirectory}/Documents`;
export const CachesDirectoryPath = `${containerDirectory}/Caches`;
export const iosTemporaryDirectory = `${containerDirectory}/tmp`;

/** `documentPaths` maps each picked URI to the file that it opens. */
export const disk = {};

export function resetDisk() {
  removeDirectory(containerDirectory);
  [DocumentDirectoryPath, CachesDirectoryPath, iosTemporaryDirectory].forEach(
    directory => fs.mkdirSync(directory, {recursive: true}),
  );
  Object.assign(disk, {
    isFull: false,
    freeBytes: AMPLE_FREE_BYTES,
    documentPaths: {},
  });
}

export const createNativeError = (code, message) =>
  Object.assign(new Error(message), {code});

const isIos = () => Platform.OS === 'ios';

const createMissingFileError = path =>
  createNativeError(
    'ENOENT',
    `ENOENT: no such file or directory, open '${path}'`,
  );

const createIosSpaceError = () =>
  createNativeError('NSCocoaErrorDomain:640', 'There isn’t enough space.');

function assertSpace(iosError) {
  if (disk.isFull) {
    throw isIos()
      ? iosError
      : createNativeError(
          'RNFS',
          'write failed: ENOSPC (No space left on device)',
        );
  }
}

function assertIosDestinationIsFree(destination) {
  if (isIos() && fs.existsSync(destination)) {
    throw createNativeError('NSCocoaErrorDomain:516', 'The item exists.');
  }
}

export const exists = async path => fs.existsSync(path);

export const stat = async path => ({size: fs.statSync(path).size});

export const getFSInfo = async () => ({freeSpace: disk.freeBytes});

export const readDir = async path =>
  fs.readdirSync(path).map(name => {
    const stats = fs.statSync(`${path}/${name}`);
    return {name, size: stats.size, isDirectory: () => stats.isDirectory()};
  });

export const mkdir = jest.fn(async path => {
  fs.mkdirSync(path, {recursive: true});
});

export const unlink = jest.fn(async path => {
  if (!fs.existsSync(path)) {
    throw isIos()
      ? createMissingFileError(path)
      : createNativeError('RNFS', 'File does not exist');
  }
  fs.rmSync(path, {recursive: true});
});

export async function copyFile(source, destination) {
  assertIosDestinationIsFree(destination);
  const bytes = fs.readFileSync(disk.documentPaths[source] ?? source);
  fs.writeFileSync(destination, disk.isFull ? bytes.subarray(0, 1) : bytes);
  assertSpace(createIosSpaceError());
}

export async function moveFile(source, destination) {
  assertIosDestinationIsFree(destination);
  fs.renameSync(source, destination);
}

export const readFile = async (path, encoding = 'utf8') =>
  fs.readFileSync(path, encoding);

export const read = async (path, length, position, encoding = 'utf8') =>
  fs
    .readFileSync(path)
    .subarray(position, position + length)
    .toString(encoding);

export async function writeFile(path, contents, encoding = 'utf8') {
  assertSpace(createMissingFileError(path));
  fs.writeFileSync(path, contents, encoding);
}

export async function appendFile(path, contents, encoding = 'utf8') {
  assertSpace(
    createNativeError('RNFS:0', 'The operation couldn’t be completed.'),
  );
  fs.appendFileSync(path, contents, encoding);
}

export const pickFile = async () => Object.keys(disk.documentPaths);
