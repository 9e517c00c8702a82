import {DEVICES} from '../../dev/devices';
import {seedFullJob} from '../../dev/sampleData/seedFullJob';
import {getRoomChecklist} from '../../src/domain/checklists';
import {addPhotoPair, getRoomPairs} from '../../src/domain/photoPairs';
import {openRoom, seedSampleJob} from './support/jobScreens';
import {waitUntil} from './support/launchApp';

const KITCHEN = 0;
const LIVING_ROOM = 3;
const LONG_NOTE = 'a'.repeat(2001);

const getPairs = (job, roomIndex) => getRoomPairs(job, job.rooms[roomIndex].id);
const getChecklist = job => getRoomChecklist(job, job.rooms[LIVING_ROOM].id);
const waitForNote = (readJob, roomIndex) =>
  waitUntil(async () => (await readJob()).rooms[roomIndex].note);

const seedTwoPairs = seedSampleJob('draft', job =>
  addPhotoPair(job, {roomId: job.rooms[LIVING_ROOM].id, label: 'Carpet'}),
);

describe('pairs', () => {
  test('after a swipe, Camera fills a slot of the second pair', async () => {
    const {page, press, getButton, readJob} = await openRoom(LIVING_ROOM, {
      seed: seedTwoPairs,
    });
    await getButton('Missing After photo').hover();

    await page.mouse.wheel(360, 0);
    await page.getByText('Pair 2 of 2').waitFor();
    await press('Camera for Before photo', 'Take photo');
    await getButton('Replace Before photo').waitFor();

    expect(await page.getByText(/^Pair \d/).innerText()).toBe('Pair 2 of 2');
    expect(getPairs(await readJob(), LIVING_ROOM)[1].beforeUri).not.toBeNull();
  });

  test('a label goes to the pair that was just added', async () => {
    const {press, submitText, readJob} = await openRoom(KITCHEN);

    await press('Add pair', /^Add a label Pair 2 of 2/);
    await submitText('Oven');

    const pairs = getPairs(await readJob(), KITCHEN);
    expect(pairs.map(pair => pair.label)).toEqual(['', 'Oven']);
  });

  test('deletes the visible pair only', async () => {
    const {page, job, press, readJob} = await openRoom(LIVING_ROOM, {
      seed: seedTwoPairs,
    });
    await press('Next pair');
    await page.getByText('Pair 2 of 2').waitFor();

    await press('Pair actions', 'Delete pair');

    expect(getPairs(await readJob(), LIVING_ROOM)).toEqual([
      getPairs(job, LIVING_ROOM)[0],
    ]);
  });

  test('keeps the visible pair when the window narrows', async () => {
    const {page, press, getButton} = await openRoom(KITCHEN, {
      seed: seedFullJob,
      viewport: DEVICES['tablet-portrait'].viewport,
    });
    await press('Next pair');
    const slot = getButton('Missing Before photo');
    await waitUntil(async () => (await slot.boundingBox()).x < 20);

    await page.setViewportSize(DEVICES['small-phone'].viewport);
    await waitUntil(async () => (await slot.boundingBox())?.width < 160);

    expect(await page.getByText(/^Pair \d/).innerText()).toBe('Pair 2 of 5');
  });

  test('removes one photo of a pair', async () => {
    const {job, press, readJob} = await openRoom(KITCHEN);

    await press('Pair actions', 'Remove After photo', 'Remove photo');

    expect(getPairs(await readJob(), KITCHEN)).toEqual([
      {...getPairs(job, KITCHEN)[0], afterUri: null},
    ]);
  });

  test('photos are at least 1.5 times as wide on a tablet', async () => {
    const {page, getButton} = await openRoom(KITCHEN);
    const photo = getButton(/^Before .* view photo$/);
    const phoneWidth = (await photo.boundingBox()).width;

    await page.setViewportSize(DEVICES['tablet-landscape'].viewport);
    const tabletWidth = await waitUntil(async () => {
      const width = (await photo.boundingBox())?.width;
      return width !== phoneWidth && width;
    });

    expect(tabletWidth).toBeGreaterThanOrEqual(phoneWidth * 1.5);
  });
});

describe('checklist', () => {
  test('ticks one item', async () => {
    const {page, job, readJob} = await openRoom(LIVING_ROOM);
    const item = getChecklist(job)[1];

    await page.getByRole('checkbox', {name: item.text}).click();

    expect(getChecklist(await readJob()).filter(({done}) => done)).toEqual([
      {...item, done: true},
    ]);
  });

  test('Tick all ticks this room only', async () => {
    const {job, press, readJob} = await openRoom(LIVING_ROOM);

    await press('Tick all');

    const openItems = (await readJob()).checklistItems.filter(
      ({done}) => !done,
    );
    expect([...new Set(openItems.map(item => item.roomId))]).toEqual(
      job.rooms.slice(LIVING_ROOM + 1).map(room => room.id),
    );
  });

  const listTexts = job => getChecklist(job).map(({text}) => text);

  test('adds an item', async () => {
    const {job, press, submitText, readJob} = await openRoom(LIVING_ROOM);

    await press('Add item');
    await submitText('Dust lamp');

    expect(listTexts(await readJob())).toEqual([
      ...listTexts(job),
      'Dust lamp',
    ]);
  });

  test('edits an item', async () => {
    const {job, press, submitText, readJob} = await openRoom(LIVING_ROOM);
    const [editedText, ...otherTexts] = listTexts(job);

    await press(`Actions for ${editedText}`, 'Edit item');
    await submitText('Dust lamps');

    expect(listTexts(await readJob())).toEqual(['Dust lamps', ...otherTexts]);
  });

  test('deletes an item', async () => {
    const {job, press, readJob} = await openRoom(LIVING_ROOM);
    const [deletedText, ...keptTexts] = listTexts(job);

    await press(`Actions for ${deletedText}`, 'Delete item');

    expect(listTexts(await readJob())).toEqual(keptTexts);
  });
});

describe('note', () => {
  test('saves while the field has the focus', async () => {
    const {getField, readJob} = await openRoom(LIVING_ROOM);

    await getField('Note').fill('Sofa moved back.');

    expect(await waitForNote(readJob, LIVING_ROOM)).toBe('Sofa moved back.');
  });

  test('stays with its room when Next room follows at once', async () => {
    const {page, press, getField, readJob} = await openRoom(LIVING_ROOM);

    await getField('Note').fill('Sofa moved back.');
    await press('Next room');
    await page.getByText('Room 5 of 6').waitFor();

    const notes = (await readJob()).rooms.map(room => room.note);
    expect(notes.slice(LIVING_ROOM)).toEqual(['Sofa moved back.', '', '']);
    expect(await getField('Note').inputValue()).toBe('');
  });

  test('scrolls into view when the window shrinks as for a keyboard', async () => {
    const {page, getField, getButton} = await openRoom(LIVING_ROOM);
    await getField('Note').click();

    await page.setViewportSize({width: 390, height: 480});

    const isAbovePanel = async () => {
      const note = await getField('Note').boundingBox();
      const button = await getButton('Next room').boundingBox();
      return button.y < 480 && note.y + note.height < button.y;
    };
    expect(await waitUntil(isAbovePanel)).toBe(true);
  });

  test.each(['Back', 'Next room'])(
    'over the limit, %s asks first and keeps the text',
    async buttonName => {
      const {press, getField} = await openRoom(LIVING_ROOM);
      await getField('Note').fill(LONG_NOTE);

      await press(buttonName, 'Keep editing');

      expect(await getField('Note').inputValue()).toBe(LONG_NOTE);
    },
  );

  test('a common note is appended on a new line', async () => {
    const {job, press, getField} = await openRoom(KITCHEN);
    const commonText = 'The drain is running slowly and may need a plumber.';

    await press('Common notes', commonText);

    expect(await getField('Note').inputValue()).toBe(
      `${job.rooms[KITCHEN].note}\n${commonText}`,
    );
  });

  test('can be saved as a common note', async () => {
    const {job, press, getField, readState} = await openRoom(KITCHEN);

    await press('Common notes', 'Save as a common note');
    await getField('Category').fill('Ovens');
    await press('Save');

    expect(Object.values((await readState()).commonNotes)).toContainEqual({
      id: expect.any(String),
      text: job.rooms[KITCHEN].note,
      category: 'Ovens',
    });
  });
});

test('deleting the room closes it, even with a note over the limit', async () => {
  const {job, press, getField, getButton, readJob} = await openRoom(KITCHEN);
  await getField('Note').fill(LONG_NOTE);

  await press('More actions', 'Delete room', 'Delete room');
  await getButton('New job').waitFor();

  expect((await readJob()).rooms.map(room => room.id)).toEqual(
    job.rooms.slice(1).map(room => room.id),
  );
});
