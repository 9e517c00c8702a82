import {getOrderedPairs} from './photoPairs';
import {PHOTO_SLOTS} from './schemas';

export function countFilledSlots(pairs, slot) {
  return pairs.filter(pair => pair[`${slot}Uri`]).length;
}

export function countPairPhotos(pairs) {
  return countFilledSlots(pairs, 'before') + countFilledSlots(pairs, 'after');
}

/** Counts empty slots, so an empty pair counts twice. */
export function getMissingPhotoCount(pairs) {
  return pairs.length * 2 - countPairPhotos(pairs);
}

export function countDoneItems(checklistItems) {
  return checklistItems.filter(item => item.done).length;
}

/** Returns the pairs whose `slot` is empty, in room order. */
export function getPairsMissingSlot(job, slot) {
  return getOrderedPairs(job).filter(pair => !pair[`${slot}Uri`]);
}

/**
 * Returns what the cleaner does next. Once an After photo exists the cleaning
 * has started, so a skipped Before photo is no longer suggested.
 * @returns {'before' | 'after' | 'preview'}
 */
export function getNextStep({photoPairs}) {
  const hasStartedCleaning = countFilledSlots(photoPairs, 'after') > 0;
  const slots = hasStartedCleaning ? ['after'] : PHOTO_SLOTS;
  const incompleteSlot = slots.find(
    slot => countFilledSlots(photoPairs, slot) < photoPairs.length,
  );
  return incompleteSlot ?? 'preview';
}
