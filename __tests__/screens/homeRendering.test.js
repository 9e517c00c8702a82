import '../support/phoneLayout';

import {act} from '@testing-library/react-native';

import {seedLargeLibrary} from '../../dev/sampleData/seedLargeLibrary';
import {editJob} from '../../src/actions/jobs';
import {JobCardPhotos} from '../../src/components/JobCardPhotos';
import {setChecklistItemsDone} from '../../src/domain/checklists';
import {HomeScreen} from '../../src/screens/Home/HomeScreen';
import {selectJobsNewestFirst} from '../../src/store/listSelectors';
import {BlankScreen, renderScreens} from '../support/renderScreens';

// Every render of a job's card renders this child, so its calls count them.
jest.mock('../../src/components/JobCardPhotos', () => ({
  JobCardPhotos: jest.fn(() => null),
}));

const waitForFrame = () =>
  act(() => new Promise(resolve => requestAnimationFrame(resolve)));

/** The list mounts its off-screen rows in the frames after its first render. */
async function waitUntilRowsAreMounted() {
  do {
    JobCardPhotos.mockClear();
    await waitForFrame();
  } while (JobCardPhotos.mock.calls.length > 0);
}

async function renderLargeHome() {
  const {store, jobs, navigate} = await renderScreens(
    {Home: HomeScreen, JobDetail: BlankScreen},
    {
      seed: services =>
        seedLargeLibrary(services, {jobCount: 2500, clientCount: 500}),
    },
  );
  await waitUntilRowsAreMounted();
  const [{id: jobId, checklistItems}] = jobs;
  const change = {itemIds: [checklistItems[0].id], done: false};

  async function toggleItem() {
    JobCardPhotos.mockClear();
    selectJobsNewestFirst.resetRecomputations();
    await act(() =>
      store.dispatch(editJob(jobId, job => setChecklistItemsDone(job, change))),
    );
  }

  return {jobId, navigate, toggleItem};
}

const listRenderedJobIds = () =>
  JobCardPhotos.mock.calls.map(([{job}]) => job.id);

test('toggling an item renders the row of no other job', async () => {
  const {jobId, toggleItem} = await renderLargeHome();

  await toggleItem();

  expect(new Set(listRenderedJobIds())).toEqual(new Set([jobId]));
});

test('an edit neither sorts nor renders while Home is covered', async () => {
  const {navigate, toggleItem} = await renderLargeHome();
  await navigate('JobDetail');

  await toggleItem();

  expect(selectJobsNewestFirst.recomputations()).toBe(0);
  expect(listRenderedJobIds()).toEqual([]);
});
