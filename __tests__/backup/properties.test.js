import fc from 'fast-check';

import {BackupError} from '../../src/backup/BackupError';
import {createTestLibrary} from '../support/createTestLibrary';
import {arbitraryLibrary} from './support/arbitraryLibrary';
import {
  exportArchive,
  importArchive,
  readLibraryContent,
  zipEntries,
} from './support/archives';
import {
  createHandWrittenBackup,
  createHandWrittenEntries,
} from './support/handWrittenBackup';
import {populateLibrary} from './support/populateLibrary';
import {zipEntriesAsZip64} from './support/zipEntriesAsZip64';

const SEED = 7;

/** Resolves to the imported library, or to null after a refusal. Any other error rejects. */
function importOrRefuse(archive, library) {
  return importArchive(archive, library).catch(error => {
    if (error instanceof BackupError) {
      return null;
    }
    throw error;
  });
}

test('a random library returns whole from its backup', async () => {
  const property = fc.asyncProperty(arbitraryLibrary, async description => {
    const library = await createTestLibrary();
    await populateLibrary(library, description);

    const imported = await importArchive(await exportArchive(library));

    expect(readLibraryContent(imported)).toEqual(readLibraryContent(library));
  });

  await fc.assert(property, {seed: SEED, numRuns: 25});
});

test.each([
  [
    'exported',
    async () => exportArchive(await importArchive(createHandWrittenBackup())),
  ],
  ['deflated', () => zipEntries(createHandWrittenEntries(), {level: 6})],
  ['ZIP64', () => zipEntriesAsZip64(createHandWrittenEntries())],
])(
  'a mutated %s archive gives the same library or a refusal',
  async (_, createArchive) => {
    const archive = await createArchive();
    let library = await importArchive(archive);
    const expectedContent = readLibraryContent(library);
    const index = fc.noBias(fc.nat(archive.length - 1));
    const mutations = fc.oneof(
      index.map(length => archive.subarray(0, length)),
      fc
        .tuple(index, fc.nat(255))
        .map(([offset, byte]) =>
          Buffer.from(archive).fill(byte, offset, offset + 1),
        ),
      fc
        .tuple(index, fc.integer({min: 1, max: 40}))
        .map(([offset, length]) =>
          Buffer.concat([
            archive.subarray(0, offset),
            archive.subarray(offset + length),
          ]),
        ),
    );
    const property = fc.asyncProperty(mutations, async mutatedArchive => {
      library =
        (await importOrRefuse(mutatedArchive, library)) ??
        (await library.restart());

      expect(readLibraryContent(library)).toEqual(expectedContent);
    });

    await fc.assert(property, {seed: SEED, numRuns: 150});
  },
);

test('any value in any field is refused, or imported so that it exports and imports again', async () => {
  const data = JSON.parse(createHandWrittenEntries()['data.json']);
  const fields = Object.entries(data).flatMap(([listName, list]) =>
    Object.keys(list?.[0] ?? {}).map(fieldName => ({listName, fieldName})),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...fields),
    fc.jsonValue({maxDepth: 1}),
    async ({listName, fieldName}, value) => {
      const record = {...data[listName][0], [fieldName]: value};
      const library =
        (await importOrRefuse(
          createHandWrittenBackup({[listName]: [record]}),
        )) ?? (await createTestLibrary());

      const reimported = await importArchive(await exportArchive(library));

      expect(readLibraryContent(reimported)).toEqual(
        readLibraryContent(library),
      );
    },
  );

  await fc.assert(property, {seed: SEED, numRuns: 80});
});
