import {createTemporaryDirectory, removeDirectory} from '../temporaryDirectory';
import {createFakeServices} from './createFakeServices';

/** Runs `task(services)` on fakes in a directory that is removed afterwards. */
export async function runWithFakeServices(task) {
  const dataDirectory = createTemporaryDirectory();
  const services = createFakeServices({dataDirectory});
  try {
    return await task(services);
  } finally {
    await services.dispose();
    removeDirectory(dataDirectory);
  }
}
