import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';
import {seedLongTextLibrary} from '../../sampleData/seedLongTextLibrary';
import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';

const openRoute =
  routeName =>
  ({navigate}) =>
    navigate(routeName);

export const scenarios = [
  {name: 'settings', seed: seedSampleLibrary, run: openRoute('Settings')},
  {
    name: 'settings-about',
    seed: seedEmptyLibrary,
    async run({page, navigate}) {
      await navigate('Settings');
      await page.getByText('Report defaults').hover();
      await page.mouse.wheel(0, 2000);
    },
  },
  {
    name: 'business-profile-empty',
    seed: seedEmptyLibrary,
    run: openRoute('BusinessProfile'),
  },
  {
    name: 'business-profile',
    seed: seedSampleLibrary,
    run: openRoute('BusinessProfile'),
  },
  {
    name: 'business-profile-long-text',
    seed: seedLongTextLibrary,
    run: openRoute('BusinessProfile'),
  },
  {
    name: 'business-profile-errors',
    seed: seedEmptyLibrary,
    async run({page, navigate, services}) {
      await navigate('BusinessProfile');
      services.photoPicker.setNextResult({paths: [__filename]});
      await page.getByRole('button', {name: 'Add logo'}).click();
      await page.getByRole('alert').waitFor();
      await page.getByLabel('E-mail').fill('hello@example');
      await page.getByRole('button', {name: 'Save'}).click();
    },
  },
  {name: 'licences', seed: seedEmptyLibrary, run: openRoute('Licences')},
  {
    name: 'licences-text',
    seed: seedEmptyLibrary,
    async run({page, navigate}) {
      await navigate('Licences');
      await page.getByRole('button', {name: '@babel/runtime'}).click();
    },
  },
];
