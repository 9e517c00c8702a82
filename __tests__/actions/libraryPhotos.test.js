import fs from 'node:fs';

import {saveRoomPhotos} from '../../src/actions/libraryPhotos';
import {getRoomPairs} from '../../src/domain/photoPairs';
import {
  createImage,
  createPhotoLibrary,
  expectFilesToMatchRecords,
} from '../support/photoLibrary';

const CORRUPT_BYTES = Buffer.from('not an image');

const createDatedImage = tags =>
  createImage().withExif({
    IFD2: tags,
    IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'},
  });

describe('one library photo', () => {
  test('is reduced to 2048 px on the long edge', async () => {
    const library = await createPhotoLibrary();

    await library.pickPhoto({content: createImage({width: 64, height: 4096})});

    expect(await library.readImage()).toMatchObject({width: 32, height: 2048});
  });

  test('is stored upright', async () => {
    const library = await createPhotoLibrary();
    const content = createImage({width: 40, height: 30}).withMetadata({
      orientation: 6,
    });

    await library.pickPhoto({content});

    expect(await library.readImage()).toMatchObject({width: 30, height: 40});
  });

  test('takes its time from EXIF', async () => {
    const library = await createPhotoLibrary();
    const content = createDatedImage({
      DateTimeOriginal: '2026:06:30 23:55:41',
      OffsetTimeOriginal: '+09:00',
    });

    await library.pickPhoto({content});

    expect(library.getPhoto().metadata).toMatchObject({
      capturedAt: '2026-06-30T23:55:41+09:00',
      captureSource: 'library',
    });
  });

  test('has no time without an EXIF date', async () => {
    const library = await createPhotoLibrary();

    await library.pickPhoto();

    expect(library.getPhoto().metadata.capturedAt).toBeNull();
  });

  test('leaves no GPS position in the library or the cache', async () => {
    const library = await createPhotoLibrary();

    await library.pickPhoto({content: createDatedImage({})});

    expect((await library.readImage()).exif).toBeUndefined();
    expect(fs.readdirSync(library.services.fileSystem.cacheDirectory)).toEqual(
      [],
    );
  });

  test('replaces an annotated photo with its copy and shapes', async () => {
    const library = await createPhotoLibrary();
    await library.pickPhoto();
    await library.annotatePhoto();

    await library.pickPhoto();

    expect(library.store.getState().annotations).toEqual({});
    expect(await library.files.listFiles()).toEqual([
      expect.objectContaining({uri: library.getPhoto().uri}),
    ]);
  });

  test('that is corrupt is refused and changes nothing', async () => {
    const library = await createPhotoLibrary();
    await library.pickPhoto();
    const previousJob = library.getJob();

    await expect(
      library.pickPhoto({content: CORRUPT_BYTES}),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('couldn’t be opened'),
    });

    expect(library.getJob()).toBe(previousJob);
    await expectFilesToMatchRecords(library);
  });

  test('reports a full disk as such, not as a corrupt photo', async () => {
    const library = await createPhotoLibrary();
    library.services.faults.setDiskFull(true);

    await expect(library.pickPhoto()).rejects.toMatchObject({code: 'ENOSPC'});
  });
});

describe('several library photos for a room', () => {
  const createImages = (...widths) => widths.map(width => createImage({width}));

  async function pickForRoom(library, contents, options) {
    const {jobId, store} = library;
    const roomId = library.getJob().rooms[0].id;
    const paths = await Promise.all(contents.map(library.writeCacheFile));
    return store.dispatch(
      saveRoomPhotos({jobId, roomId, slot: 'before', paths, ...options}),
    );
  }

  /** Resolves to the width of each Before photo of the first room, or null where it is empty. */
  function readBeforeWidths(library) {
    const job = library.getJob();
    return Promise.all(
      getRoomPairs(job, job.rooms[0].id).map(
        async ({id, beforeUri}) =>
          beforeUri &&
          (await library.readImage({pairId: id, slot: 'before'})).width,
      ),
    );
  }

  const createLibraryWithPairs = pairCount =>
    createPhotoLibrary({
      rooms: [{name: 'Kitchen', pairLabels: Array(pairCount).fill('')}],
    });

  test('fill the empty slots in order, then new pairs', async () => {
    const library = await createLibraryWithPairs(3);
    await library.pickPhoto({
      target: library.getTarget(1),
      content: createImage({width: 99}),
    });

    await pickForRoom(library, createImages(11, 12, 13));

    expect(await readBeforeWidths(library)).toEqual([11, 99, 12, 13]);
  });

  test('skip a corrupt file without leaving a gap', async () => {
    const library = await createLibraryWithPairs(1);
    const [first, second] = createImages(11, 12);

    const result = await pickForRoom(library, [first, CORRUPT_BYTES, second]);

    expect(result).toEqual({savedCount: 2, unreadableCount: 1});
    expect(await readBeforeWidths(library)).toEqual([11, 12]);
  });

  test('stop after the current photo when cancelled', async () => {
    const library = await createLibraryWithPairs(1);
    const controller = new AbortController();

    await pickForRoom(library, createImages(11, 12, 13), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(await readBeforeWidths(library)).toEqual([11]);
  });

  test('are refused as a whole when they need more than 300 pairs', async () => {
    const library = await createPhotoLibrary({
      rooms: [
        {name: 'Kitchen'},
        {name: 'Hall', pairLabels: Array(298).fill('')},
      ],
    });
    const previousJob = library.getJob();

    await expect(
      pickForRoom(library, createImages(11, 12, 13)),
    ).rejects.toMatchObject({
      userMessage:
        'A job can have up to 300 photo pairs, so only 2 more photos fit here. None were added.',
    });

    expect(library.getJob()).toBe(previousJob);
  });
});
