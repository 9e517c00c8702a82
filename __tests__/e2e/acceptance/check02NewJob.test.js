import {pressButton, waitForHeading} from '../../../dev/automation/controls';
import {seedSampleLibrary} from '../../../dev/sampleData/seedSampleLibrary';
import {getJobCard} from '../support/homeScreens';
import {launchApp} from '../support/launchApp';

test('New job opens the camera on the first Before slot and lists a draft', async () => {
  const {page} = await launchApp({seed: seedSampleLibrary});

  await pressButton(page, 'New job');
  await pressButton(page, /Orchard Cottage/);
  await pressButton(page, /The cottage/);
  await page.getByRole('radio', {name: 'Regular clean'}).click();
  await pressButton(page, 'Start Before photos');

  await waitForHeading(page, 'Kitchen');
  expect(await page.getByText('Before photo 1 of 5').isVisible()).toBe(true);

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  expect(await getJobCard(page, 'Orchard Cottage').innerText()).toMatch(
    /Draft\s+10 missing/,
  );
});
