import {parseInput} from '../domain/fieldSchemas';
import {commonNoteSchema, roomTemplateSchema} from '../domain/schemas';
import {toDeletions} from '../store/records';
import {selectCommonNotes} from '../store/templateSelectors';
import {createId} from '../utils/createId';
import {commitChanges} from './commitChanges';

/** Creates the template `{name, rooms}`, or replaces the one with `id`. Resolves to its identifier. */
export const saveRoomTemplate =
  ({id = createId(), ...input}) =>
  async dispatch => {
    const template = {id, ...parseInput(roomTemplateSchema, input)};
    await dispatch(commitChanges({roomTemplates: {[id]: template}}));
    return id;
  };

export const deleteRoomTemplate = templateId =>
  commitChanges({roomTemplates: toDeletions([templateId])});

/**
 * Creates the note `{text, category}`, or replaces the one with `id`. Resolves to its identifier.
 * A `category` that differs from another note's only in case takes that note's spelling.
 */
export const saveCommonNote =
  ({id = createId(), ...input}) =>
  async (dispatch, getState) => {
    const {text, category} = parseInput(commonNoteSchema, input);
    const noteInCategory = selectCommonNotes(getState()).find(
      other =>
        other.id !== id &&
        other.category?.toLowerCase() === category?.toLowerCase(),
    );
    const note = {id, text, category: noteInCategory?.category ?? category};
    await dispatch(commitChanges({commonNotes: {[id]: note}}));
    return id;
  };

export const deleteCommonNote = noteId =>
  commitChanges({commonNotes: toDeletions([noteId])});
