import {pressButton} from '../../dev/automation/controls';
import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {listOriginalPhotoUris} from '../../src/domain/photos';
import {getJobCard, readCameraJob} from './support/homeScreens';
import {launchApp} from './support/launchApp';

const MAX_TAP_COUNT = 17;
const ROOM_COUNT = 6;

/** Counts the taps that reach the page, so that no helper can hide one. */
function startCountingTaps(page) {
  return page.evaluate(() => {
    window.tapCount = 0;
    const countTap = () => (window.tapCount += 1);
    window.addEventListener('pointerdown', countTap, {capture: true});
  });
}

async function photographRooms(page, slotName) {
  for (let number = 1; number <= ROOM_COUNT; number += 1) {
    await page
      .getByText(`${slotName} photo ${number} of ${ROOM_COUNT}`)
      .waitFor();
    await pressButton(page, 'Take photo');
  }
}

test('a six-room repeat visit reaches the mail composer in at most 17 taps', async () => {
  const app = await launchApp({seed: seedSampleLibrary});
  const {page, readState} = app;
  await startCountingTaps(page);

  await pressButton(getJobCard(page, 'Elm House'), 'Repeat');
  const {id: jobId} = await readCameraJob(app);
  await photographRooms(page, 'Before');
  await pressButton(page, /^After photos$/);
  await photographRooms(page, 'After');
  await pressButton(page, 'Tick all');
  await pressButton(page, 'Preview report');
  await pressButton(page, 'Send to client');

  const composerText = await page
    .getByRole('dialog', {name: 'New mail'})
    .innerText();
  const job = (await readState()).jobs[jobId];
  expect(composerText).toContain('elm.house@example.com');
  expect(listOriginalPhotoUris(job)).toHaveLength(12);
  expect(job.checklistItems.map(item => item.done)).toEqual(
    app.seeded.jobs.sent.checklistItems.map(() => true),
  );
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(
    MAX_TAP_COUNT,
  );
});
