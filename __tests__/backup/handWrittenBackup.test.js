import fs from 'node:fs';

import {copyJobStructure, deleteJob} from '../../src/actions/jobs';
import {getJobStructure, buildJob} from '../../src/domain/jobs';
import {getMissingPhotoCount} from '../../src/domain/progress';
import {importArchive} from './support/archives';
import {
  CLIENT,
  createHandWrittenBackup,
  ISSUE,
  ITEM,
  JOB,
  PAIR,
  PROPERTY,
  REPORT,
  ROOM,
} from './support/handWrittenBackup';

async function importLists(lists, extraEntries) {
  const library = await importArchive(
    createHandWrittenBackup(lists, extraEntries),
  );
  const state = library.store.getState();
  const readFile = uri => fs.readFileSync(library.files.getPath(uri), 'utf8');
  return {...library, state, job: Object.values(state.jobs)[0], readFile};
}

test('gives a job and its pairs every field that the app’s own have', async () => {
  const {job} = await importLists();

  const expectedJob = buildJob(getJobStructure(job));
  expect(Object.keys(job).sort()).toEqual(Object.keys(expectedJob).sort());
  expect(Object.keys(job.photoPairs[0])).toEqual(
    Object.keys(expectedJob.photoPairs[0]),
  );
});

test('fills absent optional fields with their defaults', async () => {
  const {job} = await importLists();

  expect(job.issues).toEqual([
    {
      ...ISSUE,
      isPreExisting: false,
      roomId: null,
      photoPairId: null,
      photoSlot: null,
      photoUri: null,
      annotatedUri: null,
    },
  ]);
});

test('treats an empty URI as an empty slot', async () => {
  const {job, backup} = await importLists({
    photoPairs: [{...PAIR, afterUri: ''}],
  });

  expect(job.photoPairs[0].afterUri).toBeNull();
  expect(backup.missingFileCount).toBe(0);
});

test('sorts rooms by their order and numbers them from 0', async () => {
  const {job} = await importLists({
    rooms: [
      {...ROOM, order: 20},
      {...ROOM, id: 'room2', name: 'Hall', order: 10},
    ],
  });

  expect(job.rooms).toMatchObject([
    {name: 'Hall', order: 0},
    {name: 'Kitchen', order: 1},
  ]);
});

test('accepts a job without rooms', async () => {
  const {job} = await importLists({
    rooms: [],
    photoPairs: [],
    checklistItems: [],
  });

  expect(job).toMatchObject({id: JOB.id, rooms: [], photoPairs: []});
});

test('converts timestamps to UTC and keeps the visit date as it is written', async () => {
  const localTime = '2026-03-01T23:30:00-08:00';
  const {job} = await importLists({
    jobs: [{...JOB, createdAt: localTime, visitDate: localTime}],
  });

  expect(job).toMatchObject({
    createdAt: '2026-03-02T07:30:00.000Z',
    visitDate: '2026-03-01',
  });
});

test('drops blank checklist items, so that the job can be copied', async () => {
  const {store} = await importLists({
    checklistItems: [ITEM, {...ITEM, id: 'item2', text: ' '}],
  });

  const copyId = await store.dispatch(copyJobStructure(JOB.id));

  expect(store.getState().jobs[copyId].checklistItems).toHaveLength(1);
});

test.each([
  '__proto__',
  'constructor',
  '../a/b',
  'a\0b',
  '\ud800',
  '7',
  'x'.repeat(5000),
])('keeps records connected when each has the identifier %#', async id => {
  const {state, job} = await importLists({
    clients: [{...CLIENT, id}],
    properties: [{...PROPERTY, id, clientId: id}],
    jobs: [{...JOB, id, clientId: id, propertyId: id}],
    rooms: [{...ROOM, id, jobId: id}],
    photoPairs: [{...PAIR, id, roomId: id}],
    checklistItems: [{...ITEM, id, roomId: id}],
    issues: [{...ISSUE, id, jobId: id, roomId: id, photoPairId: id}],
    reports: [{...REPORT, id, jobId: id}],
  });

  expect(state.clients[job.clientId].name).toBe(CLIENT.name);
  expect(state.properties[job.propertyId].label).toBe(PROPERTY.label);
  expect(job.photoPairs[0].roomId).toBe(job.rooms[0].id);
  expect(job.issues[0].photoPairId).toBe(job.photoPairs[0].id);
  expect(Object.values(state.reports)[0].jobId).toBe(job.id);
});

test.each([
  'photos/front door #1 100%.JPG',
  'photos/Küche/前.jpeg',
  'photos/BEFORE.jpg',
  'photos/no-extension',
  `photos/${'a'.repeat(300)}.jpg`,
])('stores the file %s under a plain name', async name => {
  const {job, readFile} = await importLists(
    {photoPairs: [{...PAIR, afterUri: name}]},
    {[name]: 'after bytes'},
  );

  const {beforeUri, afterUri} = job.photoPairs[0];
  expect(afterUri).toMatch(/^photos\/[a-z0-9]+\.jpg$/);
  expect([beforeUri, afterUri].map(readFile)).toEqual([
    'before bytes',
    'after bytes',
  ]);
});

test('finds a file whose accents macOS decomposed', async () => {
  const name = 'photos/Küche.jpg';
  const {job, readFile} = await importLists(
    {photoPairs: [{...PAIR, afterUri: name}]},
    {[name.normalize('NFD')]: 'after bytes'},
  );

  expect(readFile(job.photoPairs[0].afterUri)).toBe('after bytes');
});

test('lets two slots share a file', async () => {
  const {job, readFile} = await importLists({
    photoPairs: [{...PAIR, afterUri: PAIR.beforeUri}],
  });

  expect(readFile(job.photoPairs[0].afterUri)).toBe('before bytes');
});

test('counts a photo that the archive lacks and empties its slot', async () => {
  const {job, backup} = await importLists({
    photoPairs: [{...PAIR, afterUri: 'photos/absent.jpg'}],
  });

  expect(backup.missingFileCount).toBe(1);
  expect(getMissingPhotoCount(job.photoPairs)).toBe(1);
});

test('keeps an original whose annotated copy the archive lacks', async () => {
  const {job} = await importLists({
    photoPairs: [{...PAIR, beforeAnnotatedUri: 'photos/absent.jpg'}],
  });

  expect(job.photoPairs[0]).toMatchObject({
    beforeUri: PAIR.beforeUri,
    beforeAnnotatedUri: null,
  });
});

test('keeps the annotated copy when its shapes have an unknown form', async () => {
  const {job, state} = await importLists(
    {
      photoPairs: [{...PAIR, beforeAnnotatedUri: 'photos/marked.jpg'}],
      annotations: [
        {photoUri: PAIR.beforeUri, jobId: JOB.id, shapes: [{kind: 'star'}]},
      ],
    },
    {'photos/marked.jpg': 'marked bytes'},
  );

  expect(job.photoPairs[0].beforeAnnotatedUri).toBe('photos/marked.jpg');
  expect(state.annotations).toEqual({});
});

test('counts the annotations whose shapes have an unknown form', async () => {
  const {backup} = await importLists({
    annotations: [
      {photoUri: PAIR.beforeUri, jobId: JOB.id, shapes: [{kind: 'star'}]},
    ],
  });

  expect(backup.uneditableAnnotationCount).toBe(1);
});

describe('deleting one of two jobs that share a photo', () => {
  const SHAPE = {type: 'text', color: 'red', points: [[0, 0]], text: 'Ink'};

  async function deleteOtherJob() {
    const library = await importLists({
      jobs: [JOB, {...JOB, id: 'job2'}],
      issues: [{...ISSUE, jobId: 'job2', photoUri: PAIR.beforeUri}],
      annotations: [{photoUri: PAIR.beforeUri, jobId: JOB.id, shapes: [SHAPE]}],
    });
    await library.store.dispatch(deleteJob('job2'));
    return library;
  }

  test('keeps the file', async () => {
    const {readFile} = await deleteOtherJob();

    expect(readFile(PAIR.beforeUri)).toBe('before bytes');
  });

  test('keeps the shapes of the remaining job', async () => {
    const {store} = await deleteOtherJob();

    expect(store.getState().annotations[PAIR.beforeUri].shapes).toEqual([
      SHAPE,
    ]);
  });
});

test('completes a report from its job', async () => {
  const {state} = await importLists();

  expect(state.reports[REPORT.id]).toMatchObject({
    reportNumber: 1,
    contentHash: null,
    clientName: CLIENT.name,
    propertyLabel: PROPERTY.label,
    visitDate: JOB.visitDate,
  });
});

test('numbers a report without a number above the others', async () => {
  const {state} = await importLists({
    reports: [REPORT, {...REPORT, id: 'report2', reportNumber: 41}],
  });

  expect(state.reports[REPORT.id].reportNumber).toBe(42);
});

test('accepts references to a deleted job', async () => {
  const {state, job} = await importLists({
    jobs: [{...JOB, sourceJobId: 'deleted'}],
    reports: [{...REPORT, jobId: 'deleted'}],
  });

  expect(job.sourceJobId).toBe('deleted');
  expect(state.reports[REPORT.id].jobId).toBe('deleted');
});

test('ignores an entitlement', async () => {
  const {state} = await importLists({
    entitlement: {unlocked: true, freeSendsUsed: 2},
  });

  expect(state.entitlement).toMatchObject({unlocked: false, freeSendsUsed: 0});
});
