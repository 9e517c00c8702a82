import {subDays} from 'date-fns/subDays';
import {sendReport} from '../../src/actions/reports/sendReport';
import {seedSampleLibrary} from './seedSampleLibrary';

/**
 * Seeds the sample library and sends the report of `jobs.sent`, which uses one
 * free send. Resolves to the result of `seedSampleLibrary` with that `report`.
 */
export async function seedSentReport(services) {
  const library = await seedSampleLibrary(services);
  const {report} = await library.store.dispatch(
    sendReport({
      jobId: library.jobs.sent.id,
      paper: 'A4',
      layout: 'sideBySide',
      channel: 'mail',
    }),
  );
  return {...library, report};
}

/** Adds an earlier report for each sample property. They all share one PDF. */
export async function seedReportHistory(services) {
  const library = await seedSentReport(services);
  const {clients, properties} = library.store.getState();
  const reports = Object.values(properties).map((property, index) => ({
    ...library.report,
    id: `earlier-${index}`,
    jobId: `deleted-${index}`,
    reportNumber: 41 - index,
    sentAt: subDays(new Date(), Math.ceil(index / 2) * 3 + 1).toISOString(),
    clientName: clients[property.clientId].name,
    recipientEmail: clients[property.clientId].email,
    propertyLabel: property.label,
  }));
  await library.saveRecords({
    reports: Object.fromEntries(reports.map(report => [report.id, report])),
  });
  return library;
}
