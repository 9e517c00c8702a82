import * as v from 'valibot';

import {
  addressSchema,
  calendarDateSchema,
  checklistTextSchema,
  emailSchema,
  issueDescriptionSchema,
  labelSchema,
  nameSchema,
  optionalNameSchema,
  phoneSchema,
  requiredNoteSchema,
  roomNameSchema,
  websiteSchema,
} from './fieldSchemas';
import {t} from '../languages/i18n';
import {MAX_COUNT_PER_JOB} from './limits';

export const PAPERS = ['A4', 'Letter'];
export const LAYOUTS = ['sideBySide', 'largePhoto'];
export const PHOTO_SLOTS = ['before', 'after'];
export const JOB_STATUSES = ['draft', 'ready', 'sent'];
export const ISSUE_TYPES = ['stain', 'damage', 'excluded', 'attention'];

function createRoomListSchema(roomSchema) {
  const limit = MAX_COUNT_PER_JOB.rooms;
  return v.pipe(
    v.array(roomSchema),
    v.maxLength(limit, () => t('limits.rooms', {limit})),
  );
}

// Each schema below covers the fields of an entity that the user edits.

/** `companyName` may be empty: the defaults can be saved before the profile is filled in. */
export const businessProfileSchema = v.object({
  companyName: labelSchema,
  phone: phoneSchema,
  email: emailSchema,
  website: websiteSchema,
  defaultPaper: v.picklist(PAPERS),
  defaultLayout: v.picklist(LAYOUTS),
});

export const clientSchema = v.object({
  name: nameSchema,
  email: emailSchema,
  phone: phoneSchema,
});

export const propertySchema = v.object({
  label: nameSchema,
  addressText: addressSchema,
  roomLayout: v.nullish(createRoomListSchema(roomNameSchema), () => []),
});

export const roomTemplateSchema = v.object({
  name: nameSchema,
  rooms: v.pipe(
    createRoomListSchema(
      v.object({name: roomNameSchema, checklist: v.array(checklistTextSchema)}),
    ),
    v.check(
      rooms =>
        rooms.flatMap(room => room.checklist).length <=
        MAX_COUNT_PER_JOB.checklistItems,
      () =>
        t('limits.checklistItems', {limit: MAX_COUNT_PER_JOB.checklistItems}),
    ),
  ),
});

export const commonNoteSchema = v.object({
  text: requiredNoteSchema,
  category: optionalNameSchema,
});

export const jobDetailsSchema = v.object({
  title: nameSchema,
  visitDate: calendarDateSchema,
});

export const issueSchema = v.object({
  type: v.picklist(ISSUE_TYPES),
  description: issueDescriptionSchema,
  isPreExisting: v.nullish(v.boolean(), false),
  roomId: v.nullish(v.string(), null),
  photoPairId: v.nullish(v.string(), null),
  photoSlot: v.nullish(v.picklist(PHOTO_SLOTS), null),
});
