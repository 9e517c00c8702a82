import {t} from '../languages/i18n';
import {indexById} from '../utils/collections';

/** Returns the templates and common notes of a new library. Their identifiers sort in display order. */
export function createStarterRecords() {
  const {roomTemplates, commonNotes} = t('starterContent', {
    returnObjects: true,
  });
  return {
    roomTemplates: indexById(
      Object.entries(roomTemplates).map(([key, template], index) => ({
        id: `starter-${index}-${key}`,
        ...template,
      })),
    ),
    commonNotes: indexById(
      commonNotes.map((note, index) => ({
        id: `starter-${String(index).padStart(2, '0')}`,
        ...note,
      })),
    ),
  };
}
