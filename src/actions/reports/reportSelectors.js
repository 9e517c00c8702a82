import {createSelector} from '@reduxjs/toolkit';

import {buildReportContent, getContentHash} from '../../report/content';
import {
  selectAppSettings,
  selectBusinessProfile,
  selectClient,
  selectJob,
  selectProperty,
} from '../../store/selectors';

export const selectReport = (state, reportId) => state.reports[reportId];

const getSentTime = report => (report.sentAt ? Date.parse(report.sentAt) : 0);

/** Newest first. */
export const selectSortedReports = createSelector(
  state => state.reports,
  reports =>
    Object.values(reports).sort(
      (first, second) =>
        getSentTime(second) - getSentTime(first) ||
        second.reportNumber - first.reportNumber,
    ),
);

/** A report's number follows the order of sending even when the clock was changed. */
export function selectLastReport(state, jobId) {
  return selectSortedReports(state)
    .filter(report => report.jobId === jobId)
    .sort((first, second) => second.reportNumber - first.reportNumber)[0];
}

/** An imported report may have a higher number than this phone's counter. */
export function selectNextReportNumber(state) {
  return selectSortedReports(state).reduce(
    (number, report) => Math.max(number, (report.reportNumber ?? 0) + 1),
    selectAppSettings(state).nextReportNumber,
  );
}

/** Returns `{records, content, contentHash}` of a job's report, or null for a deleted job. */
export const selectReportSource = createSelector(
  selectJob,
  (state, jobId) => selectClient(state, selectJob(state, jobId)?.clientId),
  (state, jobId) => selectProperty(state, selectJob(state, jobId)?.propertyId),
  selectBusinessProfile,
  (job, client, property, profile) => {
    if (!job) {
      return null;
    }
    const records = {job, client, property, profile};
    const content = buildReportContent(records);
    return {records, content, contentHash: getContentHash(content, job)};
  },
);

/** Returns the job's last report when sending now would repeat it, else null. */
export function selectRepeatedReport(state, {jobId, paper, layout}) {
  const report = selectLastReport(state, jobId);
  const isRepeated =
    selectJob(state, jobId)?.status === 'sent' &&
    report?.paper === paper &&
    report.layout === layout &&
    report.contentHash === selectReportSource(state, jobId).contentHash;
  return isRepeated ? report : null;
}

/** Returns the number that the job's report carries if it is sent now. */
export function selectReportNumber(state, options) {
  return (
    selectRepeatedReport(state, options)?.reportNumber ??
    selectNextReportNumber(state)
  );
}
