import fs from 'node:fs';

import {drawOnPhoto, getCanvas} from '../../../dev/automation/photoSteps';
import {waitUntil} from '../support/launchApp';
import {isMarkColor, launchPhotoApp} from '../support/photoApp';
import {readPdf, renderPdfPage} from '../support/readPdf';

const PDF_RENDER_SCALE = 4;

/** Draws a red arrow whose shaft passes through (0.3, 0.35) of the photo. */
async function launchWithArrow() {
  const app = await launchPhotoApp({
    roomNames: ['Kitchen'],
    beforePhotoSize: {width: 1600, height: 1200},
  });
  const originalPath = app.files.getPath((await app.readPhoto()).uri);
  const originalBytes = fs.readFileSync(originalPath);
  await app.navigate('RoomDetail', {jobId: app.jobId, roomId: app.roomId});
  await app.pressButton('Annotate Before photo');
  await drawOnPhoto(app.page, [0.1, 0.2], [0.7, 0.65]);
  await app.pressButton('Save');
  await getCanvas(app.page).waitFor({state: 'detached'});
  return {...app, originalBytes};
}

test('the sent PDF shows the arrow where it was drawn', async () => {
  const app = await launchWithArrow();
  app.services.shareService.setNextOutcome('completed');

  await app.navigate('ReportPreview', {jobId: app.jobId});
  await app.pressButton('Send to client');

  const {pdfUri} = await waitUntil(
    async () => Object.values((await app.readState()).reports)[0],
  );
  const pdfPath = app.files.getPath(pdfUri);
  const {pages} = await readPdf(pdfPath);
  const pageIndex = pages.findLastIndex(page => page.images.length > 0);
  const [{x, y, width, height}] = pages[pageIndex].images;
  const {getPixel} = await renderPdfPage(pdfPath, {
    pageIndex,
    scale: PDF_RENDER_SCALE,
  });
  const isRedAt = (fractionX, fractionY) =>
    isMarkColor(getPixel(x + fractionX * width, y + fractionY * height), 'red');
  expect(isRedAt(0.3, 0.35)).toBe(true);
  expect(isRedAt(0.3, 0.65)).toBe(false);
});

test('the original can still be reopened', async () => {
  const app = await launchWithArrow();
  const {uri} = await app.readPhoto();

  await app.pressButton('Before, view photo');
  await app.page.getByRole('radio', {name: 'Original'}).click();

  await app.page
    .getByRole('img', {name: 'Kitchen, Before photo'})
    .locator(`img[src$="${uri}"]`)
    .waitFor({state: 'attached'});
  expect(fs.readFileSync(app.files.getPath(uri))).toEqual(app.originalBytes);
});
