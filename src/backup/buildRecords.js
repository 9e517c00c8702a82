import {JOB_LIST_NAMES} from '../domain/jobs';
import {assertJobWithinLimits, MAX_RECORD_BYTES} from '../domain/limits';
import {pruneMetadata} from '../domain/photos';
import {getHighestReportNumber} from '../domain/reports';
import {groupBy, indexById} from '../utils/collections';
import {assertReferences} from './assertReferences';
import {BackupError} from './BackupError';
import {forEachWithYield} from './forEachWithYield';

const hasText = record => record.text !== '';

function assertRecordSize(record, location) {
  const size = new TextEncoder().encode(JSON.stringify(record)).length;
  if (size > MAX_RECORD_BYTES) {
    throw new BackupError(
      'recordTooLarge',
      `${location} has ${size} bytes; the limit is ${MAX_RECORD_BYTES}`,
      {location},
    );
  }
}

function assertJobStorable(job, location) {
  try {
    assertJobWithinLimits(job);
  } catch (error) {
    throw new BackupError('jobTooLarge', error.message, {
      title: job.title,
      rule: error.userMessage,
    });
  }
  assertRecordSize(job, location);
}

/** Clears the fields that describe a photo which the record does not have. */
function removeUnusedFields(job) {
  return pruneMetadata({
    ...job,
    photoPairs: job.photoPairs.map(pair => ({
      ...pair,
      beforeAnnotatedUri: pair.beforeUri && pair.beforeAnnotatedUri,
      afterAnnotatedUri: pair.afterUri && pair.afterAnnotatedUri,
    })),
    issues: job.issues.map(issue => ({
      ...issue,
      annotatedUri: issue.photoUri && issue.annotatedUri,
    })),
  });
}

async function buildJobs(data, onProgress) {
  const rooms = indexById(data.rooms);
  const getJobId = record => record.jobId ?? rooms[record.roomId].jobId;
  const groups = JOB_LIST_NAMES.map(name => [
    name,
    groupBy(data[name], getJobId),
  ]);
  const jobs = {};
  await forEachWithYield(data.jobs, onProgress, (fields, index) => {
    const lists = Object.fromEntries(
      groups.map(([name, recordsByJobId]) => [
        name,
        recordsByJobId.get(fields.id) ?? [],
      ]),
    );
    jobs[fields.id] = removeUnusedFields({
      ...fields,
      ...lists,
      rooms: lists.rooms
        .sort((first, second) => first.order - second.order)
        .map((room, order) => ({...room, order})),
      checklistItems: lists.checklistItems.filter(hasText),
    });
    assertJobStorable(jobs[fields.id], `jobs[${index}]`);
  });
  return jobs;
}

/** Fills the fields that a report copies from its job, and numbers those without a number. */
function completeReports(reports, {jobs, clients, properties}) {
  let highestNumber = getHighestReportNumber(reports);
  return reports.map((report, index) => {
    assertRecordSize(report, `reports[${index}]`);
    const job = jobs[report.jobId];
    return {
      ...report,
      reportNumber: report.reportNumber ?? (highestNumber += 1),
      clientName: report.clientName ?? clients[job?.clientId]?.name ?? null,
      propertyLabel:
        report.propertyLabel ?? properties[job?.propertyId]?.label ?? null,
      visitDate: report.visitDate ?? job?.visitDate ?? null,
    };
  });
}

/** Converts the result of `parseBackupData` to the state's collections and `businessProfile`. */
export async function buildRecords(data, onProgress) {
  assertReferences(data);
  const records = {
    businessProfile: data.businessProfile,
    clients: indexById(data.clients),
    properties: indexById(data.properties),
    roomTemplates: indexById(data.roomTemplates),
    commonNotes: indexById(data.commonNotes.filter(hasText)),
    jobs: await buildJobs(data, onProgress),
    annotations: Object.fromEntries(
      data.annotations
        .filter(annotation => annotation.shapes?.length > 0)
        .map(annotation => [annotation.photoUri, annotation]),
    ),
  };
  return {
    ...records,
    reports: indexById(completeReports(data.reports, records)),
  };
}
