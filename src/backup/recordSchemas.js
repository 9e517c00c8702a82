import * as v from 'valibot';

import {
  addressSchema,
  createTextSchema,
  emailSchema,
  issueDescriptionSchema,
  labelSchema,
  noteSchema,
  optionalNameSchema,
  roomNameSchema,
} from '../domain/fieldSchemas';
import {MAX_LENGTH} from '../domain/limits';
import {
  businessProfileSchema,
  clientSchema,
  ISSUE_TYPES,
  JOB_STATUSES,
  LAYOUTS,
  PAPERS,
  PHOTO_SLOTS,
  propertySchema,
  roomTemplateSchema,
} from '../domain/schemas';
import {t} from '../languages/i18n';
import {
  editableShapesSchema,
  flagSchema,
  localTimeSchema,
  makeNullable,
  timestampSchema,
  visitDateSchema,
  withDefaultText,
} from './valueSchemas';

// The forms also require some text and check phone and website formats. A
// backup written by hand need not meet those rules, only the limits.
const websiteSchema = makeNullable(createTextSchema(MAX_LENGTH.address));
const checklistTextSchema = createTextSchema(MAX_LENGTH.checklistItem);
const titleSchema = withDefaultText(labelSchema, () =>
  t('common.defaultJobTitle'),
);

function createLibrarySchemas({id, uri}) {
  return {
    businessProfile: v.object({
      id,
      ...businessProfileSchema.entries,
      companyName: withDefaultText(labelSchema),
      phone: optionalNameSchema,
      website: websiteSchema,
      logoUri: makeNullable(uri),
    }),
    clients: v.object({
      id,
      ...clientSchema.entries,
      phone: optionalNameSchema,
      createdAt: timestampSchema,
    }),
    properties: v.object({
      id,
      clientId: id,
      label: withDefaultText(labelSchema, () =>
        t('storage.unreadableProperty'),
      ),
      addressText: addressSchema,
      roomLayout: propertySchema.entries.roomLayout,
    }),
    roomTemplates: v.object({
      id,
      ...roomTemplateSchema.entries,
      name: titleSchema,
    }),
    commonNotes: v.object({id, text: noteSchema, category: optionalNameSchema}),
    reports: v.object({
      id,
      jobId: id,
      paper: v.picklist(PAPERS),
      layout: v.picklist(LAYOUTS),
      pdfUri: uri,
      sentAt: makeNullable(timestampSchema),
      recipientEmail: emailSchema,
      countsTowardQuota: flagSchema,
      reportNumber: makeNullable(
        v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
      ),
      contentHash: makeNullable(v.string()),
      clientName: optionalNameSchema,
      propertyLabel: optionalNameSchema,
      visitDate: makeNullable(visitDateSchema),
    }),
  };
}

function createJobSchemas({id, uri}) {
  const optionalId = makeNullable(id);
  const optionalUri = makeNullable(uri);
  return {
    jobs: v.object({
      id,
      clientId: id,
      propertyId: id,
      title: titleSchema,
      visitDate: visitDateSchema,
      status: v.picklist(JOB_STATUSES),
      sourceJobId: optionalId,
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    }),
    rooms: v.object({
      id,
      jobId: id,
      name: roomNameSchema,
      order: v.pipe(v.number(), v.integer()),
      note: withDefaultText(noteSchema),
    }),
    photoPairs: v.object({
      id,
      roomId: id,
      label: withDefaultText(labelSchema),
      beforeUri: optionalUri,
      afterUri: optionalUri,
      beforeAnnotatedUri: optionalUri,
      afterAnnotatedUri: optionalUri,
    }),
    checklistItems: v.object({
      id,
      roomId: id,
      text: checklistTextSchema,
      done: flagSchema,
    }),
    issues: v.object({
      id,
      jobId: id,
      type: v.picklist(ISSUE_TYPES),
      description: withDefaultText(issueDescriptionSchema),
      isPreExisting: flagSchema,
      roomId: optionalId,
      photoPairId: optionalId,
      photoSlot: makeNullable(v.picklist(PHOTO_SLOTS)),
      photoUri: optionalUri,
      annotatedUri: optionalUri,
    }),
    photoMetadata: v.object({
      uri,
      jobId: id,
      capturedAt: makeNullable(localTimeSchema),
      captureSource: v.nullish(v.picklist(['camera', 'library']), 'library'),
    }),
    annotations: v.object({
      photoUri: uri,
      jobId: id,
      shapes: editableShapesSchema,
    }),
  };
}

/**
 * Returns the schema of `businessProfile` and of one record of each list in
 * data.json. Their output has every field of the state and no other.
 * @param storedNames See `createStoredNames`.
 */
export function createRecordSchemas({getStoredId, getStoredUri}) {
  const nameSchemas = {
    id: v.pipe(v.string(), v.nonEmpty(), v.transform(getStoredId)),
    uri: v.pipe(v.string(), v.transform(getStoredUri)),
  };
  return {
    ...createLibrarySchemas(nameSchemas),
    ...createJobSchemas(nameSchemas),
  };
}
