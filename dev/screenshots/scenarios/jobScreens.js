import {buildSampleJob} from '../../sampleData/sampleRecords';
import {seedFullJob} from '../../sampleData/seedFullJob';
import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';
import {seedSentReport} from '../../sampleData/seedSentReports';

const withJob = (seedLibrary, jobName) => async services => {
  const library = await seedLibrary(services);
  return {...library, job: library.jobs[jobName]};
};
const seedDraft = withJob(seedSampleLibrary, 'draft');
const seedSent = withJob(seedSentReport, 'sent');

const withNewJob = rooms => async services => {
  const library = await seedSampleLibrary(services);
  const job = buildSampleJob(library.properties.cottage, {daysAgo: 0, rooms});
  await library.saveRecords({jobs: {[job.id]: job}});
  return {...library, job};
};
const seedOneRoom = withNewJob([{name: 'Kitchen'}]);

const seedSkippedBefore = async services => {
  const library = await seedDraft(services);
  const photoPairs = library.job.photoPairs.map((pair, index) => ({
    ...pair,
    beforeUri: index === 1 ? null : pair.beforeUri,
    afterUri: null,
  }));
  await library.saveRecords({
    jobs: {[library.job.id]: {...library.job, photoPairs}},
  });
  return library;
};

const openJob = ({navigate, seeded: {job}}) =>
  navigate('JobDetail', {jobId: job.id});
const openRoom =
  index =>
  ({navigate, seeded: {job}}) =>
    navigate('RoomDetail', {jobId: job.id, roomId: job.rooms[index].id});
const openIssue =
  index =>
  ({navigate, seeded: {job}}) =>
    navigate('IssueEditor', {jobId: job.id, issueId: job.issues[index]?.id});
const openNewIssue = openIssue(null);
const press =
  name =>
  ({page}) =>
    page.getByRole('button', {name}).first().click();
const typeText =
  (name, text) =>
  ({page}) =>
    page.getByRole('textbox', {name}).fill(text);

async function scrollToEnd({page}) {
  await page.getByRole('button', {name: 'More actions'}).hover();
  await page.mouse.move(100, 300);
  // A recycling list grows as its rows are measured.
  for (let count = 0; count < 3; count++) {
    await page.mouse.wheel(0, 50000);
    await page.waitForTimeout(200);
  }
}

function createScenario(name, seed, ...steps) {
  return {
    name,
    seed,
    async run(app) {
      for (const step of steps) {
        await step(app);
      }
    },
  };
}

const openMenu = press('More actions');

export const scenarios = [
  ['job-detail-draft', seedDraft, openJob],
  ['job-detail-issues', seedDraft, openJob, scrollToEnd],
  ['job-detail-skipped-before', seedSkippedBefore, openJob],
  ['job-detail-sent', seedSent, openJob],
  ['job-detail-ready', withJob(seedSampleLibrary, 'ready'), openJob],
  ['job-detail-add-room', withNewJob([]), openJob, press('Add room')],
  ['job-detail-new', seedOneRoom, openJob],
  ['job-detail-empty', withNewJob([]), openJob],
  ['job-detail-longest', seedFullJob, openJob],
  ['job-detail-ticked', seedDraft, openJob, press('Tick all')],
  ['job-detail-menu', seedDraft, openJob, openMenu],
  ['job-detail-date', seedDraft, openJob, openMenu, press('Change visit date')],
  ['job-detail-delete', seedDraft, openJob, openMenu, press('Delete job')],
  ['job-detail-reorder', seedDraft, openJob, press('Reorder')],
  ['job-detail-reorder-longest', seedFullJob, openJob, press('Reorder')],
  ['room-detail-missing', seedDraft, openRoom(3)],
  ['room-detail-finished', seedDraft, openRoom(0)],
  ['room-detail-note', seedDraft, openRoom(0), scrollToEnd],
  ['room-detail-new', seedOneRoom, openRoom(0)],
  [
    'room-detail-no-pairs',
    withNewJob([{name: 'Bins', pairLabels: []}]),
    openRoom(0),
  ],
  ['room-detail-longest', seedFullJob, openRoom(0)],
  ['room-detail-second-pair', seedDraft, openRoom(0), press('Add pair')],
  ['room-detail-menu', seedDraft, openRoom(0), openMenu],
  [
    'room-detail-delete',
    seedDraft,
    openRoom(0),
    openMenu,
    press('Delete room'),
  ],
  ['room-detail-replace', seedDraft, openRoom(0), press('Replace After photo')],
  ['room-detail-item-menu', seedDraft, openRoom(0), press('Actions for')],
  ['room-detail-pair-menu', seedDraft, openRoom(0), press('Pair actions')],
  [
    'room-detail-pair-delete',
    seedDraft,
    openRoom(0),
    press('Pair actions'),
    press('Delete pair'),
  ],
  [
    'room-detail-rename',
    seedDraft,
    openRoom(0),
    openMenu,
    press('Rename room'),
  ],
  ['room-detail-common-notes', seedDraft, openRoom(0), press('Common notes')],
  [
    'room-detail-note-error',
    seedDraft,
    openRoom(3),
    typeText('Note', 'Dusted twice. '.repeat(150)),
  ],
  ['issue-editor-new', seedDraft, openNewIssue],
  ['issue-editor-error', seedDraft, openNewIssue, press('Save issue')],
  ['issue-editor-photo', seedDraft, openIssue(0)],
  ['issue-editor-longest', seedFullJob, openIssue(0)],
  ['issue-editor-limit', seedFullJob, openNewIssue],
  ['issue-editor-delete', seedDraft, openIssue(0), press('Delete issue')],
  [
    'issue-editor-discard',
    seedDraft,
    openNewIssue,
    typeText('Description', 'Cracked tile'),
    press('Close'),
  ],
  ['issue-editor-rooms', seedDraft, openNewIssue, press('Room:')],
  ['issue-editor-job-photos', seedDraft, openNewIssue, press('From this job')],
].map(definition => createScenario(...definition));
