import {t} from '../languages/i18n';
import {UserError} from '../utils/UserError';

/** Maximum text lengths in Unicode code points, after trimming. */
export const MAX_LENGTH = {
  name: 80,
  roomName: 60,
  address: 200,
  email: 254,
  checklistItem: 120,
  note: 2000,
  issueDescription: 1000,
};

/** Maximum length of each list in a job record. */
export const MAX_COUNT_PER_JOB = {
  rooms: 60,
  photoPairs: 300,
  checklistItems: 1000,
  issues: 100,
};

/** Android cannot read a database row above about 2 MB. */
export const MAX_RECORD_BYTES = 1_900_000;
export const MAX_LOGO_BYTES = 5 * 1024 * 1024;
export const MAX_ANNOTATION_SHAPES = 100;
export const MAX_ANNOTATION_POINTS = 10_000;

export const STORED_PHOTO = {maxEdge: 2048, quality: 80, format: 'jpeg'};

/** Throws a UserError when a list of `job` exceeds MAX_COUNT_PER_JOB. */
export function assertJobWithinLimits(job) {
  for (const [listName, limit] of Object.entries(MAX_COUNT_PER_JOB)) {
    const count = job[listName].length;
    if (count > limit) {
      throw new UserError(
        `Job ${job.id} has ${count} ${listName}; the limit is ${limit}`,
        {userMessage: t(`limits.${listName}`, {limit})},
      );
    }
  }
}
