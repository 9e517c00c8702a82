import {fillField, pressButton} from '../../dev/automation/controls';
import {seedEmptyLibrary} from '../../dev/sampleData/seedEmptyLibrary';
import {seedLargeLibrary} from '../../dev/sampleData/seedLargeLibrary';
import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {launchApp} from './support/launchApp';

const MAX_RENDERED_ROW_COUNT = 40;

async function openClient(name) {
  const app = await launchApp({seed: seedSampleLibrary});
  await pressButton(app.page, 'Clients');
  await app.page.getByRole('button', {name}).click();
  return app;
}

async function openMillCourtLayout() {
  const app = await launchApp({seed: seedSampleLibrary});
  const propertyId = app.seeded.properties.millCourt.id;
  await app.navigate('PropertyDetail', {propertyId});
  await pressButton(app.page, 'Edit layout');
  const readLayout = async () =>
    (await app.readState()).properties[propertyId].roomLayout;
  return {...app, readLayout};
}

test('adds a client and a property, then starts a job there', async () => {
  const {page, readState} = await launchApp({seed: seedEmptyLibrary});

  await pressButton(page, 'Clients');
  await pressButton(page, 'New client');
  await fillField(page, 'Name', 'Elm House');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add property');
  await fillField(page, 'Property name', 'Main house');
  await pressButton(page, 'Save');
  await pressButton(page, 'New job');
  await pressButton(page, 'Start Before photos');

  const {clients, properties, jobs} = await readState();
  const [job] = Object.values(jobs);
  expect(clients[job.clientId].name).toBe('Elm House');
  expect(properties[job.propertyId].label).toBe('Main house');
});

test('starts a new client from a search that found nothing', async () => {
  const {page, navigate} = await launchApp({seed: seedSampleLibrary});
  await navigate('Clients');
  await fillField(page, 'Search clients', 'Castle View');

  await pressButton(page, 'New client');

  const nameField = page.getByRole('textbox', {name: 'Name'});
  expect(await nameField.inputValue()).toBe('Castle View');
});

test('shows an edited name in the client list', async () => {
  const {page} = await openClient('Elm House');

  await pressButton(page, 'Edit client');
  await fillField(page, 'Name', 'Ash House');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  const firstRow = page.getByTestId('client-row').first();
  expect(await firstRow.innerText()).toContain('Ash House');
});

test('deletes a client after one confirmation that counts the losses', async () => {
  const {page, seeded, readState} = await openClient('Sample Lettings');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete client');
  await page.getByText('2 properties, 2 jobs and 21 photos').waitFor();
  await pressButton(page, 'Delete client');

  await page.getByText('3 clients').waitFor();
  expect(Object.keys((await readState()).jobs).sort()).toEqual(
    [seeded.jobs.ready.id, seeded.jobs.sent.id].sort(),
  );
});

test('returns to the client after deleting its last property', async () => {
  const {page, seeded, readState} = await openClient('Orchard Cottage');
  await page.getByRole('button', {name: 'The cottage'}).click();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete property');
  await pressButton(page, 'Delete property');

  await page.getByText('No properties yet').waitFor();
  expect((await readState()).properties).not.toHaveProperty(
    seeded.properties.cottage.id,
  );
});

test('reorders the saved layout by dragging', async () => {
  const {page, readLayout} = await openMillCourtLayout();
  const getHandle = name => page.getByRole('button', {name: `Reorder ${name}`});

  await getHandle('Kitchen').hover();
  const {x, y, width, height} = await getHandle('Bedroom').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, {steps: 20});
  await page.mouse.up();

  expect((await readLayout()).slice(0, 3)).toEqual([
    'Bathroom',
    'Bedroom',
    'Kitchen',
  ]);
});

test('undoes consecutive removals from the saved layout', async () => {
  const {page, seeded, readLayout} = await openMillCourtLayout();
  await pressButton(page, 'Remove Bedroom');
  await pressButton(page, 'Remove Kitchen');
  expect(await readLayout()).toHaveLength(4);

  await pressButton(page, 'Undo');

  expect(await readLayout()).toEqual(seeded.properties.millCourt.roomLayout);
});

test('renders only the visible rows of 500 clients', async () => {
  const {page, navigate} = await launchApp({
    seed: services =>
      seedLargeLibrary(services, {jobCount: 0, clientCount: 500}),
  });

  await navigate('Clients');

  const rows = page.getByTestId('client-row');
  await rows.nth(4).waitFor();
  expect(await rows.count()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});

test('renders only the visible rows of 300 jobs at one property', async () => {
  const {page, navigate, seeded} = await launchApp({
    seed: services =>
      seedLargeLibrary(services, {jobCount: 300, clientCount: 1}),
  });

  await navigate('PropertyDetail', {propertyId: seeded.properties[0].id});

  const rows = page.getByTestId('job-card').filter({hasText: 'Deep clean'});
  await rows.nth(1).waitFor();
  expect(await rows.count()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});
