import {createSelector} from '@reduxjs/toolkit';
import {getHighestReportNumber} from '../domain/reports';
import {selectAppSettings} from './selectors';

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
  return Math.max(
    selectAppSettings(state).nextReportNumber,
    getHighestReportNumber(selectSortedReports(state)) + 1,
  );
}
