import fs from 'node:fs';
import {pressButton} from '../../automation/controls';
import {seedLongTextLibrary} from '../../sampleData/seedLongTextLibrary';
import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';
import {
  addSentReport,
  seedReportHistory,
  seedSentReport,
} from '../../sampleData/seedSentReports';

const SLOW_OPERATION_MS = 20000;

/** Returns a seed that stores `getChanges(library)` over the sample library. */
const seedWith = getChanges => async services => {
  const library = await seedSampleLibrary(services);
  await library.saveRecords(getChanges(library));
  return library;
};

async function seedLongTextReport(services) {
  const library = await seedLongTextLibrary(services);
  return {...library, report: await addSentReport(library, library.jobs[0])};
}

const navigateToPreview = ({navigate, seeded}, jobName = 'draft') =>
  navigate('ReportPreview', {jobId: seeded.jobs[jobName].id});

async function openPreview(app, jobName) {
  await navigateToPreview(app, jobName);
  await app.page.frameLocator('iframe').getByText('Prepared for').waitFor();
}

async function openViewer({navigate, page, seeded}) {
  await navigate('ReportViewer', {reportId: seeded.report.id});
  await page.locator('canvas').first().waitFor();
}

const previewScenarios = [
  {name: 'report-preview', run: app => openPreview(app, 'ready')},
  {
    name: 'report-preview-already-sent',
    seed: seedSentReport,
    run: app => openPreview(app, 'sent'),
  },
  {
    name: 'report-preview-format',
    // Only large text moves the format controls behind a button.
    textScale: 2,
    async run(app) {
      await openPreview(app, 'ready');
      await pressButton(app.page, 'Paper size and layout');
    },
  },
  {name: 'report-preview-missing', run: openPreview},
  {
    name: 'report-preview-missing-menu',
    async run(app) {
      await openPreview(app);
      await pressButton(app.page, 'Fix');
    },
  },
  {
    name: 'report-preview-notices',
    seed: seedWith(({files, jobs}) => {
      fs.writeFileSync(files.getPath(jobs.draft.photoPairs[0].afterUri), '');
      return {
        businessProfile: {
          companyName: '',
          logoUri: null,
          phone: null,
          email: null,
          website: null,
        },
        entitlement: {freeSendsUsed: 3},
      };
    }),
    run: openPreview,
  },
  {
    name: 'report-preview-preparing',
    async run(app) {
      app.services.faults.setDelay('imageProcessor.resizeImage', 1500);
      await navigateToPreview(app);
      await app.page.getByText(/^[1-8] of 9 photos$/).waitFor();
    },
  },
  {
    name: 'report-preview-creating',
    async run(app) {
      await openPreview(app, 'ready');
      app.services.faults.setDelay(
        'pdfGenerator.generatePdf',
        SLOW_OPERATION_MS,
      );
      await pressButton(app.page, 'Send to client');
    },
  },
  {
    name: 'report-preview-sent',
    async run(app) {
      await openPreview(app, 'ready');
      app.services.shareService.setNextOutcome('completed');
      await pressButton(app.page, 'Send to client');
      await app.page.getByRole('dialog', {name: 'Report sent'}).waitFor();
    },
  },
  {
    name: 'report-preview-no-rooms',
    seed: seedWith(({jobs: {draft}}) => ({
      jobs: {
        [draft.id]: {
          ...draft,
          rooms: [],
          photoPairs: [],
          checklistItems: [],
          issues: [],
        },
      },
    })),
    run: navigateToPreview,
  },
  {
    name: 'report-preview-failed',
    async run(app) {
      app.services.faults.setDiskFull(true);
      await navigateToPreview(app);
      await app.page.getByText('The report couldn’t be made').waitFor();
    },
  },
];

const historyScenarios = [
  {
    name: 'report-history-empty',
    run: ({navigate}) => navigate('ReportHistory'),
  },
  {
    name: 'report-history',
    seed: seedReportHistory,
    run: ({navigate}) => navigate('ReportHistory'),
  },
  {
    name: 'report-history-no-match',
    seed: seedReportHistory,
    async run({navigate, page}) {
      await navigate('ReportHistory');
      await page.getByPlaceholder('Search reports').fill('Lighthouse');
    },
  },
  {
    name: 'report-history-long-text',
    seed: seedLongTextReport,
    run: ({navigate}) => navigate('ReportHistory'),
  },
  {name: 'report-viewer-long-text', seed: seedLongTextReport, run: openViewer},
  {
    name: 'report-viewer-loading',
    seed: seedSentReport,
    async run({services, navigate, readState}) {
      const [reportId] = Object.keys((await readState()).reports);
      services.faults.setDelay('fileSystem.exists', 20000);
      await navigate('ReportViewer', {reportId});
    },
  },
  {name: 'report-viewer', seed: seedSentReport, run: openViewer},
  {
    name: 'report-viewer-delete',
    seed: seedSentReport,
    async run(app) {
      await openViewer(app);
      await pressButton(app.page, 'Delete report');
    },
  },
  {
    name: 'report-viewer-missing-file',
    seed: seedSentReport,
    async run({navigate, page, seeded}) {
      await seeded.files.removeFiles([seeded.report.pdfUri]);
      await navigate('ReportViewer', {reportId: seeded.report.id});
      await page.getByText('This PDF can’t be opened').waitFor();
    },
  },
];

export const scenarios = [...previewScenarios, ...historyScenarios].map(
  scenario => ({
    seed: seedSampleLibrary,
    ...scenario,
  }),
);
