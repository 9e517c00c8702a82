import '../support/phoneLayout';

import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {deleteJob} from '../../src/actions/jobs';
import {HomeScreen} from '../../src/screens/Home/HomeScreen';
import {
  BlankScreen,
  press,
  renderScreens,
  typeText,
} from '../support/renderScreens';

const renderHome = () =>
  renderScreens(
    {
      Home: HomeScreen,
      Camera: BlankScreen,
      JobDetail: BlankScreen,
      ReportPreview: BlankScreen,
    },
    {seed: seedSampleLibrary},
  );

const listPropertyLabels = () =>
  screen
    .queryAllByText(/Mill Court|Boathouse|Main house|Station Road/)
    .map(text => text.props.children);

async function searchJobs(query) {
  await press('Search jobs');
  await typeText('Search jobs', query);
}

test('lists the jobs newest first', async () => {
  await renderHome();

  expect(listPropertyLabels()).toEqual([
    'Flat 4, Mill Court',
    'The Boathouse',
    'Main house',
    '27 Station Road',
  ]);
});

test('shows the client, status and missing count of a job', async () => {
  await renderHome();

  expect(screen.getAllByTestId('job-card')[0]).toHaveTextContent(
    /Sample Lettings.*Draft.*3 missing/,
  );
});

test.each([
  ['Flat 4, Mill Court', 'draft', 'JobDetail', {}],
  ['Continue After photos', 'draft', 'Camera', {slot: 'after'}],
  ['Preview report', 'ready', 'ReportPreview', {}],
])('"%s" opens the %s job in %s', async (label, jobName, name, params) => {
  const {navigation, jobs} = await renderHome();

  await press(label);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name,
    params: {jobId: jobs[jobName].id, ...params},
  });
});

test('a double tap on Repeat creates one job', async () => {
  const {navigation, store, jobs} = await renderHome();
  const button = within(screen.getAllByTestId('job-card')[2]).getByText(
    'Repeat',
  );

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Camera'));
  expect(
    Object.values(store.getState().jobs).filter(
      job => job.sourceJobId === jobs.sent.id,
    ),
  ).toHaveLength(1);
});

test('shows on return what changed while it was covered', async () => {
  const {navigation, navigate, store, jobs} = await renderHome();
  await navigate('JobDetail');
  await act(() => store.dispatch(deleteJob(jobs.ready.id)));

  await act(async () => navigation.goBack());

  expect(listPropertyLabels()).toEqual([
    'Flat 4, Mill Court',
    'Main house',
    '27 Station Road',
  ]);
});

describe('search', () => {
  test.each([
    ['client', 'HÁRBOUR', 'The Boathouse'],
    ['property', 'main', 'Main house'],
    ['address', 'quay', 'The Boathouse'],
    ['title', 'move-in', '27 Station Road'],
  ])('finds a job by %s', async (_fieldName, query, expectedLabel) => {
    await renderHome();

    await searchJobs(query);

    expect(listPropertyLabels()).toEqual([expectedLabel]);
  });

  test('says when nothing matches', async () => {
    await renderHome();

    await searchJobs('castle');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  test('Cancel restores the whole list', async () => {
    await renderHome();
    await searchJobs('castle');

    await press('Cancel');

    expect(listPropertyLabels()).toHaveLength(4);
  });
});
