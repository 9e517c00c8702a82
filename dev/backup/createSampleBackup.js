import fs from 'node:fs';
import {exportBackup} from '../../src/actions/exportBackup';
import {runWithFakeServices} from '../fakes/runWithFakeServices';
import {seedSampleLibrary} from '../sampleData/seedSampleLibrary';

/** Resolves to the bytes of the sample library's backup. */
export function createSampleBackup() {
  return runWithFakeServices(async services => {
    const {store} = await seedSampleLibrary(services);
    return fs.readFileSync((await store.dispatch(exportBackup())).path);
  });
}
