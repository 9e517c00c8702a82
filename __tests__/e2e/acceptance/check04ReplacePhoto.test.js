import fs from 'node:fs';

import {waitUntil} from '../support/launchApp';
import {launchPhotoApp} from '../support/photoApp';

test('Replace from the library shows the new image and removes the old file', async () => {
  const app = await launchPhotoApp({
    beforePhotoSize: {width: 400, height: 300},
  });
  const {page, files, jobId, roomId} = app;
  const oldPath = files.getPath((await app.readPhoto()).uri);
  const paths = [await app.createImageFile({width: 555, height: 300})];
  app.services.photoPicker.setNextResult({paths});
  await app.navigate('RoomDetail', {jobId, roomId});

  await app.pressButton('Replace Before photo');
  await app.pressButton('Library');
  await waitUntil(() => !fs.existsSync(oldPath));

  const {uri} = await app.readPhoto();
  const slot = page.getByRole('button', {
    name: 'Before, view photo',
    exact: true,
  });
  await slot.locator(`img[src$="${uri}"]`).waitFor({state: 'attached'});
  expect(await app.readImageWidth(uri)).toBe(555);
  expect(await files.listFiles()).toEqual([expect.objectContaining({uri})]);
});
