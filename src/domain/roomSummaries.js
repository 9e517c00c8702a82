import {groupBy} from '../utils/collections';
import {hasAnyPhoto} from './photoPairs';
import {countDoneItems, countFilledSlots} from './progress';

function groupByRoom(records) {
  const groups = groupBy(records, record => record.roomId);
  return room => groups.get(room.id) ?? [];
}

/**
 * Describes each room of `job` in one pass over its lists. `pair` is the pair
 * that stands for the room: its first with a photo, else its first, else undefined.
 * The missing counts cover all of the room's pairs.
 */
export function getRoomSummaries(job) {
  const getPairs = groupByRoom(job.photoPairs);
  const getChecklist = groupByRoom(job.checklistItems);
  const getIssues = groupByRoom(job.issues);
  return job.rooms.map(room => {
    const pairs = getPairs(room);
    return {
      room,
      pair: pairs.find(hasAnyPhoto) ?? pairs[0],
      pairCount: pairs.length,
      missingBeforeCount: pairs.length - countFilledSlots(pairs, 'before'),
      missingAfterCount: pairs.length - countFilledSlots(pairs, 'after'),
      itemCount: getChecklist(room).length,
      doneCount: countDoneItems(getChecklist(room)),
      issueCount: getIssues(room).length,
    };
  });
}
