import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';

import {t} from '../languages/i18n';
import {UserError} from '../utils/UserError';
import {MAX_LENGTH} from './limits';

/** Control characters other than line feed and tab, and unpaired surrogates. */
const UNPRINTABLE_CHARACTERS = /[^\P{Cc}\n\t]|\p{Cs}/gu;
/** Zero-width and direction marks that contact apps add to copied text. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([^\s.@,;:<>()"/\\]+\.)+[^\s.@,;:<>()"/\\]{2,}$/;
const PHONE_PATTERN = /^(\D*\d){3}/;
const WEBSITE_PATTERN =
  /^(https?:\/\/)?([^\s./:@]+\.)+[^\s./:@]{2,}([/:?#]\S*)?$/i;

export function countCharacters(text) {
  return Array.from(text).length;
}

function normalizeMultilineText(text) {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(UNPRINTABLE_CHARACTERS, '')
    .trim();
}

function normalizeLine(text) {
  return normalizeMultilineText(text).replace(/[\n\t]+/g, ' ');
}

function normalizeContactText(text) {
  return normalizeLine(text.replace(FORMAT_CHARACTERS, ''));
}

/** The iOS keyboard replaces a typed apostrophe with U+2019. */
function normalizeEmail(text) {
  return normalizeContactText(text).replace(/’/g, "'");
}

export function createTextSchema(limit, normalize = normalizeLine) {
  return v.pipe(
    v.string(),
    v.transform(normalize),
    v.check(
      text => countCharacters(text) <= limit,
      ({input}) =>
        t('validation.tooLong', {limit, length: countCharacters(input)}),
    ),
  );
}

function createContactSchema({limit, normalize, pattern, messageKey}) {
  return makeOptional(
    v.pipe(
      createTextSchema(limit, normalize),
      v.check(
        text => text === '' || pattern.test(text),
        () => t(messageKey),
      ),
    ),
  );
}

function makeRequired(textSchema) {
  return v.pipe(
    textSchema,
    v.nonEmpty(() => t('validation.required')),
  );
}

/** Absent, null and blank input all become null. */
function makeOptional(textSchema) {
  return v.pipe(
    v.nullish(textSchema, ''),
    v.transform(text => text || null),
  );
}

export const labelSchema = createTextSchema(MAX_LENGTH.name);
export const nameSchema = makeRequired(labelSchema);
export const optionalNameSchema = makeOptional(labelSchema);
export const roomNameSchema = makeRequired(
  createTextSchema(MAX_LENGTH.roomName),
);
export const checklistTextSchema = makeRequired(
  createTextSchema(MAX_LENGTH.checklistItem),
);
export const noteSchema = createTextSchema(
  MAX_LENGTH.note,
  normalizeMultilineText,
);
export const requiredNoteSchema = makeRequired(noteSchema);
export const issueDescriptionSchema = createTextSchema(
  MAX_LENGTH.issueDescription,
  normalizeMultilineText,
);
export const addressSchema = makeOptional(
  createTextSchema(MAX_LENGTH.address, normalizeMultilineText),
);

export const emailSchema = createContactSchema({
  limit: MAX_LENGTH.email,
  normalize: normalizeEmail,
  pattern: EMAIL_PATTERN,
  messageKey: 'validation.email',
});
export const phoneSchema = createContactSchema({
  limit: MAX_LENGTH.name,
  normalize: normalizeContactText,
  pattern: PHONE_PATTERN,
  messageKey: 'validation.phone',
});
export const websiteSchema = createContactSchema({
  limit: MAX_LENGTH.address,
  normalize: normalizeContactText,
  pattern: WEBSITE_PATTERN,
  messageKey: 'validation.website',
});

/** A `yyyy-MM-dd` date without a time zone. */
export const calendarDateSchema = v.pipe(
  v.string(),
  v.check(
    text => /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text)),
    () => t('validation.date'),
  ),
);

/** Returns the normalized input, or throws a UserError with the first issue's message. */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    const [issue] = result.issues;
    throw new UserError(
      `Invalid ${v.getDotPath(issue) ?? 'input'}: ${issue.message}`,
      {userMessage: issue.message},
    );
  }
  return result.output;
}
