import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {seedLargeLibrary} from '../../dev/sampleData/seedLargeLibrary';
import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {seedSentReports} from '../../dev/sampleData/seedSentReports';
import {
  createTemporaryDirectory,
  removeDirectory,
} from '../../dev/temporaryDirectory';
import {listFileUris} from '../../src/domain/fileUris';
import {openLibrary} from '../../src/store/openLibrary';

let dataDirectory;

async function seedAndRestart(seed, options) {
  await seed(createFakeServices({dataDirectory}), options);
  const {store, files} = await openLibrary(createFakeServices({dataDirectory}));
  return {state: store.getState(), files};
}

beforeEach(() => {
  dataDirectory = createTemporaryDirectory();
});

afterEach(() => removeDirectory(dataDirectory));

test('the sample library has a job in each status', async () => {
  const {state} = await seedAndRestart(seedSampleLibrary);

  const statuses = Object.values(state.jobs).map(job => job.status);
  expect(new Set(statuses)).toEqual(new Set(['draft', 'ready', 'sent']));
});

test('the sample library holds exactly the files that it refers to', async () => {
  const {state, files} = await seedAndRestart(seedSampleLibrary);

  const storedUris = (await files.listFiles()).map(file => file.uri);
  expect(storedUris.sort()).toEqual(listFileUris(state).sort());
});

test('each sent job of the preview’s sample data has a report', async () => {
  const {state} = await seedAndRestart(seedSentReports);

  const sentJobs = Object.values(state.jobs).filter(
    job => job.status === 'sent',
  );
  expect(
    new Set(Object.values(state.reports).map(report => report.jobId)),
  ).toEqual(new Set(sentJobs.map(job => job.id)));
});

test('the large library has the requested size', async () => {
  const {state} = await seedAndRestart(seedLargeLibrary, {
    jobCount: 20,
    clientCount: 3,
  });

  expect(Object.keys(state.jobs)).toHaveLength(20);
  expect(Object.keys(state.clients)).toHaveLength(3);
});
