import {pressButton} from '../../automation/controls';
import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';
import {seedLongTextLibrary} from '../../sampleData/seedLongTextLibrary';
import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';

const openNewJob = ({navigate}) => navigate('NewJob');

async function addFirstClient({page, navigate}) {
  await navigate('NewJob');
  await pressButton(page, 'New client');
  await page.getByLabel('Name').fill('Sample Lettings');
  await pressButton(page, 'Save');
  await page.getByLabel('Property name').waitFor();
}

export const scenarios = [
  {name: 'new-job-client-empty', seed: seedEmptyLibrary, run: openNewJob},
  {name: 'new-job-client', seed: seedSampleLibrary, run: openNewJob},
  {
    name: 'new-job-client-long-text',
    seed: seedLongTextLibrary,
    run: openNewJob,
  },
  {
    name: 'new-job-client-no-results',
    seed: seedSampleLibrary,
    async run({page, navigate}) {
      await navigate('NewJob');
      await page.getByLabel('Search clients').fill('Castle');
    },
  },
  {
    name: 'new-job-client-form-errors',
    seed: seedEmptyLibrary,
    async run({page, navigate}) {
      await navigate('NewJob');
      await pressButton(page, 'New client');
      await page.getByLabel('E-mail').fill('office at example.com');
      await pressButton(page, 'Save');
    },
  },
  {name: 'new-job-property-form', seed: seedEmptyLibrary, run: addFirstClient},
  {
    name: 'new-job-property-empty',
    seed: seedEmptyLibrary,
    async run(app) {
      await addFirstClient(app);
      await pressButton(app.page.getByRole('dialog'), 'Close');
    },
  },
  {
    name: 'new-job-property',
    seed: seedSampleLibrary,
    async run({page, navigate}) {
      await navigate('NewJob');
      await pressButton(page, /Sample Lettings/);
      await pressButton(page, /Mill Court/);
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'new-job-rooms',
    seed: seedSampleLibrary,
    run: ({navigate, seeded}) =>
      navigate('NewJob', {propertyId: seeded.properties.mainHouse.id}),
  },
  {
    name: 'new-job-rooms-long-text',
    seed: seedLongTextLibrary,
    run: ({navigate, seeded}) =>
      navigate('NewJob', {propertyId: seeded.property.id}),
  },
];
