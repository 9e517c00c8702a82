import {fillField, pressButton} from '../../dev/automation/controls';
import {seedEmptyLibrary} from '../../dev/sampleData/seedEmptyLibrary';
import {launchApp, waitUntil} from './support/launchApp';

const WINDOW_ABOVE_KEYBOARD = {width: 320, height: 360};

test('the error of the focused field stays above the keyboard and the button', async () => {
  const {page, navigate} = await launchApp({seed: seedEmptyLibrary});
  await navigate('BusinessProfile');
  await fillField(page, 'Website', 'my site');
  await pressButton(page, 'Save');
  const error = page.getByText('Enter a website like example.com.');
  await error.waitFor();

  await page.setViewportSize(WINDOW_ABOVE_KEYBOARD);

  const isErrorAboveButton = async () => {
    const errorBox = await error.boundingBox();
    const buttonBox = await page
      .getByRole('button', {name: 'Save'})
      .boundingBox();
    return (
      errorBox.y + errorBox.height < buttonBox.y &&
      buttonBox.y < WINDOW_ABOVE_KEYBOARD.height
    );
  };
  expect(await waitUntil(isErrorAboveButton)).toBe(true);
});
