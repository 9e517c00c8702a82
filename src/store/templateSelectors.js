import {createSelector} from '@reduxjs/toolkit';

import {groupBy} from '../utils/collections';
import {compareStrings} from '../utils/sorting';

/**
 * Generated identifiers start with their creation time and sort before
 * `starter-`, so the user's own records come first, then the starter content.
 */
function sortById(collection) {
  return Object.values(collection).sort((first, second) =>
    compareStrings(first.id, second.id),
  );
}

export const selectRoomTemplates = createSelector(
  [state => state.roomTemplates],
  sortById,
);

export const selectRoomTemplate = (state, templateId) =>
  state.roomTemplates[templateId];

export const selectCommonNotes = createSelector(
  [state => state.commonNotes],
  sortById,
);

/** Returns `{category, notes}[]`; `category` is null for the notes without one. */
export const selectCommonNoteGroups = createSelector(
  [selectCommonNotes],
  commonNotes =>
    Array.from(
      groupBy(commonNotes, note => note.category),
      ([category, notes]) => ({category, notes}),
    ),
);

export const selectNoteCategories = createSelector(
  [selectCommonNoteGroups],
  groups => groups.map(group => group.category).filter(Boolean),
);
