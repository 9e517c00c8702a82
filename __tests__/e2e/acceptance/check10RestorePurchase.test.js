import {waitUntil} from '../support/launchApp';
import {launchGatedApp} from '../support/launchGatedApp';

test('restoring a purchase from another install lifts the gate', async () => {
  const {services, attemptSend, pressButton, readState} = await launchGatedApp(
    ({billing}) => billing.setPurchaseState('otherInstall'),
  );
  services.shareService.setNextOutcome('completed');
  await attemptSend();

  await pressButton('Restore purchases');
  await waitUntil(async () => (await readState()).entitlement.unlocked);
  await pressButton('Send to client');

  await waitUntil(async () => Object.keys((await readState()).reports).length);
  expect((await readState()).entitlement).toMatchObject({
    unlocked: true,
    lastRestoreAt: expect.any(String),
  });
});
