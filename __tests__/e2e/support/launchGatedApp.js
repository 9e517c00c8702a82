import {pressButton} from '../../../dev/automation/controls';
import {GATED_ENTITLEMENT} from '../../../dev/sampleData/sampleRecords';
import {seedSampleLibrary} from '../../../dev/sampleData/seedSampleLibrary';
import {launchApp} from './launchApp';

export const OFFLINE_MESSAGE = 'Connect to the internet to reach the store.';

/**
 * Launches the sample library with its free sends used up.
 * @param {(services: object) => void} [configure] Sets up the fakes before the launch.
 */
export async function launchGatedApp(configure) {
  const app = await launchApp({
    async seed(services) {
      const seeded = await seedSampleLibrary(services);
      await seeded.saveRecords({entitlement: GATED_ENTITLEMENT});
      configure?.(services);
      return seeded;
    },
  });
  const {page, navigate, seeded, readState} = app;
  return {
    ...app,
    pressButton: name => pressButton(page, name),
    waitForText: text => page.getByText(text).last().waitFor(),
    readEntitlement: async () => (await readState()).entitlement,
    async attemptSend() {
      await navigate('ReportPreview', {jobId: seeded.jobs.ready.id});
      await pressButton(page, 'Send to client');
    },
  };
}
