import {differenceInDays} from 'date-fns/differenceInDays';

const REMINDER_JOB_COUNT = 10;
const REMINDER_DAY_COUNT = 30;

/**
 * Returns why a backup is due, or null. Both counts start at the last backup or
 * the last dismissal, whichever is later, and otherwise at the first job.
 * @param {{createdAt: string}[]} jobs
 * @param {Date} now
 * @returns {?('newJobs' | 'elapsedDays')}
 */
export function getBackupReminderReason(jobs, appSettings, now) {
  if (jobs.length === 0) {
    return null;
  }
  const {lastBackupAt, backupReminderDismissedAt} = appSettings;
  const resetAt = [lastBackupAt, backupReminderDismissedAt]
    .filter(Boolean)
    .sort()
    .pop();
  const newJobs = jobs.filter(job => !resetAt || job.createdAt > resetAt);
  if (newJobs.length >= REMINDER_JOB_COUNT) {
    return 'newJobs';
  }
  const startedAt = resetAt ?? newJobs.map(job => job.createdAt).sort()[0];
  return differenceInDays(now, startedAt) >= REMINDER_DAY_COUNT
    ? 'elapsedDays'
    : null;
}
