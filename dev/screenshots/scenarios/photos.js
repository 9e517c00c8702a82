import fs from 'node:fs';
import {pressButton} from '../../automation/controls';
import {
  addLabel,
  drawOnPhoto,
  openAnnotate,
  takePhotos,
} from '../../automation/photoSteps';
import {buildJob} from '../../../src/domain/jobs';
import {getSampleRooms} from '../../sampleData/sampleRecords';
import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';

const SLOW_RESIZE_MS = 3000;
const SLOW_READ_MS = 20000;
const HALLWAY_INDEX = 5;
const CLEAN_LIVING_ROOM_SCENE_INDEX = 9;

/** The sample library with `emptyJob`, which has no photos. */
const seedWithEmptyJob = configureServices => async services => {
  const library = await seedSampleLibrary(services);
  const {clientId, propertyId} = library.jobs.draft;
  const emptyJob = buildJob({clientId, propertyId, rooms: getSampleRooms()});
  await library.saveRecords({jobs: {[emptyJob.id]: emptyJob}});
  configureServices?.(services);
  return {...library, emptyJob};
};

const openBeforeCamera = ({navigate, seeded}) =>
  navigate('Camera', {jobId: seeded.emptyJob.id, slot: 'before'});

function getPhotoParams({seeded}, pairIndex = HALLWAY_INDEX) {
  const {id, photoPairs} = seeded.jobs.draft;
  return {
    jobId: id,
    target: {pairId: photoPairs[pairIndex].id, slot: 'before'},
  };
}

async function drawSampleMarks(app) {
  const {page} = app;
  await drawOnPhoto(page, [0.68, 0.62], [0.5, 0.74]);
  await page.getByRole('radio', {name: 'Circle'}).click();
  await drawOnPhoto(page, [0.18, 0.74], [0.52, 0.9]);
  await addLabel(page, [0.7, 0.56], 'Scratch on arrival');
  await page.getByRole('radio', {name: 'Yellow'}).click();
  await page.getByRole('radio', {name: 'Line'}).click();
  await drawOnPhoto(page, [0.1, 0.3], [0.2, 0.24], [0.3, 0.32], [0.4, 0.25]);
}

async function viewAnnotatedPhoto(app) {
  await app.navigate('PhotoViewer', getPhotoParams(app));
  await pressButton(app.page, 'Annotate');
  await drawSampleMarks(app);
  await pressButton(app.page, 'Save');
  await app.page.getByRole('radio', {name: 'Original'}).waitFor();
}

const cameraScenarios = [
  {name: 'camera-before', run: openBeforeCamera},
  {
    name: 'camera-retake',
    async run(app) {
      await openBeforeCamera(app);
      await takePhotos(app.page, 2);
      await pressButton(app.page, 'Retake');
      await app.page.getByRole('switch', {name: 'Torch'}).click();
    },
  },
  {
    name: 'camera-add-pair',
    async run(app) {
      await openBeforeCamera(app);
      await takePhotos(app.page, 1);
      await pressButton(app.page, 'Add pair');
    },
  },
  {
    name: 'camera-after-overlay',
    async run({navigate, page, seeded, services}) {
      services.camera.setSceneIndex(CLEAN_LIVING_ROOM_SCENE_INDEX);
      await navigate('Camera', {jobId: seeded.jobs.draft.id, slot: 'after'});
      await takePhotos(page, 2);
    },
  },
  {
    name: 'camera-one-photo',
    run: app => app.navigate('Camera', getPhotoParams(app, 0)),
  },
  {
    name: 'camera-save-failed',
    async run(app) {
      await openBeforeCamera(app);
      app.services.faults.setDiskFull(true);
      await takePhotos(app.page, 1);
      await app.page.getByText('wasn’t saved').waitFor();
    },
  },
  {
    name: 'camera-denied',
    configure: services => services.permissions.setCameraStatus('blocked'),
    run: openBeforeCamera,
  },
  {
    name: 'camera-unavailable',
    configure: services => services.camera.setAvailable(false),
    run: openBeforeCamera,
  },
  {
    name: 'camera-library-denied',
    configure: services => services.photoPicker.setAccessDenied(true),
    async run(app) {
      await openBeforeCamera(app);
      await pressButton(app.page, 'Library');
    },
  },
].map(({configure, ...scenario}) => ({
  seed: seedWithEmptyJob(configure),
  ...scenario,
}));

const openSlowPhoto = routeName => app => {
  app.services.faults.setDelay('imageProcessor.getImageSize', SLOW_READ_MS);
  return app.navigate(routeName, getPhotoParams(app));
};

const photoScenarios = [
  {name: 'annotate-loading', run: openSlowPhoto('Annotate')},
  {name: 'photo-viewer-loading', run: openSlowPhoto('PhotoViewer')},
  {
    name: 'annotate-empty',
    run: app => openAnnotate(app, getPhotoParams(app, 0)),
  },
  {
    name: 'annotate-marks',
    async run(app) {
      await openAnnotate(app, getPhotoParams(app));
      await drawSampleMarks(app);
    },
  },
  {
    name: 'annotate-long-label',
    async run(app) {
      await openAnnotate(app, getPhotoParams(app));
      await app.page.getByRole('radio', {name: 'White'}).click();
      await addLabel(
        app.page,
        [0.98, 0.02],
        'WATER MARK on the wall, with mould behind the cupboard door, there on arrival',
      );
    },
  },
  {
    name: 'photo-viewer',
    run: app => app.navigate('PhotoViewer', getPhotoParams(app, 0)),
  },
  {
    name: 'photo-import-progress',
    async run(app) {
      const {files, jobs} = app.seeded;
      const {id: jobId, rooms, photoPairs} = jobs.draft;
      const paths = photoPairs.map(pair => files.getPath(pair.beforeUri));
      app.services.photoPicker.setNextResult({paths});
      app.services.faults.setDelay(
        'imageProcessor.resizeImage',
        SLOW_RESIZE_MS,
      );
      await app.navigate('RoomDetail', {jobId, roomId: rooms[0].id});
      await pressButton(app.page, 'More actions');
      await pressButton(app.page, 'Add Before photos from library');
      await app.page.getByText('Photo 2 of 6').waitFor();
    },
  },
  {name: 'photo-viewer-annotated', run: viewAnnotatedPhoto},
  {
    name: 'photo-viewer-replace-annotated',
    async run(app) {
      await viewAnnotatedPhoto(app);
      await pressButton(app.page, 'Replace');
    },
  },
  {
    name: 'photo-viewer-remove',
    async run(app) {
      await app.navigate('PhotoViewer', getPhotoParams(app));
      await pressButton(app.page, 'Remove');
    },
  },
  {
    name: 'photo-viewer-damaged',
    async run(app) {
      const {files, jobs} = app.seeded;
      const {beforeUri} = jobs.draft.photoPairs[HALLWAY_INDEX];
      fs.writeFileSync(files.getPath(beforeUri), 'not an image');
      await app.navigate('PhotoViewer', getPhotoParams(app));
    },
  },
].map(scenario => ({seed: seedSampleLibrary, ...scenario}));

export const scenarios = [...cameraScenarios, ...photoScenarios];
