import {createSelector} from '@reduxjs/toolkit';

import {buildReportContent, getContentHash} from '../../report/content';
import {
  selectLastReport,
  selectNextReportNumber,
} from '../../store/reportSelectors';
import {
  selectBusinessProfile,
  selectClient,
  selectJob,
  selectProperty,
} from '../../store/selectors';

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
