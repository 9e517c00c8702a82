import {commitChanges} from '../../src/actions/commitChanges';
import {copyJobStructure, deleteJob, editJob} from '../../src/actions/jobs';
import {setJobDetails} from '../../src/domain/jobs';
import {openLibrary} from '../../src/store/openLibrary';
import {
  createLibraryWithJob,
  createTestLibrary,
  createTestServices,
} from '../support/createTestLibrary';
import {createLibraryWithPhotoFile} from './support/storedData';

const renameJob = (jobId, title) =>
  editJob(jobId, job => setJobDetails(job, {title}));

describe('writing', () => {
  test('restores the same state after a restart', async () => {
    const library = await createLibraryWithPhotoFile();

    expect((await library.restart()).store.getState()).toEqual(
      library.store.getState(),
    );
  });

  test('writes only the edited job', async () => {
    const {store, services, files, jobId} = await createLibraryWithJob();
    await store.dispatch(copyJobStructure(jobId));
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

    await store.dispatch(renameJob(jobId, 'Spring clean'));

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [[`${files.datasetId}/jobs/${jobId}`]],
    );
  });

  test('writes nothing on a launch without edits', async () => {
    const library = await (await createLibraryWithJob()).restart();

    await library.flushState();

    expect(library.services.faults.getKeyValueBytesWritten()).toBe(0);
  });

  test('keeps a deleted starter template deleted', async () => {
    const library = await createTestLibrary();
    const [templateId] = Object.keys(library.store.getState().roomTemplates);

    await library.store.dispatch(
      commitChanges({roomTemplates: {[templateId]: null}}),
    );

    expect(
      (await library.restart()).store.getState().roomTemplates[templateId],
    ).toBeUndefined();
  });

  test('removes the key of a deleted record on the next launch', async () => {
    const library = await createLibraryWithJob();
    await library.store.dispatch(deleteJob(library.jobId));

    const {services} = await library.restart();

    expect(await services.keyValueStorage.getAllKeys()).not.toContainEqual(
      expect.stringContaining(library.jobId),
    );
  });
});

describe('a full disk', () => {
  async function editOnFullDisk() {
    const library = await createLibraryWithJob();
    library.services.faults.setDiskFull(true);
    await library.store.dispatch(renameJob(library.jobId, 'Spring clean'));
    return library;
  }

  test('is reported in the state', async () => {
    const {store} = await editOnFullDisk();

    expect(store.getState().storageStatus.writeFailure).toBe('diskFull');
  });

  test('rejects flushState', async () => {
    const {flushState} = await editOnFullDisk();

    await expect(flushState()).rejects.toMatchObject({code: 'ENOSPC'});
  });

  test('loses no edit once space is free', async () => {
    const library = await editOnFullDisk();
    library.services.faults.setDiskFull(false);

    await library.flushState();

    expect(
      (await library.restart()).store.getState().jobs[library.jobId].title,
    ).toBe('Spring clean');
  });

  test('does not prevent opening the library', async () => {
    const {dataDirectory, jobId} = await createLibraryWithJob();
    const services = createTestServices(dataDirectory);
    services.faults.setDiskFull(true);

    expect(
      Object.keys((await openLibrary(services)).store.getState().jobs),
    ).toEqual([jobId]);
  });
});
