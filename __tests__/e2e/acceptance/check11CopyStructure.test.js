import {getRoomChecklist} from '../../../src/domain/checklists';
import {listOriginalPhotoUris} from '../../../src/domain/photos';
import {openJobScreen, seedSampleJob} from '../support/jobScreens';

const listRooms = job =>
  job.rooms.map(room => ({
    name: room.name,
    checklist: getRoomChecklist(job, room.id).map(item => item.text),
  }));

test('Copy structure opens a new job with the same rooms and checklists, unticked and without photos', async () => {
  const {page, job, press, readState} = await openJobScreen('JobDetail', {
    seed: seedSampleJob('sent'),
  });

  await press('More actions', 'Copy structure');
  await page.getByRole('progressbar', {name: 'Before: 0 of 6'}).waitFor();

  const {jobs} = await readState();
  const copy = Object.values(jobs).find(
    ({sourceJobId}) => sourceJobId === job.id,
  );
  expect(listRooms(copy)).toEqual(listRooms(job));
  expect(copy.checklistItems.filter(item => item.done)).toEqual([]);
  expect(listOriginalPhotoUris(copy)).toEqual([]);
  expect(copy.rooms.filter(room => room.note)).toEqual([]);
  expect(copy).toMatchObject({status: 'draft', issues: []});
  expect(jobs[job.id]).toEqual(job);
});
