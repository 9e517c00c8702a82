import {parseInput} from '../domain/fieldSchemas';
import {commonNoteSchema, roomTemplateSchema} from '../domain/schemas';
import {createId} from '../utils/createId';
import {commitChanges} from './commitChanges';

function createSaveAction(collectionName, schema) {
  return ({id = createId(), ...input}) =>
    async dispatch => {
      const record = {id, ...parseInput(schema, input)};
      await dispatch(commitChanges({[collectionName]: {[id]: record}}));
      return id;
    };
}

/** Creates the template `{name, rooms}`, or replaces the one with `id`. Resolves to its identifier. */
export const saveRoomTemplate = createSaveAction(
  'roomTemplates',
  roomTemplateSchema,
);

/** Creates the note `{text, category}`, or replaces the one with `id`. Resolves to its identifier. */
export const saveCommonNote = createSaveAction('commonNotes', commonNoteSchema);
