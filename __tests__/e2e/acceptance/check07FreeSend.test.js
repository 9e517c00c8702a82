import path from 'node:path';

import {getButton} from '../../../dev/automation/controls';
import {seedSampleLibrary} from '../../../dev/sampleData/seedSampleLibrary';
import {launchApp} from '../support/launchApp';
import {openPreview, sendToClient} from '../support/reportSteps';

test('a completed send uses a free report, appears in history and marks the job sent', async () => {
  const app = await launchApp({seed: seedSampleLibrary});
  const {page, seeded, readState} = app;
  const job = seeded.jobs.ready;
  await openPreview(app, job);
  await page.getByText('Sending uses a free report · 0 of 3 used').waitFor();

  const mail = await sendToClient(app);
  await getButton(page, 'Back to my jobs').click();
  await getButton(page, 'Reports').click();

  await page.getByText('Sent to bookings@example.com').waitFor();
  expect(mail).toMatchObject({
    recipient: 'bookings@example.com',
    subject: expect.stringContaining('The Boathouse'),
    message: expect.stringContaining('Sample Cleaning Co.'),
  });
  expect(path.basename(mail.path)).toBe(
    `Cleaning report - The Boathouse - ${job.visitDate}.pdf`,
  );
  const {entitlement, jobs} = await readState();
  expect(entitlement.freeSendsUsed).toBe(1);
  expect(jobs[job.id].status).toBe('sent');
});
