import {getButton} from '../../dev/automation/controls';
import {seedReportHistory} from '../../dev/sampleData/seedSentReports';
import {launchApp} from './support/launchApp';

test('a report is found by search, opened and deleted', async () => {
  const {page, readState} = await launchApp({seed: seedReportHistory});
  await getButton(page, 'Reports').click();

  await page.getByLabel('Search reports').fill('boathouse');
  await page.getByRole('button', {name: /Report 0038/}).click();
  await getButton(page, 'Delete report').click();
  await getButton(page.getByRole('dialog'), 'Delete report').click();

  await page.getByText('Report deleted').waitFor();
  const labels = Object.values((await readState()).reports).map(
    report => report.propertyLabel,
  );
  expect(labels).toHaveLength(5);
  expect(labels).not.toContain('The Boathouse');
});
