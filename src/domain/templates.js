import {t} from '../languages/i18n';
import {countCharacters} from './fieldSchemas';
import {MAX_LENGTH} from './limits';

export function countChecklistItems(template) {
  return template.rooms.flatMap(room => room.checklist).length;
}

/** Returns the name suggested for a duplicate, with `name` shortened so that the result fits MAX_LENGTH.name. */
export function getCopyName(name) {
  const suffix = t('templates.copySuffix');
  const prefixLength = MAX_LENGTH.name - countCharacters(suffix);
  return Array.from(name).slice(0, prefixLength).join('').trimEnd() + suffix;
}
