import {createJob} from '../../src/actions/jobs';
import {
  deleteCommonNote,
  deleteRoomTemplate,
  saveCommonNote,
  saveRoomTemplate,
} from '../../src/actions/templates';
import {getJobStructure} from '../../src/domain/jobs';
import {
  selectCommonNotes,
  selectNoteCategories,
  selectRoomTemplates,
} from '../../src/store/templateSelectors';
import {
  createLibraryWithJob,
  createTestLibrary,
} from '../support/createTestLibrary';

const OFFICE_TEMPLATE = {
  name: 'Office clean',
  rooms: [
    {name: 'Reception', checklist: ['Wipe desk', 'Empty bins']},
    {name: 'Kitchenette', checklist: []},
  ],
};

describe('room templates', () => {
  test('keep their rooms and checklists in order after a restart', async () => {
    const library = await createTestLibrary();

    const id = await library.store.dispatch(saveRoomTemplate(OFFICE_TEMPLATE));

    const {store} = await library.restart();
    expect(store.getState().roomTemplates[id]).toEqual({
      id,
      ...OFFICE_TEMPLATE,
    });
  });

  test('of the user are listed before the starter templates', async () => {
    const {store} = await createTestLibrary();

    const id = await store.dispatch(saveRoomTemplate(OFFICE_TEMPLATE));

    expect(selectRoomTemplates(store.getState())[0].id).toBe(id);
  });

  test('stay unchanged after an invalid edit', async () => {
    const {store} = await createTestLibrary();
    const id = await store.dispatch(saveRoomTemplate(OFFICE_TEMPLATE));
    const rooms = [{name: 'a'.repeat(61), checklist: []}];

    await expect(
      store.dispatch(saveRoomTemplate({id, name: 'Office clean', rooms})),
    ).rejects.toMatchObject({
      userMessage: 'Use up to 60 characters. This has 61.',
    });

    expect(store.getState().roomTemplates[id]).toMatchObject(OFFICE_TEMPLATE);
  });

  test.each([
    ['an edit', id => saveRoomTemplate({id, name: 'Renamed', rooms: []})],
    ['deletion', deleteRoomTemplate],
  ])('leave a job made from them unchanged by %s', async (_, createAction) => {
    const {store, clientId, propertyId} = await createLibraryWithJob();
    const id = await store.dispatch(saveRoomTemplate(OFFICE_TEMPLATE));
    const {rooms} = store.getState().roomTemplates[id];
    const jobId = await store.dispatch(
      createJob({clientId, propertyId, rooms}),
    );

    await store.dispatch(createAction(id));

    const job = store.getState().jobs[jobId];
    expect(getJobStructure(job).rooms).toMatchObject(OFFICE_TEMPLATE.rooms);
  });
});

describe('common notes', () => {
  async function saveCategory(store, note) {
    const id = await store.dispatch(saveCommonNote({text: 'Done.', ...note}));
    return store.getState().commonNotes[id].category;
  }

  test('join an existing category that differs only in case', async () => {
    const {store} = await createTestLibrary();

    expect(await saveCategory(store, {category: ' aftercare'})).toBe(
      'Aftercare',
    );
  });

  test('can change the case of a category that only they have', async () => {
    const {store} = await createTestLibrary();
    await saveCategory(store, {id: 'note', category: 'pets'});

    expect(await saveCategory(store, {id: 'note', category: 'Pets'})).toBe(
      'Pets',
    );
  });

  test('store a blank category as null', async () => {
    const {store} = await createTestLibrary();

    expect(await saveCategory(store, {category: ' '})).toBeNull();
  });

  test('offer each category in use once', async () => {
    const {store} = await createTestLibrary();
    await saveCategory(store, {category: 'Pets'});
    await saveCategory(store, {category: null});

    expect(selectNoteCategories(store.getState())).toEqual([
      'Pets',
      'Results',
      'Aftercare',
      'Access',
      'Maintenance',
      'Supplies',
    ]);
  });

  test('stay deleted after a restart', async () => {
    const library = await createTestLibrary();
    const [note, ...otherNotes] = selectCommonNotes(library.store.getState());

    await library.store.dispatch(deleteCommonNote(note.id));

    const {store} = await library.restart();
    expect(selectCommonNotes(store.getState())).toEqual(otherNotes);
  });
});
