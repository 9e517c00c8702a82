import {mergeFields, updateById, updateWhere} from '../utils/collections';
import {createId} from '../utils/createId';
import {labelSchema, parseInput} from './fieldSchemas';

export function hasAnyPhoto(pair) {
  return Boolean(pair.beforeUri || pair.afterUri);
}

export function getRoomPairs(job, roomId) {
  return job.photoPairs.filter(pair => pair.roomId === roomId);
}

/** Returns every pair in room order; `job.photoPairs` is in creation order. */
export function getOrderedPairs(job) {
  return job.rooms.flatMap(room => getRoomPairs(job, room.id));
}

export function addPhotoPair(job, {pairId = createId(), roomId, label = ''}) {
  const pair = {
    id: pairId,
    roomId,
    label: parseInput(labelSchema, label),
    beforeUri: null,
    afterUri: null,
    beforeAnnotatedUri: null,
    afterAnnotatedUri: null,
  };
  return {...job, photoPairs: [...job.photoPairs, pair]};
}

export function setPairLabel(job, {pairId, label}) {
  const fields = {label: parseInput(labelSchema, label)};
  return mergeFields(job, {
    photoPairs: updateById(job.photoPairs, pairId, fields),
  });
}

/** Issues that link to a deleted pair remain, unlinked. */
export function deletePhotoPairs(job, {pairIds}) {
  if (pairIds.length === 0) {
    return job;
  }
  return {
    ...job,
    photoPairs: job.photoPairs.filter(pair => !pairIds.includes(pair.id)),
    issues: updateWhere(
      job.issues,
      issue => pairIds.includes(issue.photoPairId),
      {
        photoPairId: null,
        photoSlot: null,
      },
    ),
  };
}
