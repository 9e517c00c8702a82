import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {findChromium} from '../../dev/launchChromium';
import {
  createTemporaryDirectory,
  removeDirectory,
} from '../../dev/temporaryDirectory';

let dataDirectory;
let services;

const getCachePath = name =>
  path.join(services.fileSystem.cacheDirectory, name);
const readKeysAfterRestart = () =>
  createFakeServices({dataDirectory}).keyValueStorage.getAllKeys();

beforeEach(() => {
  dataDirectory = createTemporaryDirectory();
  services = createFakeServices({dataDirectory});
});

afterEach(() => {
  services.dispose();
  removeDirectory(dataDirectory);
});

describe('keyValueStorage', () => {
  test('keeps writes and removals across a restart', async () => {
    await services.keyValueStorage.setMany({a: '1', b: '2'});
    await services.keyValueStorage.removeMany(['a']);

    expect(await readKeysAfterRestart()).toEqual(['b']);
  });

  test('rolls back a partly written transaction', async () => {
    const journalPath = path.join(dataDirectory, 'keyValueStorage.jsonl');
    await services.keyValueStorage.setMany({a: '1'});
    await services.keyValueStorage.setMany({b: '2', c: '3'});
    fs.truncateSync(journalPath, fs.statSync(journalPath).size - 4);

    expect(await readKeysAfterRestart()).toEqual(['a']);
  });

  test('refuses to read a row above 2 MB', async () => {
    await services.keyValueStorage.setMany({a: 'x'.repeat(2 ** 21 + 1)});

    await expect(services.keyValueStorage.getMany(['a'])).rejects.toThrow(
      'Row a is larger',
    );
  });
});

describe('faults', () => {
  test('termination discards every later write', async () => {
    services.faults.terminateAfter(1);

    await Promise.allSettled(
      ['a', 'b', 'c'].map(key => services.keyValueStorage.setMany({[key]: ''})),
    );

    expect(await readKeysAfterRestart()).toEqual(['a']);
  });

  test('the disk fills after the given number of operations', async () => {
    services.faults.fillDiskAfter(1);
    await services.keyValueStorage.setMany({a: '1'});

    await expect(
      services.fileSystem.writeBase64(getCachePath('a'), 'AAAA'),
    ).rejects.toMatchObject({code: 'ENOSPC'});
  });

  test('failOnce affects only the next call', async () => {
    services.faults.failOnce('keyValueStorage.getAllKeys', new Error('Busy'));

    await expect(services.keyValueStorage.getAllKeys()).rejects.toThrow('Busy');
    await expect(services.keyValueStorage.getAllKeys()).resolves.toEqual([]);
  });

  test('a misspelled operation name throws', () => {
    expect(() => services.faults.setDelay('imageProcessor.resize', 1)).toThrow(
      'Unknown operation imageProcessor.resize',
    );
  });
});

test('fileSystem rejects a path outside the sandbox', async () => {
  await expect(
    services.fileSystem.readBase64(`${getCachePath('')}/../other`),
  ).rejects.toMatchObject({code: 'EACCES'});
});

test('resizeImage applies the EXIF orientation', async () => {
  const sourcePath = getCachePath('rotated.jpg');
  await sharp({create: {width: 80, height: 40, channels: 3, background: 'red'}})
    .withMetadata({orientation: 6})
    .toFile(sourcePath);

  const result = await services.imageProcessor.resizeImage({
    sourcePath,
    maxEdge: 40,
    quality: 80,
    format: 'jpeg',
  });

  expect(result).toMatchObject({width: 20, height: 40});
});

test('generatePdf rejects a call that overlaps another', async () => {
  const request = {html: '<p>Report</p>', width: 595, height: 842};

  const results = await Promise.allSettled([
    services.pdfGenerator.generatePdf(request),
    services.pdfGenerator.generatePdf(request),
  ]);

  expect(results.map(({status}) => status)).toEqual(['fulfilled', 'rejected']);
});

test('a missing Chromium gives installation instructions', () => {
  expect(() => findChromium({CHROMIUM_PATH: getCachePath('absent')})).toThrow(
    'Install Chromium',
  );
});
