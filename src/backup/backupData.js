import {JOB_LIST_NAMES} from '../domain/jobs';
import {listOriginalPhotoUris} from '../domain/photos';

export const BACKUP_SCHEMA_VERSION = 1;

function omitJobLists(job) {
  return Object.fromEntries(
    Object.entries(job).filter(([name]) => !JOB_LIST_NAMES.includes(name)),
  );
}

/** Returns the content of data.json. The entitlement and the app settings stay on the phone. */
export function createBackupData(records) {
  const jobs = Object.values(records.jobs);
  return {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    businessProfile: records.businessProfile,
    clients: Object.values(records.clients),
    properties: Object.values(records.properties),
    roomTemplates: Object.values(records.roomTemplates),
    commonNotes: Object.values(records.commonNotes),
    jobs: jobs.map(omitJobLists),
    ...Object.fromEntries(
      JOB_LIST_NAMES.map(name => [name, jobs.flatMap(job => job[name])]),
    ),
    reports: Object.values(records.reports),
    annotations: Object.values(records.annotations),
  };
}

/** Returns the numbers that describe a library to its user. */
export function countRecords({jobs, clients, reports}) {
  return {
    jobs: Object.keys(jobs).length,
    photos: Object.values(jobs).flatMap(listOriginalPhotoUris).length,
    clients: Object.keys(clients).length,
    reports: Object.keys(reports).length,
  };
}
