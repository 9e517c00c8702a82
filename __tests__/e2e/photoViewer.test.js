import fs from 'node:fs';

import {drawOnPhoto} from '../../dev/automation/photoSteps';
import {waitUntil} from './support/launchApp';
import {launchPhotoApp} from './support/photoApp';

async function launchViewer() {
  const app = await launchPhotoApp({
    beforePhotoSize: {width: 800, height: 600},
  });
  await app.navigate('PhotoViewer', {jobId: app.jobId, target: app.target});
  const photo = app.page.getByRole('img', {name: 'Kitchen, Before photo'});
  return {...app, photo};
}

test('a double tap zooms in', async () => {
  const {page, photo} = await launchViewer();

  await photo.dblclick();

  const readScale = async () =>
    (await photo.boundingBox()).width / page.viewportSize().width;
  await waitUntil(async () => (await readScale()) > 2.49);
  expect(await readScale()).toBeCloseTo(2.5, 1);
});

test('Remove asks, deletes the file and goes back', async () => {
  const app = await launchViewer();

  await app.pressButton('Remove');
  await app.pressButton('Remove photo');
  await app.photo.waitFor({state: 'detached'});

  expect(await app.readPhoto()).toBeNull();
  expect(await app.files.listFiles()).toEqual([]);
});

test('cancelling the picker keeps an annotated photo that was to be replaced', async () => {
  const app = await launchViewer();
  await app.pressButton('Annotate');
  await drawOnPhoto(app.page, [0.2, 0.2], [0.8, 0.8]);
  await app.pressButton('Save');
  await app.pressButton('Replace');
  const previousState = await app.readState();
  const {photoPicker} = app.services;
  photoPicker.setNextResult({status: 'cancelled'});

  await app.pressButton('Replace photo');
  await app.pressButton('Library');
  await waitUntil(photoPicker.needsUserInput);

  expect(await app.readState()).toEqual(previousState);
});

test('a corrupt replacement is refused and the photo stays', async () => {
  const app = await launchViewer();
  const previousPhoto = await app.readPhoto();
  const corruptPath = await app.createImageFile();
  fs.truncateSync(corruptPath, 100);
  app.services.photoPicker.setNextResult({paths: [corruptPath]});

  await app.pressButton('Replace');
  await app.pressButton('Library');
  await app.page.getByText('That photo couldn’t be opened').waitFor();

  expect(await app.readPhoto()).toEqual(previousPhoto);
});
