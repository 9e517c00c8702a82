import {removePhoto} from '../../../src/domain/photos';
import {openJobScreen, seedSampleJob} from '../support/jobScreens';

test('a room with only a Before photo shows a badge, and the job counts 1 missing', async () => {
  const {page, getButton} = await openJobScreen('JobDetail', {
    seed: seedSampleJob('ready', job =>
      removePhoto(job, {target: {pairId: job.photoPairs[1].id, slot: 'after'}}),
    ),
  });

  await getButton('Take After photo of Bathroom, 1 missing').waitFor();

  const summary = page.getByTestId('job-summary');
  expect(await page.getByTestId('missing-badge').count()).toBe(1);
  expect(await summary.getByText(/missing/).innerText()).toBe('1 missing');
});
