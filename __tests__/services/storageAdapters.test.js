import {fillDisk} from './support/phone';
import {fileSystem} from '../../src/services/fileSystem';
import {keyValueStorage} from '../../src/services/keyValueStorage';
import {runWrite} from '../../src/services/writeErrors';
import {setMany} from './support/mockAsyncStorage';
import {
  createNativeError,
  DocumentDirectoryPath,
  mkdir,
  unlink,
} from './support/mockReactNativeFs';

describe('fileSystem', () => {
  test('keeps the library inside the private documents directory', () => {
    expect(fileSystem.libraryDirectory).toBe(
      `${DocumentDirectoryPath}/library`,
    );
  });

  test('excludes a new directory from iCloud backup', async () => {
    await fileSystem.makeDirectory(fileSystem.libraryDirectory);
    expect(mkdir).toHaveBeenCalledWith(fileSystem.libraryDirectory, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('remove rejects when the path still exists', async () => {
    const error = createNativeError('NSCocoaErrorDomain:513', 'No permission');
    unlink.mockRejectedValueOnce(error);
    await expect(fileSystem.remove(DocumentDirectoryPath)).rejects.toBe(error);
  });
});

test('keyValueStorage writes any number of keys in one transaction', async () => {
  const entries = Array.from({length: 2001}, (_, index) => [index, 'value']);
  await keyValueStorage.setMany(Object.fromEntries(entries));
  expect(setMany).toHaveBeenCalledTimes(1);
});

describe('runWrite', () => {
  const failWith = error => runWrite(() => Promise.reject(error));

  test.each([
    ['NSCocoaErrorDomain:640', 'Le volume est plein.'],
    ['NSPOSIXErrorDomain:28', 'Aucun espace disponible.'],
    ['RNFS', 'write failed: ENOSPC (No space left on device)'],
    [undefined, 'database or disk is full (code 13 SQLITE_FULL)'],
  ])('recognises %s "%s" whatever the free space', async (code, message) => {
    const cause = createNativeError(code, message);
    await expect(failWith(cause)).rejects.toMatchObject({
      code: 'ENOSPC',
      cause,
    });
  });

  test('attributes an unexplained failure to low free space', async () => {
    fillDisk();
    await expect(failWith(new Error('Unknown'))).rejects.toMatchObject({
      code: 'ENOSPC',
    });
  });

  test('keeps any other error while space is free', async () => {
    const error = new Error('Unknown');
    await expect(failWith(error)).rejects.toBe(error);
  });
});
