import {pressButton, waitForHeading} from '../../../dev/automation/controls';
import {launchApp} from '../support/launchApp';

test('a fresh install shows "No jobs yet" and no sign-in prompt', async () => {
  const {page} = await launchApp();
  await waitForHeading(page, 'Welcome to Shineproof');

  const text = await page.locator('body').innerText();

  expect(text).toContain('No jobs yet');
  expect(text).not.toMatch(/sign.?(in|up)|log.?in|password/i);
  expect(await page.getByRole('textbox').count()).toBe(0);
});

test('a skipped welcome sheet stays closed after a restart', async () => {
  const {page, restart} = await launchApp();
  await pressButton(page, 'Skip for now');

  await restart();

  await pressButton(page, 'New job');
  await waitForHeading(page, 'Who is it for?');
  expect(await page.getByRole('dialog').count()).toBe(0);
});
