import {GATED_ENTITLEMENT} from '../../dev/sampleData/sampleRecords';
import {waitUntil} from './support/launchApp';
import {launchGatedApp, OFFLINE_MESSAGE} from './support/launchGatedApp';

test('after a purchase, one tap sends the gated report', async () => {
  const {seeded, attemptSend, pressButton, readState} = await launchGatedApp();
  await attemptSend();
  await pressButton('Buy for £14.99');
  await pressButton(/^Pay$/);

  await pressButton('Send to client');
  await pressButton(/^Send$/);

  const report = await waitUntil(
    async () => Object.values((await readState()).reports)[0],
  );
  expect(report).toMatchObject({
    jobId: seeded.jobs.ready.id,
    countsTowardQuota: false,
  });
});

test('Try again loads the price once the device is online', async () => {
  const {page, services, navigate, pressButton, waitForText} =
    await launchGatedApp(({billing}) => billing.setOnline(false));
  await navigate('Unlock');
  await waitForText(OFFLINE_MESSAGE);
  services.billing.setOnline(true);

  await pressButton('Try again');

  await waitForText('Buy for £14.99');
  expect(await page.getByText(OFFLINE_MESSAGE).count()).toBe(0);
});

test.each([
  ['cancelled', 'Purchase cancelled. You haven’t been charged.'],
  ['declined', 'Your payment method was declined.'],
  ['billingUnavailable', 'Google Play can’t take the payment.'],
])('outcome %s is worded and keeps the entitlement', async (outcome, text) => {
  const {navigate, pressButton, waitForText, readEntitlement} =
    await launchGatedApp(({billing}) => billing.setOutcome(outcome));
  await navigate('Unlock');

  await pressButton('Buy for £14.99');

  await waitForText(text);
  expect(await readEntitlement()).toEqual(GATED_ENTITLEMENT);
});

test('an approval unlocks while the screen waits for it', async () => {
  const {services, navigate, pressButton, waitForText, readEntitlement} =
    await launchGatedApp(({billing}) => billing.setOutcome('pending'));
  await navigate('Unlock');
  await pressButton('Buy for £14.99');
  await waitForText('Waiting for approval');
  await waitUntil(services.billing.getListenerCount);

  services.billing.setPurchaseState('purchased');

  await waitForText('You’re all set');
  expect(await readEntitlement()).toMatchObject({unlocked: true});
});

test('a purchase made before the launch is delivered after recovery', async () => {
  const {services, pressButton, waitForText, readEntitlement} =
    await launchGatedApp(({billing, faults}) => {
      billing.setPurchaseState('purchased');
      faults.setReadError(true);
    });
  await waitForText('Try again');
  services.faults.setReadError(false);

  await pressButton('Try again');

  await waitUntil(() => services.billing.getPurchase().isAcknowledged);
  expect(await readEntitlement()).toMatchObject({unlocked: true});
});

test('Restore purchases in Settings sets lastRestoreAt', async () => {
  const {navigate, pressButton, waitForText, readEntitlement} =
    await launchGatedApp();
  await navigate('Settings');

  await pressButton(/^Restore purchases/);

  await waitForText('Nothing to restore');
  expect(await readEntitlement()).toEqual({
    ...GATED_ENTITLEMENT,
    lastRestoreAt: expect.any(String),
  });
});
