import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  createTemporaryDirectory,
  removeDirectory,
} from '../../dev/temporaryDirectory';
import {saveClient, saveProperty} from '../../src/actions/clients';
import {createJob} from '../../src/actions/jobs';
import {openLibrary} from '../../src/store/openLibrary';

const DEFAULT_ROOMS = [
  {name: 'Kitchen', checklist: ['Clean hob', 'Mop floor']},
  {name: 'Bathroom', checklist: ['Polish mirror']},
];

const cleanUpTasks = [];

afterEach(async () => {
  for (const cleanUp of cleanUpTasks.splice(0).reverse()) {
    await cleanUp();
  }
});

/** Creates a directory that is removed after the current test. */
export function createTestDirectory() {
  const directory = createTemporaryDirectory();
  cleanUpTasks.push(() => removeDirectory(directory));
  return directory;
}

export function createTestServices(dataDirectory = createTestDirectory()) {
  const services = createFakeServices({dataDirectory});
  cleanUpTasks.push(() => services.dispose());
  return services;
}

/**
 * Opens a library over the fakes. `restart()` opens the same directory with new fakes.
 * @returns {Promise<{store, files, flushState, cleanUpStorage, services, dataDirectory, restart}>}
 */
export async function createTestLibrary(dataDirectory = createTestDirectory()) {
  const services = createTestServices(dataDirectory);
  return {
    ...(await openLibrary(services)),
    services,
    dataDirectory,
    restart: () => createTestLibrary(dataDirectory),
  };
}

/** Opens a library with one client, property and draft job. */
export async function createLibraryWithJob({
  rooms = DEFAULT_ROOMS,
  client,
} = {}) {
  const library = await createTestLibrary();
  const {dispatch, getState} = library.store;
  const clientId = await dispatch(
    saveClient({
      name: 'Sample Lettings',
      email: 'office@example.com',
      ...client,
    }),
  );
  const propertyId = await dispatch(saveProperty({clientId, label: 'Flat 2'}));
  const jobId = await dispatch(createJob({clientId, propertyId, rooms}));
  return {
    ...library,
    clientId,
    propertyId,
    jobId,
    getJob: () => getState().jobs[jobId],
  };
}
