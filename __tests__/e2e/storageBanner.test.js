import {pressButton} from '../../dev/automation/controls';
import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {launchApp} from './support/launchApp';

test('ticks made on a full disk are reported, then stored once space is free', async () => {
  const {page, services, seeded, navigate, readState} = await launchApp({
    seed: seedSampleLibrary,
  });
  const jobId = seeded.jobs.draft.id;
  const banner = page.getByText('your latest changes aren’t saved yet');
  await navigate('JobDetail', {jobId});
  services.faults.setDiskFull(true);
  await pressButton(page, 'Tick all');
  await banner.waitFor();

  services.faults.setDiskFull(false);
  await banner.waitFor({state: 'detached'});

  const {checklistItems} = (await readState()).jobs[jobId];
  expect(checklistItems.filter(item => !item.done)).toEqual([]);
});
