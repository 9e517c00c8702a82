import '../support/phoneLayout';

import {screen} from '@testing-library/react-native';

import {seedEmptyLibrary} from '../../dev/sampleData/seedEmptyLibrary';
import packageManifest from '../../package.json';
import {LicencesScreen} from '../../src/screens/Licences/LicencesScreen';
import {SettingsScreen} from '../../src/screens/Settings/SettingsScreen';
import {press, renderScreens} from '../support/renderScreens';

const renderSettings = (locale = 'en-GB') =>
  renderScreens(
    {Settings: SettingsScreen, Licences: LicencesScreen},
    {
      seed(services) {
        services.device.setLocale(locale);
        return seedEmptyLibrary(services);
      },
    },
  );

test.each([
  ['en-US', 'Letter'],
  ['en-GB', 'A4'],
])('in %s, offers %s paper until the user chooses', async (locale, name) => {
  await renderSettings(locale);

  expect(screen.getByRole('radio', {name})).toBeChecked();
});

test('saves a default at once', async () => {
  const {store} = await renderSettings();

  await press('Large photo', 'radio');

  expect(store.getState().businessProfile.defaultLayout).toBe('largePhoto');
});

test('shows the version of package.json', async () => {
  await renderSettings();

  expect(
    screen.getByText(`Shineproof ${packageManifest.version}`),
  ).toBeOnTheScreen();
});

test('opens the text of a licence', async () => {
  await renderSettings();

  await press('Licences');
  await press('Plus Jakarta Sans');

  expect(
    screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/),
  ).toBeOnTheScreen();
});
