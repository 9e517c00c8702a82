import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import {
  prepareLogo,
  saveBusinessProfile,
} from '../../src/actions/businessProfile';
import {MAX_LOGO_BYTES} from '../../src/domain/limits';
import {createTestLibrary} from '../support/createTestLibrary';

const createTransparentPng = () =>
  sharp({
    create: {width: 1800, height: 900, channels: 4, background: '#0B7A5400'},
  })
    .png()
    .toBuffer();

/** A PNG decoder ignores the bytes after the image. */
async function createPngOfSize(byteCount) {
  return Buffer.concat([await createTransparentPng()], byteCount);
}

async function createProfileLibrary() {
  const library = await createTestLibrary();
  const {store, services} = library;

  function prepareBytes(bytes) {
    const pickedPath = path.join(
      services.fileSystem.cacheDirectory,
      'picked.png',
    );
    fs.writeFileSync(pickedPath, bytes);
    return store.dispatch(prepareLogo({path: pickedPath, size: bytes.length}));
  }

  const saveProfile = input => store.dispatch(saveBusinessProfile(input));
  const saveLogo = async () =>
    saveProfile({logoPath: await prepareBytes(await createTransparentPng())});

  return {
    ...library,
    prepareBytes,
    saveProfile,
    saveLogo,
    getProfile: () => store.getState().businessProfile,
    listStoredUris: async () =>
      (await library.files.listFiles()).map(file => file.uri),
  };
}

describe('fields', () => {
  test('accepts text as people paste it', async () => {
    const {saveProfile, restart} = await createProfileLibrary();

    await saveProfile({
      companyName: '  Sample Cleaning Co. ',
      phone: '+44 (0)20 7946 0000',
      email: ' Hello@Example.com ',
      website: 'example.com',
    });

    expect((await restart()).store.getState().businessProfile).toMatchObject({
      companyName: 'Sample Cleaning Co.',
      phone: '+44 (0)20 7946 0000',
      email: 'Hello@Example.com',
      website: 'example.com',
    });
  });

  test.each([
    ['en-US', 'Letter'],
    ['fr-CA', 'Letter'],
    ['en-GB', 'A4'],
  ])('starts locale %s with paper %s', async (locale, expectedPaper) => {
    const {services, saveProfile, getProfile} = await createProfileLibrary();
    services.device.setLocale(locale);

    await saveProfile({companyName: 'Sample Cleaning Co.'});

    expect(getProfile().defaultPaper).toBe(expectedPaper);
  });

  test('keeps the other fields when a default changes', async () => {
    const {saveProfile, saveLogo, getProfile} = await createProfileLibrary();
    await saveProfile({
      companyName: 'Sample Cleaning Co.',
      phone: '020 7946 0000',
    });
    await saveLogo();
    const previousProfile = getProfile();

    await saveProfile({defaultLayout: 'largePhoto'});

    expect(getProfile()).toEqual({
      ...previousProfile,
      defaultLayout: 'largePhoto',
    });
  });
});

describe('logo', () => {
  test('is stored downscaled, with its transparency', async () => {
    const {files, saveLogo, getProfile} = await createProfileLibrary();

    await saveLogo();

    const image = sharp(files.getPath(getProfile().logoUri));
    expect(await image.metadata()).toMatchObject({
      format: 'png',
      width: 600,
      height: 300,
    });
    expect((await image.stats()).isOpaque).toBe(false);
  });

  test('accepts an image of exactly 5 MB', async () => {
    const {prepareBytes} = await createProfileLibrary();

    const logoPath = await prepareBytes(await createPngOfSize(MAX_LOGO_BYTES));

    expect(fs.existsSync(logoPath)).toBe(true);
  });

  test('rejects an image one byte above 5 MB', async () => {
    const {prepareBytes} = await createProfileLibrary();

    await expect(
      prepareBytes(await createPngOfSize(MAX_LOGO_BYTES + 1)),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('up to 5 MB'),
    });
  });

  test('rejects a file that is not an image', async () => {
    const {prepareBytes} = await createProfileLibrary();

    await expect(prepareBytes(Buffer.from('plain text'))).rejects.toMatchObject(
      {
        userMessage: expect.stringContaining('can’t be read as an image'),
      },
    );
  });

  test('reports a full disk as such', async () => {
    const {services, prepareBytes} = await createProfileLibrary();
    services.faults.setDiskFull(true);

    await expect(
      prepareBytes(await createTransparentPng()),
    ).rejects.toMatchObject({code: 'ENOSPC'});
  });

  test('leaves no copy in the cache', async () => {
    const {services, saveLogo} = await createProfileLibrary();

    await saveLogo();

    expect(fs.readdirSync(services.fileSystem.cacheDirectory)).toEqual([]);
  });

  test('removes the previous file when replaced', async () => {
    const {saveLogo, getProfile, listStoredUris} = await createProfileLibrary();
    await saveLogo();

    await saveLogo();

    expect(await listStoredUris()).toEqual([getProfile().logoUri]);
  });

  test('removes the file when the logo is removed', async () => {
    const {saveLogo, saveProfile, getProfile, listStoredUris} =
      await createProfileLibrary();
    await saveLogo();

    await saveProfile({logoPath: null});

    expect(getProfile().logoUri).toBeNull();
    expect(await listStoredUris()).toEqual([]);
  });
});
