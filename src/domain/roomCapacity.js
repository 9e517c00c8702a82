import {t} from '../languages/i18n';
import {UserError} from '../utils/UserError';
import {MAX_COUNT_PER_JOB} from './limits';
import {getPairsMissingSlot} from './progress';

/** Returns the room's pairs whose `slot` is empty. */
export function getEmptyPairs(job, {roomId, slot}) {
  return getPairsMissingSlot(job, slot).filter(pair => pair.roomId === roomId);
}

/** Throws a UserError when `photoCount` more photos in the room's `slot` need too many pairs. */
export function assertRoomCapacity(job, {roomId, slot, photoCount}) {
  const limit = MAX_COUNT_PER_JOB.photoPairs;
  const capacity =
    getEmptyPairs(job, {roomId, slot}).length + limit - job.photoPairs.length;
  if (photoCount > capacity) {
    const messageKey = capacity > 0 ? 'photos.tooMany' : 'limits.photoPairs';
    throw new UserError(
      `photoCount ${photoCount} exceeds the capacity ${capacity} of room ${roomId}`,
      {userMessage: t(messageKey, {limit, count: capacity})},
    );
  }
}
