import {
  deleteClient,
  deleteProperty,
  saveClient,
  saveProperty,
} from '../../src/actions/clients';
import {createJob} from '../../src/actions/jobs';
import {commitChanges} from '../../src/actions/commitChanges';
import {createLibraryWithJob} from '../support/createTestLibrary';
import {
  createLibraryWithAnnotatedPhoto,
  expectFilesToMatchRecords,
} from '../support/photoLibrary';
import {
  injectFaultAtEachOperation,
  STORAGE_FAULTS,
} from '../support/storageFaults';

async function addPropertyWithJob({dispatch}, clientId) {
  const propertyId = await dispatch(saveProperty({clientId, label: 'Annexe'}));
  const jobId = await dispatch(
    createJob({clientId, propertyId, rooms: [{name: 'Hallway'}]}),
  );
  return {propertyId, jobId};
}

async function addSentReport({store, files, jobId, writeCacheFile}) {
  const pdfUri = await files.addFile(await writeCacheFile('%PDF'), 'pdf');
  const report = {id: 'report', jobId, pdfUri};
  await store.dispatch(commitChanges({reports: {[report.id]: report}}));
  return report;
}

/** Returns the numbers of clients, properties, jobs and annotations. */
function countRecords({store}) {
  const {clients, properties, jobs, annotations} = store.getState();
  return [clients, properties, jobs, annotations].map(
    collection => Object.keys(collection).length,
  );
}

describe.each([
  ['deleteClient', ({clientId}) => deleteClient(clientId), [0, 0, 0, 0]],
  [
    'deleteProperty',
    ({propertyId}) => deleteProperty(propertyId),
    [1, 0, 0, 0],
  ],
])('%s', (_, createDeletion, expectedCounts) => {
  const runDeletion = library =>
    library.store.dispatch(createDeletion(library));

  test('deletes the dependent records', async () => {
    const library = await createLibraryWithAnnotatedPhoto();

    await runDeletion(library);

    expect(countRecords(await library.restart())).toEqual(expectedCounts);
  });

  test('removes the photos and their annotated copies', async () => {
    const library = await createLibraryWithAnnotatedPhoto();

    await runDeletion(library);

    expect(await library.files.listFiles()).toEqual([]);
  });

  test('keeps a sent report and its PDF', async () => {
    const library = await createLibraryWithAnnotatedPhoto();
    const report = await addSentReport(library);

    await runDeletion(library);

    const restarted = await library.restart();
    expect(restarted.store.getState().reports).toEqual({[report.id]: report});
    await expectFilesToMatchRecords(restarted);
  });

  test.each(STORAGE_FAULTS)(
    'deletes everything or nothing after %s',
    async (_name, injectFault) => {
      const results = await injectFaultAtEachOperation({
        createLibrary: createLibraryWithAnnotatedPhoto,
        injectFault,
        runOperation: runDeletion,
      });

      for (const {restarted} of results) {
        expect([[1, 1, 1, 1], expectedCounts]).toContainEqual(
          countRecords(restarted),
        );
        await restarted.cleanUpStorage();
        await expectFilesToMatchRecords(restarted);
      }
    },
  );
});

test('deleteClient deletes the jobs at every property of the client', async () => {
  const library = await createLibraryWithJob();
  await addPropertyWithJob(library.store, library.clientId);

  await library.store.dispatch(deleteClient(library.clientId));

  expect(countRecords(library)).toEqual([0, 0, 0, 0]);
});

test('deleteClient keeps the records of other clients', async () => {
  const {store, clientId} = await createLibraryWithJob();
  const otherId = await store.dispatch(saveClient({name: 'Elm House'}));
  const {propertyId, jobId} = await addPropertyWithJob(store, otherId);

  await store.dispatch(deleteClient(clientId));

  const {clients, properties, jobs} = store.getState();
  expect([clients, properties, jobs].flatMap(Object.keys)).toEqual([
    otherId,
    propertyId,
    jobId,
  ]);
});

test('deleteProperty keeps the jobs at other properties', async () => {
  const {store, clientId, propertyId} = await createLibraryWithJob();
  const {jobId} = await addPropertyWithJob(store, clientId);

  await store.dispatch(deleteProperty(propertyId));

  expect(Object.keys(store.getState().jobs)).toEqual([jobId]);
});

describe('saveProperty', () => {
  test('keeps the saved layout when the label changes', async () => {
    const {store, propertyId} = await createLibraryWithJob();

    await store.dispatch(saveProperty({id: propertyId, label: 'Flat 3'}));

    expect(store.getState().properties[propertyId]).toMatchObject({
      label: 'Flat 3',
      roomLayout: ['Kitchen', 'Bathroom'],
    });
  });

  test('leaves existing jobs unchanged when the layout changes', async () => {
    const {store, propertyId, getJob} = await createLibraryWithJob();
    const expectedJob = getJob();

    await store.dispatch(saveProperty({id: propertyId, roomLayout: ['Loft']}));

    expect(getJob()).toBe(expectedJob);
  });
});
