import {addMinutes} from 'date-fns/addMinutes';
import {subDays} from 'date-fns/subDays';
import {sendReport} from '../../src/actions/reports/sendReport';
import {seedSampleLibrary} from './seedSampleLibrary';

const MINUTES_UNTIL_SENT = 150;

/** Sends the report of `job`, which uses one free send, and dates it just after the visit. */
export async function addSentReport({store, saveRecords}, job) {
  const result = await store.dispatch(
    sendReport({
      jobId: job.id,
      paper: 'A4',
      layout: 'sideBySide',
      channel: 'mail',
    }),
  );
  const sentAt = addMinutes(job.createdAt, MINUTES_UNTIL_SENT).toISOString();
  const report = {...result.report, sentAt};
  await saveRecords({reports: {[report.id]: report}});
  return report;
}

/** Resolves to the result of `seedSampleLibrary` with the `report` of `jobs.sent`. */
export async function seedSentReport(services) {
  const library = await seedSampleLibrary(services);
  return {...library, report: await addSentReport(library, library.jobs.sent)};
}

/** Seeds the sample library with a report for each of its two sent jobs. */
export async function seedSentReports(services) {
  const library = await seedSampleLibrary(services);
  await addSentReport(library, library.jobs.olderSent);
  await addSentReport(library, library.jobs.sent);
}

/** Adds a later report for each sample property. They all share one PDF. */
export async function seedReportHistory(services) {
  const library = await seedSentReport(services);
  const {clients, properties} = library.store.getState();
  const reports = Object.values(properties).map((property, index) => ({
    ...library.report,
    id: `later-${index}`,
    jobId: `deleted-${index}`,
    reportNumber: index + 2,
    sentAt: subDays(new Date(), 2 - Math.ceil(index / 2)).toISOString(),
    clientName: clients[property.clientId].name,
    recipientEmail: clients[property.clientId].email,
    propertyLabel: property.label,
  }));
  await library.saveRecords({
    reports: Object.fromEntries(reports.map(report => [report.id, report])),
  });
  return library;
}
