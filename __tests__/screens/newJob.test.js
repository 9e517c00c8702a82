import '../support/phoneLayout';

import {act, screen, waitFor} from '@testing-library/react-native';

import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {NewJobScreen} from '../../src/screens/NewJob/NewJobScreen';
import {
  BlankScreen,
  press,
  pressWithoutFlush,
  renderScreens,
  typeText,
} from '../support/renderScreens';

/** @param {(seeded: object) => object} [getParams] Returns the route params. */
async function renderNewJob(getParams) {
  const app = await renderScreens(
    {Home: BlankScreen, NewJob: NewJobScreen, Camera: BlankScreen},
    {seed: seedSampleLibrary},
  );
  await app.navigate('NewJob', getParams?.(app));
  return app;
}

const getMainHouseParams = ({properties}) => ({
  propertyId: properties.mainHouse.id,
});

const listRouteNames = ({navigation}) =>
  navigation.getRootState().routes.map(route => route.name);

/** Resolves to the created job. */
async function startJob(app) {
  pressWithoutFlush('Start Before photos');
  await waitFor(() => expect(listRouteNames(app)).toContain('Camera'));
  return app.store.getState().jobs[
    app.navigation.getCurrentRoute().params.jobId
  ];
}

test('lists the clients of the latest visits first', async () => {
  await renderNewJob();

  const names = screen
    .getAllByText(/^(Sample Lettings|Harbour Stays|Elm House|Orchard Cottage)$/)
    .map(text => text.props.children);

  expect(names).toEqual([
    'Sample Lettings',
    'Harbour Stays',
    'Elm House',
    'Orchard Cottage',
  ]);
});

test('starts a new client from a search that found nothing', async () => {
  await renderNewJob();
  await typeText('Search clients', 'Castle View ');

  await press('New client');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Castle View');
});

test('starts at the property given a client', async () => {
  await renderNewJob(({clients}) => ({clientId: clients.lettings.id}));

  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  expect(screen.getByText('27 Station Road')).toBeOnTheScreen();
});

test('copies the previous job unless another source is chosen', async () => {
  const app = await renderNewJob(getMainHouseParams);

  expect(await startJob(app)).toMatchObject({
    clientId: app.clients.elmHouse.id,
    sourceJobId: app.jobs.sent.id,
    status: 'draft',
  });
});

test('creates the rooms of the saved layout', async () => {
  const app = await renderNewJob(getMainHouseParams);
  await press('Saved layout', 'radio');

  const job = await startJob(app);

  expect(job.sourceJobId).toBeNull();
  expect(job.rooms.map(room => room.name)).toEqual(
    app.properties.mainHouse.roomLayout,
  );
});

test('leaves the stack when the camera opens', async () => {
  const app = await renderNewJob(getMainHouseParams);

  await startJob(app);

  expect(listRouteNames(app)).toEqual(['Home', 'Camera']);
});

test('keeps Home when New job is left while the job is being stored', async () => {
  const app = await renderNewJob(getMainHouseParams);

  pressWithoutFlush('Start Before photos');
  pressWithoutFlush('Back');
  await act(() => app.flushState());

  expect(listRouteNames(app)).toEqual(['Home']);
});

test('Back keeps every choice', async () => {
  await renderNewJob();
  await press('Elm House');
  await press('Main house');
  await press('Deep clean', 'radio');

  await press('Back');
  await press('Back');
  await press('Elm House', 'radio');
  await press('Main house', 'radio');

  expect(screen.getByRole('radio', {name: 'Deep clean'})).toBeChecked();
});

test('a back gesture returns to the previous step', async () => {
  const {navigation} = await renderNewJob();
  await press('Elm House');

  await act(async () => navigation.goBack());

  expect(screen.getByRole('radio', {name: 'Elm House'})).toBeChecked();
});

test('Back at the first step shown leaves New job', async () => {
  const app = await renderNewJob(getMainHouseParams);

  await press('Back');

  expect(listRouteNames(app)).toEqual(['Home']);
});

test('asks at once for the property of a client who has none', async () => {
  await renderNewJob();
  await press('New client');
  await typeText('Name', 'Castle View');

  pressWithoutFlush('Save');

  expect(await screen.findByLabelText('Property name')).toBeOnTheScreen();
});

test('closing at the last step creates no job', async () => {
  const app = await renderNewJob();
  const previousJobs = app.store.getState().jobs;
  await press('Elm House');
  await press('Main house');

  await press('Close');

  expect(listRouteNames(app)).toEqual(['Home']);
  expect(app.store.getState().jobs).toBe(previousJobs);
});
