import {existsSync} from 'node:fs';
import fc from 'fast-check';

import {commitChanges} from '../../src/actions/commitChanges';
import {editJob} from '../../src/actions/jobs';
import {deletePhoto} from '../../src/actions/photos';
import {setChecklistItemsDone} from '../../src/domain/checklists';
import {listFileUris} from '../../src/domain/fileUris';
import {deleteIssue, saveIssue} from '../../src/domain/issues';
import {addPhotoPair, deletePhotoPairs} from '../../src/domain/photoPairs';
import {getPhoto, listOriginalPhotoUris} from '../../src/domain/photos';
import {getMissingPhotoCount} from '../../src/domain/progress';
import {
  addRoom,
  deleteRoom,
  moveRoom,
  setRoomNote,
} from '../../src/domain/rooms';
import {PHOTO_SLOTS} from '../../src/domain/schemas';
import {exportArchive, importArchive} from '../backup/support/archives';
import {
  createPhotoLibrary,
  expectFilesToMatchRecords,
} from '../support/photoLibrary';

const RUN_OPTIONS = {seed: 20270111, numRuns: 25};

const listSlotTargets = job =>
  job.photoPairs.flatMap(({id}) =>
    PHOTO_SLOTS.map(slot => ({pairId: id, slot})),
  );
const listTargets = job => [
  ...listSlotTargets(job),
  ...job.issues.map(({id}) => ({issueId: id})),
];
const listFilledTargets = job =>
  listTargets(job).filter(target => getPhoto(job, target));
const listRooms = job => job.rooms;

const createEditStep = transformJob => (library, subject) =>
  library.store.dispatch(
    editJob(library.jobId, job => transformJob(job, subject)),
  );

/** Each edit lists the subjects that it can apply to, and always changes the job. */
const EDITS = {
  takePhoto: [listTargets, (library, target) => library.takePhoto({target})],
  pickPhoto: [listTargets, (library, target) => library.pickPhoto({target})],
  annotatePhoto: [
    listFilledTargets,
    (library, target) => library.annotatePhoto({target}),
  ],
  clearAnnotation: [
    job =>
      listFilledTargets(job).filter(
        target => getPhoto(job, target).annotatedUri,
      ),
    (library, target) => library.annotatePhoto({target, shapes: []}),
  ],
  removePhoto: [
    listFilledTargets,
    ({store, jobId}, target) => store.dispatch(deletePhoto({jobId, target})),
  ],
  addRoom: [
    () => ['Hall'],
    createEditStep((job, name) => addRoom(job, {name})),
  ],
  deleteRoom: [
    listRooms,
    createEditStep((job, {id}) => deleteRoom(job, {roomId: id})),
  ],
  moveRoom: [
    job => job.rooms.slice(1),
    createEditStep((job, {order}) =>
      moveRoom(job, {fromIndex: order, toIndex: 0}),
    ),
  ],
  extendNote: [
    listRooms,
    createEditStep((job, {id, note}) =>
      setRoomNote(job, {roomId: id, note: `${note}a`}),
    ),
  ],
  addPair: [
    listRooms,
    createEditStep((job, {id}) => addPhotoPair(job, {roomId: id})),
  ],
  deletePair: [
    job => job.photoPairs,
    createEditStep((job, {id}) => deletePhotoPairs(job, {pairIds: [id]})),
  ],
  toggleItem: [
    job => job.checklistItems,
    createEditStep((job, {id, done}) =>
      setChecklistItemsDone(job, {itemIds: [id], done: !done}),
    ),
  ],
  addIssue: [
    listRooms,
    createEditStep((job, {id}) =>
      saveIssue(job, {type: 'stain', description: 'Ink', roomId: id}),
    ),
  ],
  deleteIssue: [
    job => job.issues,
    createEditStep((job, {id}) => deleteIssue(job, {issueId: id})),
  ],
};

const PHOTO_EDIT_NAMES = ['takePhoto', 'pickPhoto', 'annotatePhoto'];

const stepsArbitrary = fc.array(
  fc.record({
    editName: fc.oneof(
      fc.constantFrom(...PHOTO_EDIT_NAMES),
      fc.constantFrom(...Object.keys(EDITS)),
    ),
    subjectIndex: fc.nat(50),
  }),
  {minLength: 12, maxLength: 24},
);

/** Calls the given functions around random edits, which do not wait for resizing. */
function assertOverRandomEdits({beforeEdit, afterEdit, afterLastEdit}) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const library = await createPhotoLibrary();
    for (const {editName, subjectIndex} of steps) {
      const [listSubjects, applyEdit] = EDITS[editName];
      const subjects = listSubjects(library.getJob());
      if (subjects.length > 0) {
        await beforeEdit?.(library);
        await applyEdit(library, subjects[subjectIndex % subjects.length]);
        await afterEdit?.(library);
      }
    }
    await afterLastEdit?.(library);
    await library.finishResizing();
  });
  return fc.assert(property, RUN_OPTIONS);
}

test('every stored URI has a file after each edit', () =>
  assertOverRandomEdits({
    afterEdit({store, files}) {
      const uris = listFileUris(store.getState());
      expect(uris.filter(uri => !existsSync(files.getPath(uri)))).toEqual([]);
    },
  }));

test('no file, annotation or metadata is left unreferenced after clean-up', () =>
  assertOverRandomEdits({
    async afterLastEdit(previousLibrary) {
      previousLibrary.services.dispose();
      const library = await previousLibrary.restart();
      await library.cleanUpStorage();

      await expectFilesToMatchRecords(library);
      const job = library.getJob();
      const annotatedPhotoUris = listFilledTargets(job)
        .map(target => getPhoto(job, target))
        .filter(photo => photo.annotatedUri)
        .map(photo => photo.uri);
      expect(Object.keys(library.store.getState().annotations).sort()).toEqual(
        annotatedPhotoUris.sort(),
      );
      expect(job.photoMetadata.map(({uri}) => uri).sort()).toEqual(
        listOriginalPhotoUris(job).sort(),
      );
    },
  }));

test('the missing count equals the empty slots after each edit', () =>
  assertOverRandomEdits({
    afterEdit({getJob}) {
      const job = getJob();
      const emptySlots = listSlotTargets(job).filter(
        target => !getPhoto(job, target),
      );
      expect(getMissingPhotoCount(job.photoPairs)).toBe(emptySlots.length);
    },
  }));

test('any edit returns a sent job to ready', () =>
  assertOverRandomEdits({
    beforeEdit: ({store, jobId, getJob}) =>
      store.dispatch(
        commitChanges({jobs: {[jobId]: {...getJob(), status: 'sent'}}}),
      ),
    afterEdit: ({getJob}) => expect(getJob().status).toBe('ready'),
  }));

test('the job returns unchanged from a backup', () =>
  assertOverRandomEdits({
    async afterLastEdit(library) {
      await library.finishResizing();
      const {store} = await importArchive(await exportArchive(library));

      expect(store.getState().jobs[library.jobId]).toEqual(library.getJob());
    },
  }));
