import '../support/phoneLayout';

import {screen} from '@testing-library/react-native';

import {getSampleLogoPath} from '../../dev/sampleData/sampleImages';
import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {BusinessProfileScreen} from '../../src/screens/BusinessProfile/BusinessProfileScreen';
import {
  BlankScreen,
  press,
  pressWithoutFlush,
  renderScreens,
  typeText,
} from '../support/renderScreens';

async function renderProfile() {
  const app = await renderScreens(
    {Home: BlankScreen, BusinessProfile: BusinessProfileScreen},
    {seed: seedSampleLibrary},
  );
  await app.navigate('BusinessProfile');
  const getProfile = () => app.store.getState().businessProfile;
  return {...app, getProfile, savedProfile: getProfile()};
}

test('shows typed text in the picture of the report', async () => {
  await renderProfile();

  await typeText('Company name', 'Sample Sparkle');

  expect(
    screen.getByTestId('report-header-preview', {includeHiddenElements: true}),
  ).toHaveTextContent(/Sample Sparkle/);
});

test('shows an invalid e-mail address beside its field and saves nothing', async () => {
  const {getProfile, savedProfile} = await renderProfile();
  await typeText('E-mail', 'hello@example');

  await press('Save');

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(getProfile()).toBe(savedProfile);
});

test('leaves without a question when nothing changed', async () => {
  const {navigation} = await renderProfile();

  await press('Back');

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('asks before discarding typed text', async () => {
  await renderProfile();
  await typeText('Phone', '020 7946 0999');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the saved logo when its removal is discarded', async () => {
  const {getProfile, savedProfile} = await renderProfile();
  await press('Remove logo');

  await press('Back');
  await press('Discard changes');

  expect(getProfile()).toBe(savedProfile);
});

test('explains why a picked file cannot be the logo', async () => {
  const {services} = await renderProfile();
  services.photoPicker.setNextResult({paths: [__filename]});

  pressWithoutFlush('Replace logo');

  expect(
    await screen.findByText(/can’t be read as an image/),
  ).toBeOnTheScreen();
});

test('keeps the form when the logo cannot be stored', async () => {
  const {services} = await renderProfile();
  services.photoPicker.setNextResult({paths: [await getSampleLogoPath()]});
  await typeText('Company name', 'Sample Sparkle');
  await press('Remove logo');
  pressWithoutFlush('Add logo');
  await screen.findByText('Replace logo');
  services.faults.failOnce('fileSystem.moveFile', new Error('EIO'));

  pressWithoutFlush('Save');

  expect(await screen.findByText(/^That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue(
    'Sample Sparkle',
  );
});
