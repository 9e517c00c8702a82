import {resumePhotoResizing} from '../../src/actions/photoResizing';
import {deletePhoto} from '../../src/actions/photos';
import {
  ARROW,
  createImage,
  createPhotoLibrary,
  expectFilesToMatchRecords,
} from '../support/photoLibrary';

const OLD_PHOTO = {width: 50, shapeCount: 1, hasCopy: true};
const NEW_PHOTO = {width: 2048, shapeCount: 0, hasCopy: false};

const createNewImage = () => createImage({width: 2100, height: 10});

async function takeAndResizePhoto(library) {
  await library.takePhoto({content: createNewImage()});
  await library.finishResizing();
}

const OPERATIONS = [
  {name: 'capture', from: null, to: NEW_PHOTO, run: takeAndResizePhoto},
  {name: 'retake', from: OLD_PHOTO, to: NEW_PHOTO, run: takeAndResizePhoto},
  {
    name: 'replace from the library',
    from: OLD_PHOTO,
    to: NEW_PHOTO,
    run: library => library.pickPhoto({content: createNewImage()}),
  },
  {
    name: 'annotate',
    from: OLD_PHOTO,
    to: {...OLD_PHOTO, shapeCount: 2},
    run: library => library.annotatePhoto({shapes: [ARROW, ARROW]}),
  },
  {
    name: 'remove',
    from: OLD_PHOTO,
    to: null,
    run: ({store, jobId, getTarget}) =>
      store.dispatch(deletePhoto({jobId, target: getTarget()})),
  },
];

async function createLibrary(initialPhoto) {
  const library = await createPhotoLibrary();
  if (initialPhoto) {
    await library.pickPhoto({content: createImage(initialPhoto)});
    await library.annotatePhoto();
  }
  return library;
}

async function countStorageSteps({from, run}) {
  const library = await createLibrary(from);
  const {getOperationCount} = library.services.faults;
  const initialCount = getOperationCount();
  await run(library);
  return getOperationCount() - initialCount;
}

/** Restarts as the app does, and describes the photo that the slot then has. */
async function readPhotoAfterRestart(previousLibrary) {
  previousLibrary.services.dispose();
  const library = await previousLibrary.restart();
  await Promise.all([
    library.cleanUpStorage(),
    library.store.dispatch(resumePhotoResizing()),
  ]);
  await expectFilesToMatchRecords(library);
  const photo = library.getPhoto();
  const {annotations} = library.store.getState();
  return (
    photo && {
      width: (await library.readImage()).width,
      shapeCount: annotations[photo.uri]?.shapes.length ?? 0,
      hasCopy: photo.annotatedUri !== null,
    }
  );
}

/** Runs `operation` once for each storage step, with the fault injected before that step. */
async function interruptEveryStep(operation, faultName) {
  const stepCount = await countStorageSteps(operation);
  const outcomes = [];
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex += 1) {
    const library = await createLibrary(operation.from);
    library.services.faults[faultName](stepIndex);
    const [{reason}] = await Promise.allSettled([operation.run(library)]);
    const {writeFailure} = library.store.getState().storageStatus;
    outcomes.push({
      isDiskFullReported:
        reason?.code === 'ENOSPC' || writeFailure === 'diskFull',
      photo: await readPhotoAfterRestart(library),
    });
  }
  return outcomes;
}

function listDistinctPhotos(outcomes) {
  const photos = outcomes.map(({photo}) => JSON.stringify(photo));
  return [...new Set(photos)].map(photo => JSON.parse(photo));
}

describe.each(OPERATIONS)('$name', operation => {
  const {from, to} = operation;

  test('terminated at any step restarts with the old or the new photo', async () => {
    const outcomes = await interruptEveryStep(operation, 'terminateAfter');

    expect(listDistinctPhotos(outcomes)).toEqual([from, to]);
  });

  test('on a disk that fills at any step succeeds, or says so and keeps the old photo', async () => {
    const outcomes = await interruptEveryStep(operation, 'fillDiskAfter');

    const unreported = outcomes.filter(outcome => !outcome.isDiskFullReported);
    expect(listDistinctPhotos(outcomes)).toEqual([from, to]);
    expect(listDistinctPhotos(unreported)).toEqual([to]);
  });
});
