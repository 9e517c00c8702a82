import {t} from '../languages/i18n';
import {mergeFields} from '../utils/collections';
import {createId} from '../utils/createId';
import {toCalendarDate} from '../utils/dates';
import {getRoomChecklist} from './checklists';
import {parseInput} from './fieldSchemas';
import {assertJobWithinLimits} from './limits';
import {getRoomPairs} from './photoPairs';
import {pruneMetadata} from './photos';
import {addRoom} from './rooms';
import {jobDetailsSchema} from './schemas';

/** The lists of records that a job holds. */
export const JOB_LIST_NAMES = [
  'rooms',
  'photoPairs',
  'checklistItems',
  'issues',
  'photoMetadata',
];

/**
 * Builds a draft job dated `now`.
 * @param {{name: string, checklist?: string[], pairLabels?: string[]}[]} options.rooms
 */
export function buildJob({
  clientId,
  propertyId,
  title = t('common.defaultJobTitle'),
  rooms,
  sourceJobId = null,
  now = new Date(),
}) {
  const emptyJob = {
    id: createId(),
    clientId,
    propertyId,
    ...parseInput(jobDetailsSchema, {title, visitDate: toCalendarDate(now)}),
    status: 'draft',
    sourceJobId,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    rooms: [],
    photoPairs: [],
    checklistItems: [],
    issues: [],
    photoMetadata: [],
  };
  const job = rooms.reduce((result, room) => addRoom(result, room), emptyJob);
  assertJobWithinLimits(job);
  return job;
}

/** Returns the `buildJob` options that repeat `job` without photos, ticks, notes or issues. */
export function getJobStructure(job) {
  return {
    clientId: job.clientId,
    propertyId: job.propertyId,
    title: job.title,
    sourceJobId: job.id,
    rooms: job.rooms.map(room => ({
      name: room.name,
      checklist: getRoomChecklist(job, room.id).map(item => item.text),
      pairLabels: getRoomPairs(job, room.id).map(pair => pair.label),
    })),
  };
}

export function setJobDetails(
  job,
  {title = job.title, visitDate = job.visitDate},
) {
  return mergeFields(job, parseInput(jobDetailsSchema, {title, visitDate}));
}

/** Applies the rules that follow every change to a job's content. */
export function finishJobEdit(job, now) {
  assertJobWithinLimits(job);
  return {
    ...pruneMetadata(job),
    status: job.status === 'sent' ? 'ready' : job.status,
    updatedAt: now.toISOString(),
  };
}
