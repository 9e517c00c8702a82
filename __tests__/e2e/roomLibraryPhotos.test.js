import fs from 'node:fs';

import {launchPhotoApp} from './support/photoApp';

test('several library photos fill a room, and a corrupt one is reported', async () => {
  const app = await launchPhotoApp({roomNames: ['Kitchen']});
  const paths = await Promise.all(
    [11, 12, 13].map(width => app.createImageFile({width})),
  );
  fs.truncateSync(paths[1], 100);
  app.services.photoPicker.setNextResult({paths});
  await app.navigate('RoomDetail', {jobId: app.jobId, roomId: app.roomId});

  await app.pressButton('More actions');
  await app.pressButton('Add After photos from library');
  await app.page
    .getByText('1 photo couldn’t be opened and was left out.')
    .waitFor();

  const {photoPairs} = await app.readJob();
  const widths = photoPairs.map(pair => app.readImageWidth(pair.afterUri));
  expect(await Promise.all(widths)).toEqual([11, 13]);
});
