import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import {saveAnnotation} from '../../src/actions/annotations';
import {saveLibraryPhoto} from '../../src/actions/libraryPhotos';
import {resizeJobPhotos} from '../../src/actions/photoResizing';
import {saveCameraPhoto} from '../../src/actions/photos';
import {listFileUris} from '../../src/domain/fileUris';
import {getPhoto} from '../../src/domain/photos';
import {createId} from '../../src/utils/createId';
import {createLibraryWithJob} from './createTestLibrary';

export const ARROW = {
  type: 'arrow',
  color: 'red',
  points: [
    [0.2, 0.2],
    [0.8, 0.8],
  ],
};

/** Tests tell their photos apart by `width`; the height is constant. */
export function createImage({width = 40, height = 30} = {}) {
  const create = {width, height, channels: 3, background: '#808080'};
  return sharp({create}).jpeg();
}

/** Adds the steps and queries of photo tests to an open library. */
export function addPhotoSteps(library, jobId) {
  const {store, services, files} = library;
  const getJob = () => store.getState().jobs[jobId];
  const getTarget = (pairIndex = 0, slot = 'before') => ({
    pairId: getJob().photoPairs[pairIndex].id,
    slot,
  });

  /** Writes a sharp image or any bytes to the cache, as a camera or picker does. */
  async function writeCacheFile(content = createImage()) {
    const filePath = path.join(services.fileSystem.cacheDirectory, createId());
    fs.writeFileSync(filePath, (await content.toBuffer?.()) ?? content);
    return filePath;
  }

  const createStep =
    createAction =>
    async ({content, target = getTarget(), ...options} = {}) => {
      const filePath = await writeCacheFile(content);
      return store.dispatch(
        createAction(filePath, {jobId, target, ...options}),
      );
    };

  return {
    ...library,
    jobId,
    getJob,
    getTarget,
    writeCacheFile,
    getPhoto: (target = getTarget()) => getPhoto(getJob(), target),
    readImage: (target = getTarget()) =>
      sharp(files.getPath(getPhoto(getJob(), target).uri)).metadata(),
    takePhoto: createStep((filePath, options) =>
      saveCameraPhoto({path: filePath, ...options}),
    ),
    pickPhoto: createStep((filePath, options) =>
      saveLibraryPhoto({path: filePath, ...options}),
    ),
    annotatePhoto: createStep((flattenedPath, options) =>
      saveAnnotation({flattenedPath, shapes: [ARROW], ...options}),
    ),
    finishResizing: () => store.dispatch(resizeJobPhotos(jobId)),
    restart: async () => addPhotoSteps(await library.restart(), jobId),
  };
}

export async function createPhotoLibrary(options) {
  const library = await createLibraryWithJob(options);
  return addPhotoSteps(library, library.jobId);
}

export async function createLibraryWithPhoto() {
  const library = await createPhotoLibrary();
  await library.pickPhoto();
  return library;
}

export async function createLibraryWithAnnotatedPhoto() {
  const library = await createLibraryWithPhoto();
  await library.annotatePhoto();
  return library;
}

/**
 * Makes each resize finish its work and then wait. Resolves `started` when the
 * first one is waiting; `release()` lets all of them return.
 */
export function pauseResizing({imageProcessor}) {
  const {resizeImage} = imageProcessor;
  const resizePause = {};
  const released = new Promise(resolve => (resizePause.release = resolve));
  resizePause.started = new Promise(resolve => {
    imageProcessor.resizeImage = async options => {
      const result = await resizeImage(options);
      resolve();
      await released;
      return result;
    };
  });
  return resizePause;
}

/** Expects a file for every stored URI, and no other file. */
export async function expectFilesToMatchRecords({store, files}) {
  const storedUris = (await files.listFiles()).map(file => file.uri);
  expect(storedUris.sort()).toEqual(listFileUris(store.getState()).sort());
}
