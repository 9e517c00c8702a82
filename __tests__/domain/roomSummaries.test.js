import {buildJob} from '../../src/domain/jobs';
import {setPhoto} from '../../src/domain/photos';
import {getRoomSummaries} from '../../src/domain/roomSummaries';

function summarizeRoomWithOnePhoto() {
  const job = buildJob({
    rooms: [{name: 'Kitchen', pairLabels: ['Hob', 'Oven', 'Sink']}],
  });
  const target = {pairId: job.photoPairs[1].id, slot: 'before'};
  return getRoomSummaries(setPhoto(job, {target, uri: 'photos/a.jpg'}))[0];
}

test('the missing counts cover every pair of the room', () => {
  expect(summarizeRoomWithOnePhoto()).toMatchObject({
    missingBeforeCount: 2,
    missingAfterCount: 3,
  });
});

test('the first pair with a photo stands for the room', () => {
  expect(summarizeRoomWithOnePhoto().pair.label).toBe('Oven');
});
