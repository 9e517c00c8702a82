import {randomBytes} from 'node:crypto';

import {createZipWriter} from '../../src/backup/zip/createZipWriter';
import {
  encodeCentralHeader,
  encodeEndRecords,
  encodeLocalHeader,
} from '../../src/backup/zip/encodeHeaders';
import {CHUNK_SIZE} from '../../src/backup/zip/fileChunks';
import {readZipDirectory} from '../../src/backup/zip/readZipDirectory';
import {readZipEntry} from '../../src/backup/zip/readZipEntry';
import {unzipEntries, zipEntries} from './support/archives';

const MODIFIED_AT = new Date(2026, 2, 1);
const ignoreProgress = () => {};

/** A file of `size` bytes that ends with `bytes`; the rest reads as zeros. */
function createMemoryFile(
  bytes,
  {size = bytes.length, maxReadLength = Infinity} = {},
) {
  async function readBase64Range(path, range) {
    const result = Buffer.alloc(Math.min(range.length, maxReadLength));
    const offset = range.position - (size - bytes.length);
    if (offset + result.length > 0) {
      bytes.copy(result, Math.max(0, -offset), Math.max(0, offset));
    }
    return result.toString('base64');
  }
  return {fileSystem: {readBase64Range}, path: 'memory', size};
}

async function writeArchive(addEntries, sourceBytes = Buffer.alloc(0)) {
  const chunks = [];
  const fileSystem = {
    ...createMemoryFile(sourceBytes).fileSystem,
    appendBase64: async (path, base64) =>
      chunks.push(Buffer.from(base64, 'base64')),
  };
  const writer = createZipWriter(fileSystem, 'memory', MODIFIED_AT);
  await addEntries(writer);
  await writer.finish();
  return Buffer.concat(chunks);
}

async function readArchive(file) {
  const contents = {};
  for (const entry of await readZipDirectory(file)) {
    contents[entry.name] = '';
    await readZipEntry(file, entry, base64 => {
      contents[entry.name] += atob(base64);
    });
  }
  return contents;
}

describe.each([0, 1, CHUNK_SIZE, 2 * CHUNK_SIZE + 1])(
  'an entry of %i bytes',
  size => {
    const bytes = randomBytes(size);

    test('is stored so that fflate reads it', async () => {
      const archive = await writeArchive(
        writer => writer.addFile('a.jpg', {path: 'source', size}),
        bytes,
      );

      expect(bytes.equals(unzipEntries(archive)['a.jpg'])).toBe(true);
    });

    test('is deflated so that fflate reads it', async () => {
      const archive = await writeArchive(writer =>
        writer.addBytes('a.json', bytes, ignoreProgress),
      );

      expect(bytes.equals(unzipEntries(archive)['a.json'])).toBe(true);
    });

    test.each([0, 6])(
      'is read from an fflate archive of level %i',
      async level => {
        const file = createMemoryFile(zipEntries({a: bytes}, {level}));

        expect((await readArchive(file)).a === bytes.toString('latin1')).toBe(
          true,
        );
      },
    );
  },
);

test('reads an archive through short reads', async () => {
  const entries = {'a.txt': 'a'.repeat(5000), 'ö.txt': 'second entry'};
  const file = createMemoryFile(zipEntries(entries, {level: 6}), {
    maxReadLength: 7,
  });

  expect(await readArchive(file)).toEqual(entries);
});

test('counts more than 65,535 entries with ZIP64', async () => {
  const entryCount = 65_537;
  const archive = await writeArchive(async writer => {
    for (let index = 0; index < entryCount; index += 1) {
      await writer.addFile(`file${index}`, {path: 'source', size: 0});
    }
  });

  expect(Object.keys(unzipEntries(archive))).toHaveLength(entryCount);
  expect((await readZipDirectory(createMemoryFile(archive))).length).toBe(
    entryCount,
  );
});

test('locates an entry beyond 4 GiB with ZIP64', async () => {
  const headerOffset = 5 * 2 ** 30;
  const entry = {
    name: 'a.txt',
    method: 0,
    crc: 0xe8b7be43,
    size: 1,
    compressedSize: 1,
    headerOffset,
    modifiedAt: MODIFIED_AT,
  };
  const localPart = Buffer.concat([encodeLocalHeader(entry), Buffer.from('a')]);
  const directory = encodeCentralHeader(entry);
  const endRecords = encodeEndRecords({
    entryCount: 1,
    directoryOffset: headerOffset + localPart.length,
    directorySize: directory.length,
  });
  const bytes = Buffer.concat([localPart, directory, endRecords]);

  const file = createMemoryFile(bytes, {size: headerOffset + bytes.length});

  expect(await readArchive(file)).toEqual({'a.txt': 'a'});
});

test('passes on no output beyond the size that an entry declares', async () => {
  const file = createMemoryFile(
    zipEntries({a: Buffer.alloc(5_000_000)}, {level: 6}),
  );
  const [entry] = await readZipDirectory(file);
  const onChunk = jest.fn();

  await expect(
    readZipEntry(file, {...entry, size: 100}, onChunk),
  ).rejects.toMatchObject({reason: 'damaged'});
  expect(onChunk).not.toHaveBeenCalled();
});

test('passes on nothing of a stored entry that understates its size', async () => {
  const file = createMemoryFile(zipEntries({a: Buffer.alloc(1000)}));
  const [entry] = await readZipDirectory(file);
  const onChunk = jest.fn();

  await expect(
    readZipEntry(file, {...entry, size: 100}, onChunk),
  ).rejects.toMatchObject({reason: 'damaged'});
  expect(onChunk).not.toHaveBeenCalled();
});
