import {createImage, pauseResizing} from '../support/photoLibrary';
import {createReportLibrary} from '../support/reportLibrary';

async function sendDuringResize() {
  const library = await createReportLibrary();
  const resizePause = pauseResizing(library.services);
  await library.takePhoto({content: createImage({width: 4096, height: 64})});
  await resizePause.started;
  const sending = library.send();
  resizePause.release();
  await sending;
  await library.finishResizing();
  return library;
}

test('a job sent during a resize ends up sent, with the resized photo', async () => {
  const library = await sendDuringResize();

  expect(library.getJob().status).toBe('sent');
  expect((await library.readImage()).width).toBe(2048);
});

test('sending it again uses no further free report', async () => {
  const library = await sendDuringResize();

  await library.send();

  expect(library.getFreeSendsUsed()).toBe(1);
});

test('a shot resized only after the send uses no further free report', async () => {
  const library = await createReportLibrary();
  library.services.faults.failOnce('imageProcessor.resizeImage');
  await library.takePhoto({content: createImage({width: 4096, height: 64})});
  await library.send();

  await library.finishResizing();
  await library.send();

  expect((await library.readImage()).width).toBe(2048);
  expect(library.getFreeSendsUsed()).toBe(1);
});
