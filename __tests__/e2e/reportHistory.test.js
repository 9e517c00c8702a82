import {getButton} from '../../dev/automation/controls';
import {seedReportHistory} from '../../dev/sampleData/seedSentReports';
import {launchApp, waitUntil} from './support/launchApp';

async function openHistory() {
  const app = await launchApp({seed: seedReportHistory});
  await getButton(app.page, 'Reports').click();
  return app;
}

test('a search leaves only the matching reports', async () => {
  const {page} = await openHistory();
  const rows = page.getByRole('button', {name: /Report \d{4}/});
  await rows.first().waitFor();

  await page.getByLabel('Search reports').fill('boathouse');

  await waitUntil(async () => (await rows.count()) === 1);
  expect(await rows.textContent()).toContain('The Boathouse');
});

test('a report is deleted from its viewer', async () => {
  const {page, readState} = await openHistory();
  await page.getByRole('button', {name: /The Boathouse.*Report \d{4}/}).click();

  await getButton(page, 'Delete report').click();
  await getButton(page.getByRole('dialog'), 'Delete report').click();

  await page.getByText('Report deleted').waitFor();
  const labels = Object.values((await readState()).reports).map(
    report => report.propertyLabel,
  );
  expect(labels).toHaveLength(5);
  expect(labels).not.toContain('The Boathouse');
});
