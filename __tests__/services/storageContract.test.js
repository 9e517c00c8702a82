import {fillDisk, setPlatform} from './support/phone';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {fileSystem as phoneFileSystem} from '../../src/services/fileSystem';
import {keyValueStorage as phoneStorage} from '../../src/services/keyValueStorage';
import {containerDirectory} from './support/mockReactNativeFs';

function setUpAdapters(platform) {
  setPlatform(platform);
  return {
    fileSystem: phoneFileSystem,
    keyValueStorage: phoneStorage,
    exhaustSpace: fillDisk,
  };
}

function setUpFakes() {
  const services = createFakeServices({dataDirectory: containerDirectory});
  return {...services, exhaustSpace: () => services.faults.setDiskFull(true)};
}

describe.each([
  ['the iOS adapters', () => setUpAdapters('ios')],
  ['the Android adapters', () => setUpAdapters('android')],
  ['the fakes', setUpFakes],
])('%s', (_name, setUp) => {
  let fileSystem, keyValueStorage, exhaustSpace;

  const getPath = name => `${fileSystem.libraryDirectory}/${name}`;
  const writeText = (name, text) =>
    fileSystem.writeBase64(getPath(name), btoa(text));
  const readText = async name =>
    atob(await fileSystem.readBase64(getPath(name)));

  beforeEach(async () => {
    ({fileSystem, keyValueStorage, exhaustSpace} = setUp());
    await fileSystem.makeDirectory(fileSystem.libraryDirectory);
    await writeText('source', 'abcdef');
  });

  describe('fileSystem', () => {
    test('preserves every byte value', async () => {
      const bytes = String.fromCharCode(...Array(256).keys());
      await writeText('bytes', bytes);
      expect(await readText('bytes')).toBe(bytes);
    });

    test('writeBase64 replaces a longer file', async () => {
      await writeText('source', 'x');
      expect(await readText('source')).toBe('x');
    });

    test('appendBase64 creates and then extends a file', async () => {
      await fileSystem.appendBase64(getPath('log'), btoa('a'));
      await fileSystem.appendBase64(getPath('log'), btoa('bc'));
      expect(await readText('log')).toBe('abc');
    });

    test.each([
      [{position: 1, length: 3}, 'bcd'],
      [{position: 4, length: 9}, 'ef'],
      [{position: 6, length: 1}, ''],
    ])('readBase64Range reads %j as "%s"', async (range, expectedText) => {
      const base64 = await fileSystem.readBase64Range(getPath('source'), range);
      expect(atob(base64)).toBe(expectedText);
    });

    test('getFileSize counts bytes', async () => {
      expect(await fileSystem.getFileSize(getPath('source'))).toBe(6);
    });

    test.each(['getFileSize', 'listDirectory', 'readBase64'])(
      '%s rejects an absent path',
      async method => {
        await expect(
          fileSystem[method](getPath('absent')),
        ).rejects.toMatchObject({code: 'ENOENT'});
      },
    );

    test('listDirectory describes files and directories', async () => {
      await fileSystem.makeDirectory(getPath('photos/nested'));
      const entries = await fileSystem.listDirectory(
        fileSystem.libraryDirectory,
      );
      expect(entries).toEqual([
        {name: 'photos', size: expect.any(Number), isDirectory: true},
        {name: 'source', size: 6, isDirectory: false},
      ]);
    });

    test('makeDirectory keeps an existing directory', async () => {
      await fileSystem.makeDirectory(fileSystem.libraryDirectory);
      expect(await readText('source')).toBe('abcdef');
    });

    describe.each([
      ['copyFile', true],
      ['moveFile', false],
    ])('%s', (method, keepsSource) => {
      const transferTo = name =>
        fileSystem[method](getPath('source'), getPath(name));

      test('transfers the contents', async () => {
        await transferTo('50% #1');
        expect(await readText('50% #1')).toBe('abcdef');
        expect(await fileSystem.exists(getPath('source'))).toBe(keepsSource);
      });

      test('never overwrites the destination', async () => {
        await writeText('target', 'old');
        await expect(transferTo('target')).rejects.toMatchObject({
          code: 'EEXIST',
        });
        expect(await readText('target')).toBe('old');
      });

      test('rejects an absent destination directory', async () => {
        await expect(transferTo('absent/target')).rejects.toMatchObject({
          code: 'ENOENT',
        });
        expect(await readText('source')).toBe('abcdef');
      });
    });

    test('remove deletes a directory recursively', async () => {
      await fileSystem.remove(fileSystem.libraryDirectory);
      expect(await fileSystem.exists(getPath('source'))).toBe(false);
    });

    test('remove resolves for an absent path', async () => {
      await expect(
        fileSystem.remove(getPath('absent')),
      ).resolves.toBeUndefined();
    });

    test('getDisplayUri percent-encodes the path', () => {
      expect(fileSystem.getDisplayUri(getPath('é 50% #1?.jpg'))).toBe(
        `file://${getPath('%C3%A9%2050%25%20%231%3F.jpg')}`,
      );
    });

    test.each(['writeBase64', 'appendBase64'])(
      '%s rejects with ENOSPC on a full disk',
      async method => {
        exhaustSpace();
        await expect(
          fileSystem[method](getPath('source'), btoa('a')),
        ).rejects.toMatchObject({code: 'ENOSPC'});
      },
    );

    test('copyFile leaves no partial copy on a full disk', async () => {
      exhaustSpace();
      await expect(
        fileSystem.copyFile(getPath('source'), getPath('copy')),
      ).rejects.toMatchObject({code: 'ENOSPC'});
      expect(await fileSystem.exists(getPath('copy'))).toBe(false);
    });

    test('getFreeBytes falls when the disk fills', async () => {
      const initialFreeBytes = await fileSystem.getFreeBytes();
      exhaustSpace();
      expect(await fileSystem.getFreeBytes()).toBeLessThan(initialFreeBytes);
    });
  });

  describe('keyValueStorage', () => {
    const manyKeys = Array.from({length: 2001}, (_, index) => `job/${index}`);
    const manyRows = Object.fromEntries(manyKeys.map(key => [key, `${key}é`]));

    test('getMany returns null for an absent key', async () => {
      await keyValueStorage.setMany({empty: ''});
      expect(await keyValueStorage.getMany(['empty', 'absent'])).toEqual({
        empty: '',
        absent: null,
      });
    });

    test('getMany accepts no keys', async () => {
      expect(await keyValueStorage.getMany([])).toEqual({});
    });

    test('getMany reads more keys than one SQL statement binds', async () => {
      await keyValueStorage.setMany(manyRows);
      expect(await keyValueStorage.getMany(manyKeys)).toEqual(manyRows);
    });

    test('removeMany removes more keys than one SQL statement binds', async () => {
      await keyValueStorage.setMany({...manyRows, kept: '1'});
      await keyValueStorage.removeMany(manyKeys);
      expect(await keyValueStorage.getAllKeys()).toEqual(['kept']);
    });

    test('setMany rejects with ENOSPC and changes nothing on a full disk', async () => {
      await keyValueStorage.setMany({a: 'old'});
      exhaustSpace();
      await expect(
        keyValueStorage.setMany({a: 'new', b: 'new'}),
      ).rejects.toMatchObject({code: 'ENOSPC'});
      expect(await keyValueStorage.getMany(['a', 'b'])).toEqual({
        a: 'old',
        b: null,
      });
    });
  });
});
