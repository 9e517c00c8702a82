import {pressButton, waitForHeading} from '../../dev/automation/controls';
import {seedLargeLibrary} from '../../dev/sampleData/seedLargeLibrary';
import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {getJobCard, readCameraJob} from './support/homeScreens';
import {launchApp, waitUntil} from './support/launchApp';

/** One is 14 hours ahead of UTC and the other 11 hours behind. */
const EASTERN_TIME_ZONE = 'Pacific/Kiritimati';
const WESTERN_TIME_ZONE = 'Pacific/Pago_Pago';
/** Several screens' worth, and far below the 2,500 jobs and 500 clients. */
const MAX_MOUNTED_ROW_COUNT = 40;

async function seedPastVisit(services) {
  const library = await seedSampleLibrary(services);
  const job = {...library.jobs.olderSent, visitDate: '2024-03-01'};
  await library.saveRecords({jobs: {[job.id]: job}});
}

test.each([EASTERN_TIME_ZONE, WESTERN_TIME_ZONE])(
  'shows a stored visit date unchanged in %s',
  async timezoneId => {
    const {page} = await launchApp({seed: seedPastVisit, timezoneId});

    const heading = page.getByRole('heading', {name: /2024/});

    expect(await heading.innerText()).toBe('Friday 1 March 2024');
  },
);

test.each([EASTERN_TIME_ZONE, WESTERN_TIME_ZONE])(
  'dates a repeated job with the local day in %s',
  async timezoneId => {
    const app = await launchApp({seed: seedSampleLibrary, timezoneId});

    await pressButton(getJobCard(app.page, 'Elm House'), 'Repeat');

    const {visitDate, createdAt} = await readCameraJob(app);
    // The Swedish date format is yyyy-MM-dd.
    expect(visitDate).toBe(
      new Date(createdAt).toLocaleDateString('sv', {timeZone: timezoneId}),
    );
  },
);

test('mounts only the visible rows of 2,500 jobs and 500 clients', async () => {
  const {page} = await launchApp({
    seed: services =>
      seedLargeLibrary(services, {jobCount: 2500, clientCount: 500}),
  });
  const jobCards = page.getByTestId('job-card');
  const clientRows = page.getByRole('button', {name: /Last visit|@example/});

  await jobCards.first().hover();
  await page.mouse.wheel(0, 20000);
  await waitUntil(async () => (await page.getByText('Today').count()) === 0);
  expect(await jobCards.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

  await pressButton(page, 'New job');
  await waitForHeading(page, 'Recent');
  expect(await clientRows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  expect(await jobCards.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('shows a repeated job on return, however far the list was scrolled', async () => {
  const {page} = await launchApp({seed: seedSampleLibrary});
  await pressButton(getJobCard(page, 'Station Road'), 'Repeat');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  const draftCard = getJobCard(page, '12 missing');
  await draftCard.waitFor();
  expect((await draftCard.boundingBox()).y).toBeGreaterThan(0);
});

test('a changed search shows its results from the top', async () => {
  const {page} = await launchApp({
    seed: services =>
      seedLargeLibrary(services, {jobCount: 60, clientCount: 12}),
  });
  const firstHeading = page.getByText('Today').filter({visible: true});
  await pressButton(page, 'Search jobs');
  await page.getByTestId('job-card').first().hover();
  await page.mouse.wheel(0, 5000);
  await firstHeading.waitFor({state: 'hidden'});

  await page.locator('input').fill('sample');

  await firstHeading.waitFor();
  await waitUntil(async () => (await firstHeading.boundingBox()).y > 0);
  expect(await firstHeading.count()).toBe(1);
});
