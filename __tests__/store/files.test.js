import fs from 'node:fs';
import path from 'node:path';

import {commitChanges} from '../../src/actions/commitChanges';
import {deleteJob} from '../../src/actions/jobs';
import {listFileUris} from '../../src/domain/fileUris';
import {createTemporaryDirectory} from '../../src/store/temporaryFiles';
import {
  createLibraryWithJob,
  createTestDirectory,
  createTestLibrary,
} from '../support/createTestLibrary';
import {addFile, createLibraryWithPhotoFile} from './support/storedData';
import {
  injectFaultAtEachOperation,
  STORAGE_FAULTS,
} from '../support/storageFaults';

afterEach(() => jest.useRealTimers());

describe('files', () => {
  test('are found after the container moves', async () => {
    const {dataDirectory, uri} = await createLibraryWithPhotoFile();
    const movedDirectory = path.join(createTestDirectory(), 'moved');
    fs.renameSync(dataDirectory, movedDirectory);

    const {files} = await createTestLibrary(movedDirectory);

    expect(fs.readFileSync(files.getPath(uri), 'utf8')).toBe('photo');
  });

  test('are removed with their job', async () => {
    const library = await createLibraryWithPhotoFile();

    await library.store.dispatch(deleteJob(library.jobId));

    expect(await library.files.listFiles()).toEqual([]);
  });

  test('shared by two jobs stay when one of them is deleted', async () => {
    const {store, files, jobId, uri} = await createLibraryWithPhotoFile();
    const otherJob = {...store.getState().jobs[jobId], id: 'other'};
    await store.dispatch(commitChanges({jobs: {[otherJob.id]: otherJob}}));

    await store.dispatch(deleteJob(jobId));

    expect(await files.listFiles()).toMatchObject([{uri}]);
  });

  test('stay until the task that retains them ends', async () => {
    const library = await createLibraryWithPhotoFile();

    const existedDuringTask = await library.files.retainFilesDuring(
      async () => {
        await library.store.dispatch(deleteJob(library.jobId));
        return fs.existsSync(library.path);
      },
    );

    expect([existedDuringTask, fs.existsSync(library.path)]).toEqual([
      true,
      false,
    ]);
  });

  test('left unreferenced by an earlier launch are cleaned up', async () => {
    const original = await createLibraryWithPhotoFile();
    await addFile(original);
    const library = await original.restart();

    await library.cleanUpStorage();

    expect(await library.files.listFiles()).toMatchObject([
      {uri: original.uri},
    ]);
  });

  test('added during this launch survive the clean-up', async () => {
    const library = await createLibraryWithJob();
    const uri = await addFile(library);

    await library.cleanUpStorage();

    expect(await library.files.listFiles()).toMatchObject([{uri}]);
  });

  test.each([
    [59, true],
    [61, false],
  ])(
    'in a temporary directory aged %i minutes remain: %s',
    async (minutes, expectedToExist) => {
      const {services, cleanUpStorage} = await createTestLibrary();
      const directory = await createTemporaryDirectory(services.fileSystem);
      jest.useFakeTimers({now: Date.now() + minutes * 60_000});

      await cleanUpStorage();

      expect(fs.existsSync(directory)).toBe(expectedToExist);
    },
  );
});

test.each(STORAGE_FAULTS)(
  '%s while deleting a job leaves the whole job or nothing',
  async (_name, injectFault) => {
    const results = await injectFaultAtEachOperation({
      createLibrary: createLibraryWithPhotoFile,
      injectFault,
      runOperation: ({store, jobId}) => store.dispatch(deleteJob(jobId)),
    });

    const referenceCounts = [];
    for (const {restarted} of results) {
      await restarted.cleanUpStorage();
      const uris = listFileUris(restarted.store.getState());
      expect((await restarted.files.listFiles()).map(file => file.uri)).toEqual(
        uris,
      );
      referenceCounts.push(uris.length);
    }
    expect(referenceCounts).toEqual([1, 0, 0]);
  },
);
