import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {writeReportPdf} from '../src/actions/reports/writeReportPdf';
import {createDefaultBusinessProfile} from '../src/domain/businessProfile';
import {LAYOUTS, PAPERS} from '../src/domain/schemas';
import {openLibrary} from '../src/store/openLibrary';
import {importBackupFile} from './backup/importBackupFile';
import {runWithFakeServices} from './fakes/runWithFakeServices';

const USAGE = `Usage: npm run render-report -- --backup FILE --job ID [--paper ${PAPERS.join('|')}] [--layout ${LAYOUTS.join('|')}] --output FILE`;
const OPTION_NAMES = ['backup', 'job', 'paper', 'layout', 'output'];

/** npm runs a script in the project's root; INIT_CWD is where it was called. */
const resolvePath = filePath =>
  path.resolve(process.env.INIT_CWD ?? '', filePath);

function parseOptions() {
  const {values} = parseArgs({
    options: Object.fromEntries(
      OPTION_NAMES.map(name => [name, {type: 'string'}]),
    ),
  });
  const {backup, job, paper, layout, output} = values;
  const hasValidFormat =
    [undefined, ...PAPERS].includes(paper) &&
    [undefined, ...LAYOUTS].includes(layout);
  if (!backup || !job || !output || !hasValidFormat) {
    throw new Error(USAGE);
  }
  const backupPath = resolvePath(backup);
  if (!fs.statSync(backupPath, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`--backup ${backupPath} is not a file`);
  }
  return {
    backupPath,
    backupJobId: job,
    paper,
    layout,
    outputPath: resolvePath(output),
  };
}

async function renderReport(
  services,
  {backupPath, backupJobId, paper, layout, outputPath},
) {
  const {getStoredId, missingFileCount} = await importBackupFile(
    services,
    backupPath,
  );
  const {store} = await openLibrary(services);
  const {jobs, businessProfile} = store.getState();
  const jobId = getStoredId(backupJobId);
  if (!jobs[jobId]) {
    throw new Error(`The backup has no job with the identifier ${backupJobId}`);
  }
  const profile =
    businessProfile ??
    createDefaultBusinessProfile(services.device.getLocale());
  const pdf = await store.dispatch(
    writeReportPdf({
      jobId,
      paper: paper ?? profile.defaultPaper,
      layout: layout ?? profile.defaultLayout,
    }),
  );
  fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  fs.copyFileSync(pdf.path, outputPath);
  console.log(`Wrote ${outputPath} (pages: ${pdf.pageCount})`);
  if (missingFileCount > 0 || pdf.unreadableUris.length > 0) {
    console.warn(
      `Files missing from the backup: ${missingFileCount}; unreadable images in this report: ${pdf.unreadableUris.length}`,
    );
  }
}

async function main() {
  const options = parseOptions();
  await runWithFakeServices(services => renderReport(services, options));
}

main().catch(error => {
  console.error(error.userMessage ?? error.message);
  process.exitCode = 1;
});
