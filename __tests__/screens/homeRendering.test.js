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

const listRenderedJobIds = () =>
  JobCardPhotos.mock.calls.map(([{job}]) => job.id);

async function renderLargeHome() {
  JobCardPhotos.mockClear();
  const {store, jobs, navigate} = await renderScreens(
    {Home: HomeScreen, JobDetail: BlankScreen},
    {
      seed: services =>
        seedLargeLibrary(services, {jobCount: 2500, clientCount: 500}),
    },
  );
  const [{id: jobId, checklistItems}] = jobs;
  const change = {itemIds: [checklistItems[0].id], done: false};

  /** Resolves to the jobs whose rows rendered again. The list mounts further rows in its own time. */
  async function toggleItem() {
    const mountedJobIds = new Set(listRenderedJobIds());
    JobCardPhotos.mockClear();
    selectJobsNewestFirst.resetRecomputations();
    await act(() =>
      store.dispatch(editJob(jobId, job => setChecklistItemsDone(job, change))),
    );
    return listRenderedJobIds().filter(id => mountedJobIds.has(id));
  }

  return {jobId, navigate, toggleItem};
}

test('toggling an item renders the row of no other job', async () => {
  const {jobId, toggleItem} = await renderLargeHome();

  const renderedJobIds = await toggleItem();

  expect(new Set(renderedJobIds)).toEqual(new Set([jobId]));
});

test('an edit neither sorts nor renders while Home is covered', async () => {
  const {navigate, toggleItem} = await renderLargeHome();
  await navigate('JobDetail');

  const renderedJobIds = await toggleItem();

  expect(selectJobsNewestFirst.recomputations()).toBe(0);
  expect(renderedJobIds).toEqual([]);
});
