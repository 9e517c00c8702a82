import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';

export const scenarios = [
  {name: 'home-welcome'},
  {name: 'home-jobs', seed: seedSampleLibrary},
  {
    name: 'home-rooms',
    seed: seedSampleLibrary,
    async run({page}) {
      await page.getByRole('button', {name: 'New job'}).click();
      await page.getByRole('button', {name: 'Elm House'}).click();
      await page.getByRole('button', {name: 'Main house'}).click();
    },
  },
  {
    name: 'home-settings',
    seed: seedSampleLibrary,
    run: ({navigate}) => navigate('Settings'),
  },
];
