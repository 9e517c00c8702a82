import {MAX_LENGTH} from '../../../src/domain/limits';
import {toDeletions} from '../../../src/store/records';
import {indexById} from '../../../src/utils/collections';
import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';
import {repeatToLength} from '../../sampleData/seedLongTextLibrary';

const LONGEST_TEMPLATE = {
  id: 'longest',
  name: repeatToLength('Move-out clean with carpets and oven', MAX_LENGTH.name),
  rooms: [
    {
      name: repeatToLength(
        'Open-plan kitchen and dining area',
        MAX_LENGTH.roomName,
      ),
      checklist: [
        repeatToLength('Degrease the extractor hood', MAX_LENGTH.checklistItem),
        'W'.repeat(MAX_LENGTH.checklistItem),
      ],
    },
    {name: 'W'.repeat(MAX_LENGTH.roomName), checklist: []},
  ],
};
const LONGEST_NOTE = {
  id: 'longest',
  text: repeatToLength('Please air the room before use.', MAX_LENGTH.note),
  category: repeatToLength('Advice for landlords and agents', MAX_LENGTH.name),
};

async function seedLongestText(services) {
  const library = await seedEmptyLibrary(services);
  await library.saveRecords({
    roomTemplates: indexById([LONGEST_TEMPLATE]),
    commonNotes: indexById([LONGEST_NOTE]),
  });
}

async function seedWithoutStarterContent(services) {
  const library = await seedEmptyLibrary(services);
  const {roomTemplates, commonNotes} = library.store.getState();
  await library.saveRecords({
    roomTemplates: toDeletions(Object.keys(roomTemplates)),
    commonNotes: toDeletions(Object.keys(commonNotes)),
  });
}

/** A step presses the control whose name matches it, or is a function of the page. */
function createScenario(name, seed, ...steps) {
  async function run({page, navigate}) {
    await navigate('Templates');
    for (const step of steps) {
      await (typeof step === 'function'
        ? step(page)
        : page.getByRole('button', {name: step}).first().click());
    }
  }
  return {name, seed, run};
}

const showNotes = page =>
  page.getByRole('radio', {name: 'Common notes'}).click();
const fillField = (label, text) => page =>
  page.getByRole('textbox', {name: label}).fill(text);
const REGULAR_CLEAN = /^Regular clean/;
const CREATE_TEMPLATE = [
  'New template',
  fillField('Template name', 'Office clean'),
  'Add rooms',
];

export const scenarios = [
  ['templates-full', seedEmptyLibrary],
  ['templates-empty', seedWithoutStarterContent],
  ['templates-longest-text', seedLongestText],
  ['templates-menu', seedEmptyLibrary, 'More actions'],
  ['templates-duplicate', seedLongestText, 'More actions', 'Duplicate'],
  ['templates-delete', seedLongestText, 'More actions', 'Delete template'],
  ['template-editor-full', seedEmptyLibrary, REGULAR_CLEAN],
  ['template-editor-empty', seedEmptyLibrary, ...CREATE_TEMPLATE],
  ['template-editor-longest-text', seedLongestText, /^Move-out/],
  ['template-editor-undo', seedEmptyLibrary, REGULAR_CLEAN, 'Remove Bedroom'],
  ['template-room-full', seedEmptyLibrary, REGULAR_CLEAN, /^Kitchen/],
  ['template-room-empty', seedLongestText, /^Move-out/, /^WWW/],
  ['template-room-longest-text', seedLongestText, /^Move-out/, /^Open-plan/],
  [
    'template-room-error',
    seedEmptyLibrary,
    REGULAR_CLEAN,
    /^Kitchen/,
    fillField(
      'Add a checklist item',
      repeatToLength('Descale the kettle', 130),
    ),
    /^Add$/,
  ],
  ['common-notes-full', seedEmptyLibrary, showNotes],
  ['common-notes-empty', seedWithoutStarterContent, showNotes],
  ['common-notes-longest-text', seedLongestText, showNotes],
  ['common-notes-form', seedEmptyLibrary, showNotes, /^The remaining marks/],
  ['common-notes-form-error', seedLongestText, showNotes, 'New note', /^Save$/],
  ['common-notes-delete', seedEmptyLibrary, showNotes, 'Delete note'],
].map(definition => createScenario(...definition));
