import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';
import {seedLongTextLibrary} from '../../sampleData/seedLongTextLibrary';
import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';

const searchJobs =
  query =>
  async ({page}) => {
    await page.getByRole('button', {name: 'Search jobs'}).click();
    await page.getByRole('textbox', {name: 'Search jobs'}).fill(query);
  };

export const scenarios = [
  {name: 'home-welcome'},
  {name: 'home-empty', seed: seedEmptyLibrary},
  {name: 'home-jobs', seed: seedSampleLibrary},
  {name: 'home-long-text', seed: seedLongTextLibrary},
  {name: 'home-search', seed: seedSampleLibrary, run: searchJobs('sampleton')},
  {
    name: 'home-search-no-results',
    seed: seedSampleLibrary,
    run: searchJobs('castle'),
  },
];
