import fs from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {Access, createCodedError} from './faultInjector';

const {READ, MUTATE, WRITE} = Access;

function listDirectory(directory) {
  return fs.readdirSync(directory).map(name => {
    const stats = fs.statSync(path.join(directory, name));
    return {name, size: stats.size, isDirectory: stats.isDirectory()};
  });
}

function readRange(filePath, position, length) {
  if (!(position >= 0 && length > 0)) {
    throw new RangeError(
      `Invalid range: position ${position}, length ${length}`,
    );
  }
  const descriptor = fs.openSync(filePath, 'r');
  try {
    const buffer = Buffer.allocUnsafe(length);
    const byteCount = fs.readSync(descriptor, buffer, 0, length, position);
    return buffer.subarray(0, byteCount);
  } finally {
    fs.closeSync(descriptor);
  }
}

function moveFile(source, destination) {
  if (fs.existsSync(destination)) {
    throw createCodedError('EEXIST', `destination ${destination} exists`);
  }
  fs.renameSync(source, destination);
}

export function createFakeFileSystem({sandbox, injector}) {
  const {libraryDirectory, cacheDirectory, checkPath} = sandbox;

  /** Defines an operation whose first argument is a path in the sandbox. */
  const defineMethod = (name, access, implementation) =>
    injector.defineOperation(`fileSystem.${name}`, access, (target, argument) =>
      implementation(checkPath(target), argument),
    );

  return {
    libraryDirectory,
    cacheDirectory,
    getDisplayUri: filePath => pathToFileURL(checkPath(filePath)).href,
    exists: defineMethod('exists', READ, target => fs.existsSync(target)),
    getFileSize: defineMethod(
      'getFileSize',
      READ,
      file => fs.statSync(file).size,
    ),
    listDirectory: defineMethod('listDirectory', READ, listDirectory),
    makeDirectory: defineMethod('makeDirectory', MUTATE, directory => {
      fs.mkdirSync(directory, {recursive: true});
    }),
    copyFile: defineMethod('copyFile', WRITE, (source, destination) =>
      fs.copyFileSync(
        source,
        checkPath(destination),
        fs.constants.COPYFILE_EXCL,
      ),
    ),
    moveFile: defineMethod('moveFile', MUTATE, (source, destination) =>
      moveFile(source, checkPath(destination)),
    ),
    remove: defineMethod('remove', MUTATE, target =>
      fs.rmSync(target, {recursive: true, force: true}),
    ),
    readBase64: defineMethod('readBase64', READ, file =>
      fs.readFileSync(file, 'base64'),
    ),
    readBase64Range: defineMethod('readBase64Range', READ, (file, range) => {
      const length = Math.min(range.length, injector.state.maxReadLength);
      return readRange(file, range.position, length).toString('base64');
    }),
    writeBase64: defineMethod('writeBase64', WRITE, (file, base64) =>
      fs.writeFileSync(file, base64, 'base64'),
    ),
    appendBase64: defineMethod('appendBase64', WRITE, (file, base64) =>
      fs.appendFileSync(file, base64, 'base64'),
    ),
    getFreeBytes: injector.defineOperation(
      'fileSystem.getFreeBytes',
      READ,
      () => (injector.isDiskFull() ? 0 : injector.state.freeBytes),
    ),
  };
}
