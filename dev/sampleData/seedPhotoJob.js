import path from 'node:path';
import {MAX_COUNT_PER_JOB, STORED_PHOTO} from '../../src/domain/limits';
import {getOrderedPairs} from '../../src/domain/photoPairs';
import {setPhoto} from '../../src/domain/photos';
import {PHOTO_SLOTS} from '../../src/domain/schemas';
import {createId} from '../../src/utils/createId';
import {createSharpImage} from '../fakes/createFakeImageProcessor';
import {getSamplePhotoPath} from './sampleImages';
import {buildSampleJob, getSampleRooms, ROOM_SCENES} from './sampleRecords';
import {seedSampleLibrary} from './seedSampleLibrary';

/** Each photo is cut at its own offset, since a PDF embeds equal images once. */
const MAX_OFFSET = 32;
const GRAIN_SIZE = 3;

/** Adds repeatable grain, which survives downscaling as the detail of a real photo does. */
function addGrain({data, info: {width, height, channels}}, amplitude) {
  const columnCount = Math.ceil(width / GRAIN_SIZE);
  let seed = 1;
  const grain = Float32Array.from(
    {length: columnCount * Math.ceil(height / GRAIN_SIZE)},
    () => {
      seed = (seed * 48271) % 2147483647;
      return (seed / 2147483647 - 0.5) * 2 * amplitude;
    },
  );
  const pixels = new Uint8ClampedArray(
    data.buffer,
    data.byteOffset,
    data.length,
  );
  for (let y = 0; y < height; y += 1) {
    const rowStart = Math.floor(y / GRAIN_SIZE) * columnCount;
    for (let x = 0; x < width * channels; x += 1) {
      pixels[y * width * channels + x] +=
        grain[rowStart + Math.floor(x / channels / GRAIN_SIZE)];
    }
  }
}

async function createPhotoSource(sourcePath, {maxEdge, grainAmplitude}) {
  const size = {width: maxEdge, height: maxEdge * 0.75};
  const source = await createSharpImage(sourcePath)
    .autoOrient()
    .resize(size.width + MAX_OFFSET, size.height + MAX_OFFSET)
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  addGrain(source, grainAmplitude);
  return (index, outputPath) =>
    createSharpImage(source.data, {raw: source.info})
      .extract({
        left: index % MAX_OFFSET,
        top: Math.floor(index / MAX_OFFSET),
        ...size,
      })
      .jpeg({quality: STORED_PHOTO.quality})
      .toFile(outputPath);
}

function listRooms(pairCount) {
  const sampleRooms = getSampleRooms();
  const roomCount = Math.min(pairCount, MAX_COUNT_PER_JOB.rooms);
  return Array.from({length: roomCount}, (_, index) => ({
    ...sampleRooms[index % sampleRooms.length],
    pairLabels: Array(Math.ceil((pairCount - index) / roomCount)).fill(''),
  }));
}

/**
 * Seeds the sample library and a job of `photoCount` distinct stored photos.
 * Resolves to the result of `seedSampleLibrary` with that `job`.
 * @param {string[]} [options.sourcePaths] Images to cut the photos from; by default a sample scene.
 * @param {number} [options.grainAmplitude] From 0 to 255; more makes the photos harder to compress.
 */
export async function seedPhotoJob(
  services,
  {photoCount, sourcePaths, grainAmplitude = 0, maxEdge = STORED_PHOTO.maxEdge},
) {
  const library = await seedSampleLibrary(services);
  const sources = await Promise.all(
    (sourcePaths ?? [await getSamplePhotoPath(ROOM_SCENES.Kitchen)]).map(
      sourcePath => createPhotoSource(sourcePath, {maxEdge, grainAmplitude}),
    ),
  );
  let job = buildSampleJob(library.properties.millCourt, {
    daysAgo: 0,
    rooms: listRooms(photoCount / 2),
  });
  const targets = getOrderedPairs(job).flatMap(pair =>
    PHOTO_SLOTS.map(slot => ({pairId: pair.id, slot})),
  );
  for (const [index, target] of targets.entries()) {
    const photoPath = path.join(services.fileSystem.cacheDirectory, createId());
    await sources[index % sources.length](index, photoPath);
    const uri = await library.files.addFile(photoPath, 'jpg');
    job = setPhoto(job, {
      target,
      uri,
      capturedAt: job.createdAt,
      captureSource: 'camera',
    });
  }
  await library.saveRecords({jobs: {[job.id]: job}});
  return {...library, job};
}
