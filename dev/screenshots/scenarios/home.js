import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';
import {seedLongTextLibrary} from '../../sampleData/seedLongTextLibrary';
import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';

const waitForText =
  text =>
  ({page}) =>
    page.getByText(text).first().waitFor();

const searchJobs =
  query =>
  async ({page}) => {
    await page.getByRole('button', {name: 'Search jobs'}).click();
    await page.getByRole('textbox', {name: 'Search jobs'}).fill(query);
  };

export const scenarios = [
  {name: 'home-welcome', run: waitForText('Skip for now')},
  {name: 'home-empty', seed: seedEmptyLibrary, run: waitForText('No jobs yet')},
  {name: 'home-jobs', seed: seedSampleLibrary, run: waitForText('Draft')},
  {
    name: 'home-long-text',
    seed: seedLongTextLibrary,
    run: waitForText('Draft'),
  },
  {name: 'home-search', seed: seedSampleLibrary, run: searchJobs('sampleton')},
  {
    name: 'home-search-no-results',
    seed: seedSampleLibrary,
    run: searchJobs('castle'),
  },
];
