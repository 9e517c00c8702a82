import {
  addChecklistItem,
  setChecklistItemsDone,
} from '../../src/domain/checklists';
import {saveIssue} from '../../src/domain/issues';
import {
  buildJob,
  finishJobEdit,
  getJobStructure,
  setJobDetails,
} from '../../src/domain/jobs';
import {
  MAX_COUNT_PER_JOB,
  MAX_LENGTH,
  MAX_RECORD_BYTES,
} from '../../src/domain/limits';
import {addPhotoPair, deletePhotoPairs} from '../../src/domain/photoPairs';
import {removePhoto, setPhoto, setPhotoUris} from '../../src/domain/photos';
import {getMissingPhotoCount, getNextStep} from '../../src/domain/progress';
import {
  addRoom,
  deleteRoom,
  moveRoom,
  renameRoom,
  setRoomNote,
} from '../../src/domain/rooms';
import {createId} from '../../src/utils/createId';

const NOW = new Date(2027, 0, 11, 9, 0);
const ROOMS = [
  {name: 'Kitchen', checklist: ['Clean hob'], pairLabels: ['Oven']},
  {name: 'Bathroom'},
];

const createJob = (rooms = ROOMS) =>
  buildJob({clientId: createId(), propertyId: createId(), rooms, now: NOW});

const addPhoto = (job, target) =>
  setPhoto(job, {
    target,
    uri: `photos/${createId()}.jpg`,
    capturedAt: '2027-01-11T09:00:00+01:00',
    captureSource: 'library',
  });

const fillSlots = (job, slots) =>
  slots.reduce(
    (result, [pairIndex, slot]) =>
      addPhoto(result, {pairId: job.photoPairs[pairIndex].id, slot}),
    job,
  );

const addKitchenIssue = job =>
  saveIssue(job, {
    type: 'stain',
    description: 'Burn mark',
    roomId: job.rooms[0].id,
    photoPairId: job.photoPairs[0].id,
    photoSlot: 'before',
  });

describe('a new job', () => {
  test('is a draft dated today with the default title', () => {
    expect(createJob()).toMatchObject({
      status: 'draft',
      visitDate: '2027-01-11',
      title: 'Cleaning visit',
    });
  });

  test('misses two photos for each empty pair', () => {
    expect(getMissingPhotoCount(createJob().photoPairs)).toBe(4);
  });
});

test.each([
  ['before', []],
  ['before', [[0, 'before']]],
  [
    'after',
    [
      [0, 'before'],
      [1, 'before'],
    ],
  ],
  [
    'after',
    [
      [0, 'before'],
      [0, 'after'],
    ],
  ],
  [
    'preview',
    [
      [0, 'after'],
      [1, 'after'],
    ],
  ],
])('the next step is %s with the slots %j filled', (expectedStep, slots) => {
  expect(getNextStep(fillSlots(createJob(), slots))).toBe(expectedStep);
});

test('a copied structure keeps names, labels and checklist texts but no result', () => {
  let source = addKitchenIssue(fillSlots(createJob(), [[0, 'before']]));
  source = setRoomNote(source, {roomId: source.rooms[0].id, note: 'Damp'});
  source = setChecklistItemsDone(source, {
    itemIds: [source.checklistItems[0].id],
    done: true,
  });

  expect(buildJob(getJobStructure(source))).toMatchObject({
    sourceJobId: source.id,
    rooms: [{name: 'Kitchen', note: ''}, {name: 'Bathroom'}],
    photoPairs: [{label: 'Oven', beforeUri: null}, {label: ''}],
    checklistItems: [{text: 'Clean hob', done: false}],
    issues: [],
    photoMetadata: [],
  });
});

describe('editing', () => {
  test.each([
    ['sent', 'ready'],
    ['ready', 'ready'],
    ['draft', 'draft'],
  ])('leaves a %s job %s', (status, expectedStatus) => {
    expect(finishJobEdit({...createJob(), status}, NOW).status).toBe(
      expectedStatus,
    );
  });

  test.each([
    [
      'name',
      job => renameRoom(job, {roomId: job.rooms[0].id, name: ' Kitchen '}),
    ],
    ['note', job => setRoomNote(job, {roomId: job.rooms[0].id, note: ' '})],
    ['details', job => setJobDetails(job, {title: job.title})],
    ['order', job => moveRoom(job, {fromIndex: 1, toIndex: 1})],
  ])('returns the same job for an unchanged %s', (_name, transformJob) => {
    const job = createJob();

    expect(transformJob(job)).toBe(job);
  });

  test('renumbers the rooms after a move', () => {
    expect(
      moveRoom(createJob(), {fromIndex: 0, toIndex: 1}).rooms,
    ).toMatchObject([
      {name: 'Bathroom', order: 0},
      {name: 'Kitchen', order: 1},
    ]);
  });

  test('keeps the issues of a deleted room, unlinked', () => {
    const job = addKitchenIssue(createJob());

    expect(deleteRoom(job, {roomId: job.rooms[0].id}).issues).toMatchObject([
      {
        description: 'Burn mark',
        roomId: null,
        photoPairId: null,
        photoSlot: null,
      },
    ]);
  });

  test('keeps the room of an issue whose pair is deleted', () => {
    const job = addKitchenIssue(createJob());

    expect(
      deletePhotoPairs(job, {pairIds: [job.photoPairs[0].id]}).issues,
    ).toMatchObject([{roomId: job.rooms[0].id, photoPairId: null}]);
  });

  test('drops the metadata of a removed photo', () => {
    const job = fillSlots(createJob(), [[0, 'before']]);
    const target = {pairId: job.photoPairs[0].id, slot: 'before'};

    expect(
      finishJobEdit(removePhoto(job, {target}), NOW).photoMetadata,
    ).toEqual([]);
  });
});

describe('a job at every limit', () => {
  const createText = length => '🧽'.repeat(length);
  const applyRepeatedly = (job, count, transformJob) =>
    Array.from({length: count}).reduce(result => transformJob(result), job);

  function addAnnotatedPhoto(job, target) {
    const result = addPhoto(job, target);
    const {uri} = result.photoMetadata.at(-1);
    return setPhotoUris(result, {
      target,
      uri,
      annotatedUri: `photos/${createId()}.jpg`,
    });
  }

  function createLargestJob() {
    const name = createText(MAX_LENGTH.roomName);
    let job = createJob(
      Array(MAX_COUNT_PER_JOB.rooms).fill({
        name,
        pairLabels: Array(5).fill(createText(MAX_LENGTH.name)),
      }),
    );
    const roomId = job.rooms[0].id;
    for (const room of job.rooms) {
      job = setRoomNote(job, {
        roomId: room.id,
        note: createText(MAX_LENGTH.note),
      });
    }
    job = applyRepeatedly(job, MAX_COUNT_PER_JOB.checklistItems, result =>
      addChecklistItem(result, {
        roomId,
        text: createText(MAX_LENGTH.checklistItem),
      }),
    );
    job = applyRepeatedly(job, MAX_COUNT_PER_JOB.issues, result =>
      saveIssue(result, {
        type: 'attention',
        roomId,
        description: createText(MAX_LENGTH.issueDescription),
      }),
    );
    return [
      ...job.photoPairs.flatMap(({id}) => [
        {pairId: id, slot: 'before'},
        {pairId: id, slot: 'after'},
      ]),
      ...job.issues.map(({id}) => ({issueId: id})),
    ].reduce(addAnnotatedPhoto, job);
  }

  const largestJob = createLargestJob();
  const roomId = largestJob.rooms[0].id;

  test('fits one stored record', () => {
    const json = JSON.stringify(finishJobEdit(largestJob, NOW));

    expect(Buffer.byteLength(json)).toBeLessThan(MAX_RECORD_BYTES);
  });

  test.each([
    ['60 rooms', job => addRoom(job, {name: 'Loft'})],
    ['300 photo pairs', job => addPhotoPair(job, {roomId})],
    [
      '1000 checklist items',
      job => addChecklistItem(job, {roomId, text: 'Dust'}),
    ],
    ['100 issues', addKitchenIssue],
  ])('refuses more than %s', (limitText, transformJob) => {
    expect(() => finishJobEdit(transformJob(largestJob), NOW)).toThrow(
      expect.objectContaining({
        userMessage: `A job can have up to ${limitText}.`,
      }),
    );
  });
});
