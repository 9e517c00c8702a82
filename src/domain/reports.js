/** Returns 0 when no report has a number. */
export function getHighestReportNumber(reports) {
  return reports.reduce(
    (highest, {reportNumber}) => Math.max(highest, reportNumber ?? 0),
    0,
  );
}
