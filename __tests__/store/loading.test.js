import fs from 'node:fs';

import {saveClient} from '../../src/actions/clients';
import {copyJobStructure, deleteJob} from '../../src/actions/jobs';
import {createStarterDataset} from '../../src/store/datasets';
import {openLibrary} from '../../src/store/openLibrary';
import {
  createLibraryWithJob,
  createTestDirectory,
  createTestLibrary,
  createTestServices,
} from '../support/createTestLibrary';
import {createLibraryWithPhotoFile, overwriteValue} from './support/storedData';
import {
  injectFaultAtEachOperation,
  STORAGE_FAULTS,
} from '../support/storageFaults';

async function readAllValues({keyValueStorage}) {
  return keyValueStorage.getMany(await keyValueStorage.getAllKeys());
}

afterEach(() => jest.useRealTimers());

describe('a failed load', () => {
  test('writes nothing after a read error', async () => {
    const services = createTestServices(
      (await createLibraryWithPhotoFile()).dataDirectory,
    );
    services.faults.setReadError(true);

    await expect(openLibrary(services)).rejects.toMatchObject({
      reason: 'readFailed',
    });
    expect(services.faults.getOperationCount()).toBe(0);
  });

  test('refuses a newer schemaVersion', async () => {
    const library = await createLibraryWithJob();
    await overwriteValue(library, 'schemaVersion', '2');

    await expect(library.restart()).rejects.toMatchObject({
      reason: 'newerVersion',
    });
  });

  async function emptyDatabase() {
    const library = await createLibraryWithPhotoFile();
    const {keyValueStorage} = library.services;
    await keyValueStorage.removeMany(await keyValueStorage.getAllKeys());
    return library;
  }

  test('writes nothing when files exist without records', async () => {
    const services = createTestServices((await emptyDatabase()).dataDirectory);

    await expect(openLibrary(services)).rejects.toMatchObject({
      reason: 'recordsMissing',
    });
    expect(services.faults.getOperationCount()).toBe(0);
  });

  test('keeps the old files when the user starts empty', async () => {
    const library = await emptyDatabase();

    await createStarterDataset(library.services);
    await (await library.restart()).cleanUpStorage();

    expect(fs.existsSync(library.path)).toBe(true);
  });
});

test('waits for reads that take 6 s', async () => {
  const {dataDirectory, jobId} = await createLibraryWithJob();
  const services = createTestServices(dataDirectory);
  services.faults.setDelay('keyValueStorage.getMany', 6000);
  jest.useFakeTimers();

  const opening = openLibrary(services);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(Object.keys((await opening).store.getState().jobs)).toEqual([jobId]);
});

describe.each([
  ['truncated JSON', '{"id":"'],
  ['a record of the wrong shape', '{"id":1}'],
  ['a row above the read limit', 'x'.repeat(3e6)],
])('a job stored as %s', (_name, value) => {
  async function corruptJob() {
    const original = await createLibraryWithPhotoFile();
    const otherJobId = await original.store.dispatch(
      copyJobStructure(original.jobId),
    );
    await overwriteValue(original, `jobs/${original.jobId}`, value);
    return {original, otherJobId, library: await original.restart()};
  }

  test('does not hide the other jobs', async () => {
    const {library, otherJobId} = await corruptJob();

    expect(Object.keys(library.store.getState().jobs)).toEqual([otherJobId]);
  });

  test('is still reported after further edits', async () => {
    const {library, otherJobId} = await corruptJob();
    await library.store.dispatch(deleteJob(otherJobId));

    expect(
      (await library.restart()).store.getState().storageStatus
        .unreadableRecordCount,
    ).toBe(1);
  });

  test('keeps its files', async () => {
    const {library, original} = await corruptJob();

    await library.cleanUpStorage();

    expect(fs.existsSync(original.path)).toBe(true);
  });
});

test('an unreadable business profile row does not hide the jobs', async () => {
  const library = await createLibraryWithJob();
  await overwriteValue(library, 'businessProfile', 'x'.repeat(3e6));

  const {store} = await library.restart();

  expect(Object.keys(store.getState().jobs)).toEqual([library.jobId]);
});

describe('an unreadable client', () => {
  const CORRUPT_VALUE = '{"name":"Sample Let';

  async function corruptClient() {
    const original = await createLibraryWithJob();
    await overwriteValue(
      original,
      `clients/${original.clientId}`,
      CORRUPT_VALUE,
    );
    return {...(await original.restart()), clientId: original.clientId};
  }

  test('gets a placeholder', async () => {
    const {store, clientId} = await corruptClient();

    expect(store.getState().clients[clientId].name).toBe('Unknown client');
  });

  test('keeps its stored value when the placeholder is edited', async () => {
    const {store, services, clientId} = await corruptClient();

    await store.dispatch(saveClient({id: clientId, name: 'Elm House'}));

    expect(Object.values(await readAllValues(services))).toContain(
      CORRUPT_VALUE,
    );
  });
});

test.each(STORAGE_FAULTS)(
  '%s during the first launch leaves a library that opens',
  async (_name, injectFault) => {
    const results = await injectFaultAtEachOperation({
      async createLibrary() {
        const dataDirectory = createTestDirectory();
        return {
          services: createTestServices(dataDirectory),
          restart: () => createTestLibrary(dataDirectory),
        };
      },
      injectFault,
      runOperation: ({services}) => openLibrary(services),
    });

    for (const {restarted} of results) {
      expect(
        Object.keys(restarted.store.getState().roomTemplates),
      ).toHaveLength(4);
    }
  },
);
