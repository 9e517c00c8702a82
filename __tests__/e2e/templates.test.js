import {fillField, pressButton} from '../../dev/automation/controls';
import {seedEmptyLibrary} from '../../dev/sampleData/seedEmptyLibrary';
import {
  selectCommonNotes,
  selectRoomTemplates,
} from '../../src/store/templateSelectors';
import {launchApp, waitUntil} from './support/launchApp';

async function openTemplates(seed = seedEmptyLibrary) {
  const app = await launchApp({seed});
  await pressButton(app.page, 'Templates');
  const readTemplates = async () => selectRoomTemplates(await app.readState());
  return {...app, readTemplates};
}

async function openRegularClean() {
  const app = await openTemplates();
  await pressButton(app.page, /^Regular clean/);
  return app;
}

/** Types each line and Enter without pressing the field again. */
async function typeLines(page, fieldName, lines) {
  await page.getByRole('textbox', {name: fieldName}).click();
  await page.keyboard.type(`${lines.join('\n')}\n`);
}

test('builds a template by typing one line after another', async () => {
  const {page, services, readTemplates} = await openTemplates();
  services.faults.setDelay('keyValueStorage.setMany', 200);

  await pressButton(page, 'New template');
  await fillField(page, 'Template name', 'Office clean');
  await pressButton(page, 'Add rooms');
  await typeLines(page, 'Add a room', ['Reception', 'Office', 'Office']);
  await pressButton(page, /^Reception/);
  await typeLines(page, 'Add a checklist item', ['Wipe desk', 'Empty bins']);

  expect((await readTemplates())[0]).toMatchObject({
    name: 'Office clean',
    rooms: [
      {name: 'Reception', checklist: ['Wipe desk', 'Empty bins']},
      {name: 'Office', checklist: []},
      {name: 'Office', checklist: []},
    ],
  });
});

test('scrolls to a room that is added below the visible rows', async () => {
  const {page} = await openRegularClean();

  await typeLines(page, 'Add a room', ['A', 'B', 'C', 'D', 'E', 'Cellar']);

  const row = page.getByRole('button', {name: /^Cellar/});
  const field = await page.getByLabel('Add a room').boundingBox();
  const isRowAboveField = async () => (await row.boundingBox()).y < field.y;
  expect(await waitUntil(isRowAboveField)).toBe(true);
});

test('keeps a room name that is too long in the field', async () => {
  const {page} = await openRegularClean();
  const longName = 'a'.repeat(61);

  await fillField(page, 'Add a room', longName);
  await pressButton(page, 'Add');

  await page.getByText('Use up to 60 characters. This has 61.').waitFor();
  expect(await page.getByLabel('Add a room').inputValue()).toBe(longName);
});

test('asks before leaving with a typed room that is not added', async () => {
  const {page} = await openRegularClean();
  await fillField(page, 'Add a room', 'Cellar');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  expect(await page.getByLabel('Add a room').inputValue()).toBe('Cellar');
});

test('edits one checklist item of one room', async () => {
  const {page, readTemplates} = await openRegularClean();
  const [{rooms}] = await readTemplates();
  await pressButton(page, /^Bathroom/);

  await pressButton(page, rooms[1].checklist[2]);
  await fillField(page, 'Checklist item', 'Descale taps');
  await pressButton(page, 'Save');

  expect((await readTemplates())[0].rooms).toEqual(
    rooms.with(1, {
      name: 'Bathroom',
      checklist: rooms[1].checklist.with(2, 'Descale taps'),
    }),
  );
});

test('duplicates a template that has an 80-character name', async () => {
  const original = {
    id: 'original',
    name: 'a'.repeat(80),
    rooms: [{name: 'Kitchen', checklist: ['Clean hob']}],
  };
  const {page, readTemplates} = await openTemplates(async services => {
    const library = await seedEmptyLibrary(services);
    await library.saveRecords({roomTemplates: {original}});
  });

  await pressButton(page, `More actions for ${original.name}`);
  await pressButton(page, 'Duplicate template');
  await pressButton(page, 'Duplicate');

  expect(await readTemplates()).toEqual(
    expect.arrayContaining([
      original,
      {...original, id: expect.any(String), name: `${'a'.repeat(73)} (copy)`},
    ]),
  );
});

test('deletes a template after a confirmation', async () => {
  const {page, readTemplates} = await openTemplates();
  const [template, ...otherTemplates] = await readTemplates();

  await pressButton(page, `More actions for ${template.name}`);
  await pressButton(page, 'Delete template');
  await pressButton(page, 'Delete template');

  expect(await readTemplates()).toEqual(otherTemplates);
});

test('saves a common note under an offered category', async () => {
  const {page, readState} = await openTemplates();
  await page.getByRole('radio', {name: 'Common notes'}).click();

  await pressButton(page, 'New note');
  await fillField(page, 'Note', 'The key is back in the key safe.');
  await page.getByRole('checkbox', {name: 'Access'}).click();
  await pressButton(page, 'Save');

  expect(selectCommonNotes(await readState())[0]).toMatchObject({
    text: 'The key is back in the key safe.',
    category: 'Access',
  });
});
