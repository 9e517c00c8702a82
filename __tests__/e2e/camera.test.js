import {takePhotos} from '../../dev/automation/photoSteps';
import {getOrderedPairs} from '../../src/domain/photoPairs';
import {countFilledSlots} from '../../src/domain/progress';
import {getRoom} from '../../src/domain/rooms';
import {listUnresizedUris} from '../../src/domain/unresizedPhotos';
import {pauseResizing} from '../support/photoLibrary';
import {waitUntil} from './support/launchApp';
import {
  getShotNumber,
  launchPhotoApp,
  runInBackground,
} from './support/photoApp';

async function openCamera(app, params = {slot: 'before'}) {
  await app.navigate('Camera', {jobId: app.jobId, ...params});
  return app;
}

const launchCamera = async options => openCamera(await launchPhotoApp(options));

async function waitForCameraToClose(app) {
  await waitUntil(async () => !(await app.readRouteNames()).includes('Camera'));
}

/** Waits for resizing, then resolves to the shot number in each Before slot, or null. */
async function readShotNumbers(app) {
  const job = await waitUntil(async () => {
    const storedJob = await app.readJob();
    return listUnresizedUris(storedJob).length === 0 && storedJob;
  });
  return Promise.all(
    getOrderedPairs(job).map(
      async ({beforeUri}) =>
        beforeUri && getShotNumber(await app.readImageWidth(beforeUri)),
    ),
  );
}

async function finishWithPhotos(app, photoCount) {
  await takePhotos(app.page, photoCount);
  await waitForCameraToClose(app);
  return readShotNumbers(app);
}

test('twelve rapid taps fill twelve slots in order while no resize has finished', async () => {
  const numbers = Array.from({length: 12}, (_, index) => index + 1);
  const app = await launchCamera({roomNames: numbers.map(n => `Room ${n}`)});
  const resizePause = pauseResizing(app.services);
  const shutter = app.page.getByRole('button', {name: 'Take photo'});
  await shutter.click({trial: true});

  // Within one task, so that no render separates the taps.
  await shutter.evaluate(
    (element, taps) => taps.forEach(() => element.click()),
    numbers,
  );
  await waitForCameraToClose(app);
  resizePause.release();

  expect(await readShotNumbers(app)).toEqual(numbers);
});

test('a shot that was never resized is resized at the next launch', async () => {
  const app = await launchCamera({roomNames: ['Kitchen']});
  app.services.faults.failOnce('imageProcessor.resizeImage');
  await takePhotos(app.page, 1);
  await waitForCameraToClose(app);
  expect(listUnresizedUris(await app.readJob())).toHaveLength(1);

  await app.restart();

  expect(await readShotNumbers(app)).toEqual([1]);
});

test('Retake replaces the last shot and then continues', async () => {
  const app = await launchCamera();
  await takePhotos(app.page, 1);

  await app.pressButton('Retake');

  expect(await finishWithPhotos(app, 3)).toEqual([2, 3, 4]);
});

test('Skip leaves a slot empty', async () => {
  const app = await launchCamera();

  await app.pressButton('Skip');

  expect(await finishWithPhotos(app, 2)).toEqual([null, 1, 2]);
});

test.each([
  ['Another in Kitchen', ['Kitchen', 'Kitchen', 'Bathroom']],
  ['Add pair', ['Kitchen', 'Bathroom', 'Bathroom']],
])(
  'after the Kitchen shot, "%s" gives shots of %j',
  async (buttonName, expectedRoomNames) => {
    const app = await launchCamera({roomNames: ['Kitchen', 'Bathroom']});
    await takePhotos(app.page, 1);

    await app.pressButton(buttonName);

    expect(await finishWithPhotos(app, 2)).toEqual([1, 2, 3]);
    const job = await app.readJob();
    expect(
      getOrderedPairs(job).map(pair => getRoom(job, pair.roomId).name),
    ).toEqual(expectedRoomNames);
  },
);

test('a failed save is reported and the camera stays on that slot', async () => {
  const app = await launchCamera({roomNames: ['Kitchen']});
  app.services.faults.setDiskFull(true);

  await takePhotos(app.page, 1);
  await app.page
    .getByText(
      'The photo for Kitchen wasn’t saved. Your phone is out of storage',
    )
    .waitFor();
  app.services.faults.setDiskFull(false);

  expect(await finishWithPhotos(app, 1)).toEqual([1]);
});

test('Library opens again while its previous photo is being resized', async () => {
  const app = await launchCamera();
  const resizePause = pauseResizing(app.services);
  async function pickPhoto() {
    const paths = [await app.createImageFile()];
    app.services.photoPicker.setNextResult({paths});
    await app.pressButton('Library');
  }
  await pickPhoto();
  await resizePause.started;

  await pickPhoto();

  await app.page.getByText('Before photo 3 of 3').waitFor();
  resizePause.release();
  await app.pressButton('Skip');
  await waitForCameraToClose(app);
  expect(countFilledSlots((await app.readJob()).photoPairs, 'before')).toBe(2);
});

test('Close waits for the shot that is still being captured', async () => {
  const app = await launchCamera();
  app.services.faults.setDelay('camera.capturePhoto', 500);
  await takePhotos(app.page, 1);

  await app.pressButton('Close');
  await waitForCameraToClose(app);

  expect(await readShotNumbers(app)).toEqual([1, null, null]);
});

test('the slider sets the opacity of the Before photo over an After', async () => {
  const app = await launchPhotoApp({beforePhotoSize: {width: 30, height: 40}});
  await openCamera(app, {slot: 'after'});

  await app.page.getByRole('slider').click({position: {x: 2, y: 24}});

  const overlay = app.page.getByTestId('before-photo-overlay');
  expect(await overlay.evaluate(({style}) => style.opacity)).toBe('0');
});

test('the camera stops while the app is in the background', async () => {
  const {page} = await launchCamera();
  const frame = page.getByTestId('camera-view').locator('img');
  await frame.waitFor();

  await runInBackground(page, () => frame.waitFor({state: 'detached'}));

  await frame.waitFor();
  expect(await frame.count()).toBe(1);
});

test('shots tapped just before the app leaves the foreground are stored', async () => {
  const app = await launchCamera({roomNames: ['Kitchen', 'Bathroom']});
  const {camera} = app.services;
  const {capturePhoto} = camera;
  let releaseCapture;
  const released = new Promise(resolve => (releaseCapture = resolve));
  camera.capturePhoto = options => released.then(() => capturePhoto(options));
  await takePhotos(app.page, 2);

  await runInBackground(app.page, () => {
    releaseCapture();
    return waitForCameraToClose(app);
  });

  expect(await readShotNumbers(app)).toEqual([1, 2]);
});

describe('the stack after the last photo', () => {
  test.each([
    ['Home', [], {}, ['Home', 'JobDetail']],
    ['Job detail', ['JobDetail'], {}, ['Home', 'JobDetail']],
    ['New job', ['NewJob'], {}, ['Home', 'JobDetail']],
    ['a caller', ['Settings'], {returnsToCaller: true}, ['Home', 'Settings']],
  ])('when opened from %s', async (_, routeNames, params, expectedNames) => {
    const app = await launchPhotoApp({roomNames: ['Kitchen']});
    for (const routeName of routeNames) {
      await app.navigate(routeName, {jobId: app.jobId});
    }
    await openCamera(app, {slot: 'before', ...params});

    await finishWithPhotos(app, 1);

    expect(await app.readRouteNames()).toEqual(expectedNames);
  });
});

test('opened for one slot, the camera takes that photo and returns', async () => {
  const app = await launchPhotoApp();
  await openCamera(app, {target: app.target});

  expect(await finishWithPhotos(app, 1)).toEqual([1, null, null]);
  expect(await app.readRouteNames()).toEqual(['Home']);
});

describe('permissions', () => {
  async function launchWithCameraStatus(...statusArguments) {
    const app = await launchPhotoApp({roomNames: ['Kitchen']});
    app.services.permissions.setCameraStatus(...statusArguments);
    return openCamera(app);
  }

  test('the camera opens once the first request is granted', async () => {
    const app = await launchWithCameraStatus('denied', {
      afterRequest: 'granted',
    });

    expect(await finishWithPhotos(app, 1)).toEqual([1]);
  });

  test.each(['denied', 'blocked', 'unavailable'])(
    'the library fills the slot when the camera is %s',
    async status => {
      const app = await launchWithCameraStatus(status);
      const paths = [await app.createImageFile()];
      app.services.photoPicker.setNextResult({paths});

      await app.pressButton('Choose from library');
      await waitForCameraToClose(app);

      expect((await app.readPhoto()).metadata.captureSource).toBe('library');
    },
  );

  test('the camera opens on return from the settings', async () => {
    const app = await launchWithCameraStatus('blocked');
    const {permissions} = app.services;

    await app.pressButton('Open settings');
    await waitUntil(() => permissions.getOpenSettingsCount() === 1);
    await runInBackground(app.page, () =>
      permissions.setCameraStatus('granted'),
    );

    expect(await finishWithPhotos(app, 1)).toEqual([1]);
  });

  test('a denied library offers the camera', async () => {
    const app = await launchPhotoApp({roomNames: ['Kitchen']});
    app.services.photoPicker.setAccessDenied(true);
    await app.navigate('RoomDetail', {jobId: app.jobId, roomId: app.roomId});

    await app.pressButton('Library for Before photo');
    await app.pressButton('Use the camera');

    expect(await finishWithPhotos(app, 1)).toEqual([1]);
  });
});
