import sharp from 'sharp';

import {
  addLabel,
  drawOnPhoto,
  getCanvas,
  openAnnotate,
} from '../../dev/automation/photoSteps';
import {DEVICES} from '../../dev/devices';
import {waitUntil} from './support/launchApp';
import {isMarkColor, launchPhotoApp} from './support/photoApp';

const PHOTO_SIZE = {width: 1200, height: 900};
const TAIL = [0.2, 0.3];
const TIP = [0.8, 0.7];

async function launchEditor(options) {
  const app = await launchPhotoApp({beforePhotoSize: PHOTO_SIZE, ...options});
  const openEditor = () =>
    openAnnotate(app, {jobId: app.jobId, target: app.target});
  async function saveShapes() {
    await app.pressButton('Save');
    await getCanvas(app.page).waitFor({state: 'detached'});
  }
  async function readShapes() {
    const [annotation] = Object.values((await app.readState()).annotations);
    return annotation?.shapes ?? [];
  }
  await openEditor();
  return {...app, openEditor, saveShapes, readShapes};
}

async function readAnnotatedCopy(app) {
  const {annotatedUri} = await app.readPhoto();
  const {data, info} = await sharp(app.files.getPath(annotatedUri))
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  const getPixel = (x, y) =>
    data.subarray(
      (Math.round(y * height) * width + Math.round(x * width)) * channels,
    );
  return {size: {width, height}, getPixel};
}

test.each([
  ['small-phone', {width: 1536, height: 2048}],
  ['tablet-landscape', {width: 2048, height: 700}],
])(
  'on %s a circle lands on the same pixels of a copy of the photo’s size',
  async (deviceName, beforePhotoSize) => {
    const {viewport} = DEVICES[deviceName];
    const app = await launchEditor({
      viewport,
      beforePhotoSize,
      deviceScaleFactor: 3,
    });

    await app.page.getByRole('radio', {name: 'Circle'}).click();
    await app.page.getByRole('radio', {name: 'Yellow'}).click();
    await drawOnPhoto(app.page, TAIL, TIP);
    await app.saveShapes();

    const {size, getPixel} = await readAnnotatedCopy(app);
    const isMarked = point => isMarkColor(getPixel(...point), 'yellow');
    expect(size).toEqual(beforePhotoSize);
    const [left, bottom, center] = [
      [0.2, 0.5],
      [0.5, 0.7],
      [0.5, 0.5],
    ];
    expect([left, bottom, center].map(isMarked)).toEqual([true, true, false]);
  },
);

test('saved shapes can be undone when the photo is edited again', async () => {
  const app = await launchEditor();
  await drawOnPhoto(app.page, TAIL, TIP);
  await addLabel(app.page, [0.5, 0.2], 'Scratch');
  await app.saveShapes();

  await app.openEditor();
  await app.pressButton('Undo');
  await app.saveShapes();

  expect((await app.readShapes()).map(shape => shape.type)).toEqual(['arrow']);
});

test('Undo brings back what Clear removed', async () => {
  const app = await launchEditor();
  await drawOnPhoto(app.page, TAIL, TIP);
  await drawOnPhoto(app.page, TIP, TAIL);

  await app.pressButton('Clear');
  await app.pressButton('Undo');

  expect(await getCanvas(app.page).getAttribute('aria-label')).toBe(
    'Photo with 2 marks',
  );
});

test('saving after Clear removes the annotated copy', async () => {
  const app = await launchEditor();
  await drawOnPhoto(app.page, TAIL, TIP);
  await app.saveShapes();

  await app.openEditor();
  await app.pressButton('Clear');
  await app.saveShapes();

  expect((await app.readPhoto()).annotatedUri).toBeNull();
});

test('saving without a change is not an edit', async () => {
  const app = await launchEditor();
  await drawOnPhoto(app.page, TAIL, TIP);
  await app.saveShapes();
  const savedJob = await app.readJob();

  await app.openEditor();
  await app.saveShapes();

  expect(await app.readJob()).toEqual(savedJob);
});

test('a label can be dragged, and its text stays as typed', async () => {
  const app = await launchEditor();
  const text = '<b> & "stain"';
  await addLabel(app.page, [0.5, 0.2], text);

  await drawOnPhoto(app.page, [0.5, 0.2], [0.4, 0.8]);
  await app.saveShapes();

  const points = [[expect.closeTo(0.4, 1), expect.closeTo(0.8, 1)]];
  expect(await app.readShapes()).toEqual([
    {type: 'text', color: 'red', text, points},
  ]);
});

test('a full disk is reported and the marks can be saved afterwards', async () => {
  const app = await launchEditor();
  await drawOnPhoto(app.page, TAIL, TIP);
  app.services.faults.setDiskFull(true);

  await app.pressButton('Save');
  await app.page.getByText('Your phone is out of storage').waitFor();
  app.services.faults.setDiskFull(false);
  await app.saveShapes();

  expect(await app.readShapes()).toHaveLength(1);
});

test('closing with unsaved marks asks first', async () => {
  const app = await launchEditor();
  await drawOnPhoto(app.page, TAIL, TIP);

  await app.pressButton('Close');
  await app.pressButton('Discard changes');
  await waitUntil(async () => (await app.readRouteNames()).length === 1);

  expect(await app.readShapes()).toEqual([]);
});
