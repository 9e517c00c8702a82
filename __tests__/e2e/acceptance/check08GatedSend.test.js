import {getButton} from '../../../dev/automation/controls';
import {GATED_ENTITLEMENT} from '../../../dev/sampleData/sampleRecords';
import {seedSentReport} from '../../../dev/sampleData/seedSentReports';
import {launchApp} from '../support/launchApp';
import {readPdf} from '../support/readPdf';
import {openPreview} from '../support/reportSteps';

async function seedUsedQuota(services) {
  const library = await seedSentReport(services);
  await library.saveRecords({entitlement: GATED_ENTITLEMENT});
  return library;
}

test('with three sends used, sending a new job opens Unlock', async () => {
  const app = await launchApp({seed: seedUsedQuota});
  const {page, seeded, readState} = app;
  await openPreview(app, seeded.jobs.ready);

  await getButton(page, 'Send to client').click();

  await page.getByRole('heading', {name: 'Send unlimited reports'}).waitFor();
  expect(Object.keys((await readState()).reports)).toEqual([seeded.report.id]);
});

test('with three sends used, an old report is still shared from history', async () => {
  const {page, services, readState} = await launchApp({seed: seedUsedQuota});

  await getButton(page, 'Reports').click();
  await page.getByRole('button', {name: /Report 0001/}).click();
  await getButton(page, 'Share again').click();
  await getButton(
    page.getByRole('dialog', {name: 'Share sheet'}),
    'Share',
  ).click();

  await page.getByText('Report shared').waitFor();
  const {text} = await readPdf(services.shareService.getRequests().at(-1).path);
  expect(text).toContain('Report 0001 · Main house');
  expect((await readState()).entitlement.freeSendsUsed).toBe(3);
});
