import fs from 'node:fs';
import path from 'node:path';
import {openLibrary} from '../../src/store/openLibrary';
import {changeRecords} from '../../src/store/records';
import {createId} from '../../src/utils/createId';

/**
 * Creates a library with only the starter content, past onboarding. Resolves
 * to the result of `openLibrary` and two functions for further seeding.
 */
export async function seedEmptyLibrary(services) {
  const library = await openLibrary(services);

  /** Stores `changes`, which has the shape that `changeRecords` takes. */
  async function saveRecords(changes) {
    library.store.dispatch(changeRecords(changes));
    await library.flushState();
  }

  /** Copies any file of the host into the library; resolves to its URI. */
  function importFile(sourcePath) {
    const cachePath = path.join(services.fileSystem.cacheDirectory, createId());
    fs.copyFileSync(sourcePath, cachePath);
    return library.files.addFile(cachePath, path.extname(sourcePath).slice(1));
  }

  await saveRecords({appSettings: {isOnboardingShown: true}});
  return {...library, saveRecords, importFile};
}
