import {DEVICES} from '../../dev/devices';
import {seedFullJob} from '../../dev/sampleData/seedFullJob';
import {openJobScreen, seedSampleJob} from './support/jobScreens';
import {waitUntil} from './support/launchApp';
import {launchPhotoApp} from './support/photoApp';

const openJob = options => openJobScreen('JobDetail', options);
const listRoomNames = job => job.rooms.map(room => room.name);

async function getCentre(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Presses the handle and moves the pointer to `y` without releasing it. */
async function dragHandle(page, handle, y) {
  await handle.hover();
  const {x} = await getCentre(handle);
  await page.mouse.down();
  await page.mouse.move(x, y, {steps: 20});
}

test('the main button opens the camera on the first empty After slot', async () => {
  const {page, press} = await openJob();

  await press('After photos');

  expect(await page.getByText(/^After photo \d/).innerText()).toBe(
    'After photo 4 of 6',
  );
});

test('the After photos can start although a Before was skipped', async () => {
  const {page, jobId, navigate, pressButton} = await launchPhotoApp({
    beforePhotoSize: {width: 30, height: 40},
  });
  await navigate('JobDetail', {jobId});

  await pressButton('Skip to After photos');

  expect(await page.getByText(/^After photo \d/).innerText()).toBe(
    'After photo 1 of 3',
  );
});

test('an empty thumbnail takes the photo of its own slot', async () => {
  const {press, getButton, readJob} = await openJob();

  await press(/^Take After photo of Dining room/, 'Take photo');
  await getButton('View After photo of Dining room').waitFor();

  const {photoPairs} = await readJob();
  expect(photoPairs.slice(3).map(pair => Boolean(pair.afterUri))).toEqual([
    false,
    true,
    false,
  ]);
});

test('Tick all ticks the whole job without scrolling on a small phone', async () => {
  const {viewport} = DEVICES['small-phone'];
  const {page, getButton, readJob} = await openJob({viewport});
  await getButton('Back').hover();
  const {x, y} = await getCentre(getButton('Tick all'));

  await page.mouse.click(x, y);
  await getButton('Undo').waitFor();

  const {checklistItems} = await readJob();
  expect(checklistItems.filter(item => !item.done)).toEqual([]);
});

test('Undo keeps the ticks that were made before Tick all', async () => {
  const {job, press, readJob} = await openJob();

  await press('Tick all', 'Undo');

  expect((await readJob()).checklistItems).toEqual(job.checklistItems);
});

test('Undo does not follow Tick all to the report preview', async () => {
  const {page, press, getButton} = await openJob();
  await press('Tick all');
  await getButton('Undo').waitFor();

  await press('Preview report');

  await page.getByRole('radio', {name: 'Letter'}).waitFor();
  expect(await getButton('Undo').count()).toBe(0);
});

test('shows the ticks made in a room after going back', async () => {
  const {page, press} = await openJob();

  await press(/^Living room/, 'Tick all', 'Back');

  expect(
    await page.getByRole('button', {name: /^Living room/}).innerText(),
  ).toMatch(/5\/5\sticks/);
});

test('dragging a handle moves the room', async () => {
  const {page, press, getButton, readJob} = await openJob();
  await press('Reorder');
  const {y} = await getCentre(getButton('Reorder Bedroom'));

  await dragHandle(page, getButton('Reorder Kitchen'), y);
  await page.mouse.up();

  expect(listRoomNames(await readJob()).slice(0, 4)).toEqual([
    'Bathroom',
    'Bedroom',
    'Kitchen',
    'Living room',
  ]);
});

test('holding a room at the bottom edge scrolls it to the end of 60 rooms', async () => {
  const {page, job, press, getButton, readJob} = await openJob({
    seed: seedFullJob,
  });
  await press('Reorder');
  const {y: panelY} = await getCentre(getButton('Done'));
  const lastHandle = page.getByLabel(/^Reorder Room 60 /);
  const draggedHandle = page.getByLabel(/^Reorder Room 1 /);

  await dragHandle(page, draggedHandle, panelY);
  await waitUntil(
    async () =>
      (await getCentre(draggedHandle)).y > (await getCentre(lastHandle)).y,
  );
  await page.mouse.up();

  expect((await readJob()).rooms.at(-1).id).toBe(job.rooms[0].id);
});

test('adds a room at the end', async () => {
  const {press, submitText, readJob} = await openJob();

  await press('Add room');
  await submitText('  Balcony ');

  expect(listRoomNames(await readJob()).at(-1)).toBe('Balcony');
});

test('renames a room', async () => {
  const {press, submitText, readJob} = await openJob();

  await press('Reorder', 'Actions for Bathroom', 'Rename room');
  await submitText('En suite');

  expect(listRoomNames(await readJob())[1]).toBe('En suite');
});

test('a new title returns a sent job to ready', async () => {
  const {press, submitText, readJob} = await openJob({
    seed: seedSampleJob('sent'),
  });

  await press('More actions', 'Edit title');
  await submitText('Spring clean');

  expect(await readJob()).toMatchObject({
    title: 'Spring clean',
    status: 'ready',
  });
});

test('stores the chosen visit date unshifted, west of UTC', async () => {
  const {page, press, readJob} = await openJob({
    timezoneId: 'America/Los_Angeles',
  });

  await press('More actions', 'Change visit date');
  await page.getByLabel('Calendar').fill('2026-03-01');
  await press('Save');

  expect((await readJob()).visitDate).toBe('2026-03-01');
});

test('saves the rooms as the layout of the property', async () => {
  const {job, press, readState} = await openJob({seed: seedSampleJob('ready')});

  await press(
    'More actions',
    'Save rooms as property layout',
    'Replace layout',
  );

  const {properties} = await readState();
  expect(properties[job.propertyId].roomLayout).toEqual(listRoomNames(job));
});

test('saves the rooms with their checklists as a template', async () => {
  const {job, press, submitText, readState} = await openJob();

  await press('More actions', 'Save rooms as template');
  await submitText('Mill Court');

  const {rooms} = Object.values((await readState()).roomTemplates).find(
    template => template.name === 'Mill Court',
  );
  expect(rooms.map(room => room.name)).toEqual(listRoomNames(job));
  expect(rooms.flatMap(room => room.checklist)).toEqual(
    job.checklistItems.map(item => item.text),
  );
});

test('deletes the job after naming its photos', async () => {
  const {press, getSheet, getButton, readJob} = await openJob();

  await press('More actions', 'Delete job');
  const message = await getSheet().innerText();
  await press('Delete job');
  await getButton('New job').waitFor();

  expect(message).toContain('9 photos');
  expect(await readJob()).toBeUndefined();
});
