import {seedFullJob} from '../../dev/sampleData/seedFullJob';
import {openJobScreen, openRoom} from './support/jobScreens';

const openJob = options => openJobScreen('JobDetail', options);
const openKitchen = options => openRoom(0, options);
const readAlert = page => page.getByRole('alert').innerText();

describe('text over its limit shows the error and is kept', () => {
  test.each([
    ['room name', 60, openJob, ['Add room']],
    ['job title', 80, openJob, ['More actions', 'Edit title']],
    ['pair label', 80, openKitchen, [/^Add a label/]],
    ['checklist item', 120, openKitchen, ['Add item']],
  ])('%s of %i characters', async (_name, limit, openScreen, buttonNames) => {
    const {page, press, submitText, getSheet} = await openScreen();
    const text = 'a'.repeat(limit + 1);

    await press(...buttonNames);
    await submitText(text);

    expect(await readAlert(page)).toBe(
      `Use up to ${limit} characters. This has ${limit + 1}.`,
    );
    expect(await getSheet().getByRole('textbox').inputValue()).toBe(text);
  });

  test('note of 2000 characters', async () => {
    const {page, getField} = await openKitchen();

    await getField('Note').fill('a'.repeat(2001));

    expect(await readAlert(page)).toBe(
      'Use up to 2000 characters. This has 2001.',
    );
  });

  test('issue description of 1000 characters', async () => {
    const {page, press, getField} = await openJobScreen('IssueEditor');

    await getField('Description').fill('a'.repeat(1001));
    await press('Save issue');

    expect(await readAlert(page)).toBe(
      'Use up to 1000 characters. This has 1001.',
    );
  });
});

describe('a full job refuses', () => {
  const seed = seedFullJob;

  test('a 61st room', async () => {
    // Tall enough to list every room above the Add room button.
    const viewport = {width: 1180, height: 6000};
    const {page, press, submitText} = await openJob({seed, viewport});

    await press('Add room');
    await submitText('Loft');

    expect(await readAlert(page)).toBe('A job can have up to 60 rooms.');
  });

  test('a 301st pair, and stays on the visible one', async () => {
    const {page, press} = await openKitchen({seed});

    await press('Add pair');

    expect(await readAlert(page)).toBe('A job can have up to 300 photo pairs.');
    expect(await page.getByText(/^Pair \d/).innerText()).toBe('Pair 1 of 5');
  });

  test('a 1001st checklist item', async () => {
    const {page, press, submitText} = await openKitchen({seed});

    await press('Add item');
    await submitText('Dust lamp');

    expect(await readAlert(page)).toBe(
      'A job can have up to 1000 checklist items.',
    );
  });

  test('a 101st issue before anything is typed', async () => {
    const {page, getButton} = await openJobScreen('IssueEditor', {seed});

    expect(await page.getByText(/^A job can have/).innerText()).toBe(
      'A job can have up to 100 issues.',
    );
    expect(await getButton('Save issue').isDisabled()).toBe(true);
  });
});
