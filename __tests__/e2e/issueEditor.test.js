import fs from 'node:fs';

import {getSamplePhotoPath} from '../../dev/sampleData/sampleImages';
import {listUnresizedUris} from '../../src/domain/unresizedPhotos';
import {pauseResizing} from '../support/photoLibrary';
import {openJobScreen, openRoom, seedSampleJob} from './support/jobScreens';
import {waitUntil} from './support/launchApp';

const openNewIssue = options => openJobScreen('IssueEditor', options);
const openDamageIssue = options =>
  openJobScreen('IssueEditor', {
    getParams: job => ({issueId: job.issues[0].id}),
    ...options,
  });

async function addLibraryPhoto({services, press, getButton}) {
  const paths = [await getSamplePhotoPath({sceneName: 'hallway'})];
  services.photoPicker.setNextResult({status: 'picked', paths});
  await press('Library');
  await getButton('View photo').waitFor();
}

/** Resolves once the editor's closing animation has ended. */
const waitForClose = page =>
  page.getByText('Save issue').waitFor({state: 'detached'});

test('an issue added from a room belongs to that room', async () => {
  const {page, job, press, getField, getButton, readJob} = await openRoom(2);

  await press('Add issue');
  await page.getByRole('radio', {name: 'Excluded work'}).click();
  await getField('Description').fill('Wardrobe was locked.');
  await page.getByRole('checkbox', {name: 'Already there on arrival'}).click();
  await press('Save issue');
  await getButton(/Wardrobe was locked/).waitFor();

  expect((await readJob()).issues.at(-1)).toMatchObject({
    type: 'excluded',
    description: 'Wardrobe was locked.',
    isPreExisting: true,
    roomId: job.rooms[2].id,
  });
});

test('an issue needs a description or a photo', async () => {
  const {page, job, press, readJob} = await openNewIssue();

  await press('Save issue');

  expect(await page.getByRole('alert').innerText()).toBe(
    'Describe the issue or add a photo.',
  );
  expect(await readJob()).toEqual(job);
});

test('a photo of the job is enough, and sets the room', async () => {
  const {job, press, readJob} = await openNewIssue();

  await press('From this job', 'After photo of Bathroom', 'Save issue');

  expect((await readJob()).issues.at(-1)).toMatchObject({
    description: '',
    roomId: job.rooms[1].id,
    photoPairId: job.photoPairs[1].id,
    photoSlot: 'after',
  });
});

test('text typed before and after the camera is saved with the photo', async () => {
  const {page, job, press, getField, getButton, readJob} = await openNewIssue();

  await getField('Description').fill('Wine stain');
  await press('Camera', 'Take photo');
  await getButton('View photo').waitFor();
  await getField('Description').press('End');
  await getField('Description').pressSequentially(' on rug');
  await press('Save issue');
  await waitForClose(page);

  expect((await readJob()).issues.slice(job.issues.length)).toEqual([
    expect.objectContaining({
      description: 'Wine stain on rug',
      photoUri: expect.any(String),
    }),
  ]);
});

test('a discarded new issue leaves no record or file, and the job stays sent', async () => {
  const app = await openNewIssue({seed: seedSampleJob('sent')});
  const {page, job, seeded, press, readJob} = app;
  await addLibraryPhoto(app);
  const photoPath = seeded.files.getPath((await readJob()).issues[2].photoUri);

  await press('Close', 'Discard changes');
  await waitForClose(page);
  await waitUntil(async () => (await readJob()).status === 'sent');

  expect(await readJob()).toEqual(job);
  expect(fs.existsSync(photoPath)).toBe(false);
});

test('a cancelled photo choice leaves no blank issue', async () => {
  const {page, job, services, press, readJob} = await openNewIssue();
  services.photoPicker.setNextResult({status: 'cancelled'});

  await press('Library', 'Close');
  await waitForClose(page);

  expect((await readJob()).issues).toEqual(job.issues);
});

test('a new issue is not stored while the camera waits for its photo', async () => {
  const {job, press, getButton, readJob} = await openNewIssue();

  await press('Camera');
  await getButton('Take photo').waitFor();

  expect(await readJob()).toEqual(job);
});

test('a photo removed while it is being resized stays removed', async () => {
  const {page, services, press, getField, readJob} = await openNewIssue();
  const resizePause = pauseResizing(services);
  await getField('Description').fill('Wine stain');

  await press('Camera', 'Take photo', 'Remove photo');
  resizePause.release();
  await waitUntil(async () => listUnresizedUris(await readJob()).length === 0);
  await page.getByRole('button', {name: 'From this job'}).waitFor();
  await press('Save issue');
  await waitForClose(page);

  expect((await readJob()).issues.at(-1).photoUri).toBeNull();
});

test('discarding keeps an existing issue and its photo', async () => {
  const {page, job, press, readJob} = await openDamageIssue();

  await press('Remove photo', 'Close', 'Discard changes');
  await waitForClose(page);

  expect(await readJob()).toEqual(job);
});

test('moves an issue to the whole property', async () => {
  const {page, press, readJob} = await openDamageIssue();

  await press('Room: Kitchen');
  await page.getByRole('radio', {name: 'Whole property'}).click();
  await press('Save issue');

  expect((await readJob()).issues[0].roomId).toBeNull();
});

test('deletes an issue', async () => {
  const {job, press, readJob} = await openDamageIssue();

  await press('Delete issue', 'Delete issue');

  expect((await readJob()).issues).toEqual(job.issues.slice(1));
});
