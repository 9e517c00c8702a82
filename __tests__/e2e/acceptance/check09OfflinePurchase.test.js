import {GATED_ENTITLEMENT} from '../../../dev/sampleData/sampleRecords';
import {launchGatedApp, OFFLINE_MESSAGE} from '../support/launchGatedApp';

test('offline, Buy shows the offline message and keeps the entitlement', async () => {
  const {services, attemptSend, pressButton, waitForText, readEntitlement} =
    await launchGatedApp();
  await attemptSend();
  await waitForText('Buy for £14.99');
  services.billing.setOnline(false);

  await pressButton('Buy for £14.99');

  await waitForText(OFFLINE_MESSAGE);
  expect(await readEntitlement()).toEqual(GATED_ENTITLEMENT);
});
