import {subDays} from 'date-fns/subDays';

import {getBackupReminderReason} from '../../src/domain/backupReminder';

const NOW = new Date('2026-03-01T12:00:00Z');

const getTimeBefore = dayCount => subDays(NOW, dayCount).toISOString();
const createJobs = (length, ageInDays) =>
  Array.from({length}, () => ({createdAt: getTimeBefore(ageInDays)}));

test.each([
  ['no jobs', [], {lastBackupAt: getTimeBefore(90)}, null],
  ['9 jobs and no backup', createJobs(9, 29), {}, null],
  ['10 jobs and no backup', createJobs(10, 1), {}, 'newJobs'],
  ['a first job 30 days ago', createJobs(1, 30), {}, 'elapsedDays'],
  [
    '10 jobs before the last backup',
    createJobs(10, 40),
    {lastBackupAt: getTimeBefore(29)},
    null,
  ],
  [
    '10 jobs after the last backup',
    createJobs(10, 1),
    {lastBackupAt: getTimeBefore(2)},
    'newJobs',
  ],
  [
    'a backup 30 days ago',
    createJobs(1, 40),
    {lastBackupAt: getTimeBefore(30)},
    'elapsedDays',
  ],
  [
    'a dismissal after an old backup',
    createJobs(10, 2),
    {
      lastBackupAt: getTimeBefore(90),
      backupReminderDismissedAt: getTimeBefore(1),
    },
    null,
  ],
])('with %s', (_, jobs, appSettings, expectedReason) => {
  expect(getBackupReminderReason(jobs, appSettings, NOW)).toBe(expectedReason);
});
