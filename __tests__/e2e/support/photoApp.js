import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import {pressButton} from '../../../dev/automation/controls';
import {
  buildClient,
  buildProperty,
  buildSampleJob,
} from '../../../dev/sampleData/sampleRecords';
import {seedEmptyLibrary} from '../../../dev/sampleData/seedEmptyLibrary';
import {getPhoto, setPhoto} from '../../../src/domain/photos';
import {markColors} from '../../../src/theme';
import {createId} from '../../../src/utils/createId';
import {createImage} from '../../support/photoLibrary';
import {launchApp} from './launchApp';

/** The fake camera's nth shot is this many pixels wide, plus n. */
const BASE_SHOT_WIDTH = 100;
/** Allows for two rounds of JPEG compression. */
const COLOR_TOLERANCE = 40;

async function writeImage({fileSystem}, size) {
  const filePath = path.join(fileSystem.cacheDirectory, `${createId()}.jpg`);
  fs.writeFileSync(filePath, await createImage(size).toBuffer());
  return filePath;
}

function numberCameraShots(services) {
  const {capturePhoto} = services.camera;
  let shotCount = 0;
  services.camera.capturePhoto = async options => {
    await capturePhoto(options);
    shotCount += 1;
    return writeImage(services, {width: BASE_SHOT_WIDTH + shotCount});
  };
}

async function seedJob(services, {roomNames, beforePhotoSize}) {
  const library = await seedEmptyLibrary(services);
  const client = buildClient({name: 'Elm House', email: 'elm@example.com'});
  const property = buildProperty(client, {label: 'Main house'});
  const rooms = roomNames.map(name => ({name}));
  let job = buildSampleJob(property, {daysAgo: 0, rooms});
  const target = {pairId: job.photoPairs[0].id, slot: 'before'};
  if (beforePhotoSize) {
    const filePath = await writeImage(services, beforePhotoSize);
    const uri = await library.importFile(filePath);
    job = setPhoto(job, {target, uri, captureSource: 'library'});
  }
  await library.saveRecords({
    clients: {[client.id]: client},
    properties: {[property.id]: property},
    jobs: {[job.id]: job},
  });
  numberCameraShots(services);
  return {files: library.files, job, target};
}

/**
 * Launches the app with one job, whose first Before slot is `target`.
 * @param {{width, height}} [options.beforePhotoSize] Fills that slot with a grey photo.
 */
export async function launchPhotoApp({
  roomNames = ['Kitchen', 'Bathroom', 'Hallway'],
  beforePhotoSize,
  ...options
} = {}) {
  const app = await launchApp({
    seed: services => seedJob(services, {roomNames, beforePhotoSize}),
    ...options,
  });
  const {page, seeded, readState} = app;
  const {files, job, target} = seeded;
  const readJob = async () => (await readState()).jobs[job.id];
  const readImageWidth = async uri =>
    (await sharp(files.getPath(uri)).metadata()).width;

  return {
    ...app,
    files,
    target,
    jobId: job.id,
    roomId: job.rooms[0].id,
    readJob,
    readImageWidth,
    readPhoto: async () => getPhoto(await readJob(), target),
    createImageFile: size => writeImage(app.services, size),
    pressButton: name => pressButton(page, name),
    readRouteNames: () =>
      page.evaluate(() =>
        window.preview.navigationRef
          .getRootState()
          .routes.map(({name}) => name),
      ),
  };
}

/** Returns which shot of the fake camera, counting from 1, an image of `width` is. */
export const getShotNumber = width => width - BASE_SHOT_WIDTH;

export function isMarkColor(pixel, colorName) {
  const expected = Buffer.from(markColors[colorName].mark.slice(1), 'hex');
  return [...expected].every(
    (value, index) => Math.abs(value - pixel[index]) <= COLOR_TOLERANCE,
  );
}

/** Sends the app to the background and back, calling `whileHidden` in between. */
export async function runInBackground(page, whileHidden) {
  const setVisibility = state =>
    page.evaluate(value => {
      const descriptor = {value, configurable: true};
      Object.defineProperty(document, 'visibilityState', descriptor);
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await setVisibility('hidden');
  await whileHidden();
  await setVisibility('visible');
}
