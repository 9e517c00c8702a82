import fc from 'fast-check';

import {LAYOUTS} from '../../src/domain/schemas';
import {buildReportContent} from '../../src/report/content';
import {getContentArea} from '../../src/report/geometry';
import {wrapText} from '../../src/report/measureText';
import {renderReport} from '../../src/report/renderReport';
import {
  buildRecords,
  recordsArbitrary,
  sizedImages,
} from './support/arbitraryReport';

const LANDSCAPE = '1280x960';
const PORTRAIT = '960x1280';
const COMPLETE_PAIR = {beforeUri: LANDSCAPE, afterUri: PORTRAIT};

/** Returns the HTML of each page's content. */
function renderPages(fields, layout = 'sideBySide') {
  const {html} = renderReport(buildReportContent(buildRecords(fields)), {
    paper: 'A4',
    layout,
    reportNumber: 42,
    images: sizedImages,
  });
  return html.match(/<section class="page">.*?<footer>/gs);
}

const getText = html => html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');

describe('the cover', () => {
  test('shows the first complete pair', () => {
    const pairs = [{beforeUri: PORTRAIT}, COMPLETE_PAIR];

    const [cover] = renderPages({rooms: [{name: 'Kitchen', pairs}]});

    expect(cover.match(/alt="[^"]*"/g)).toEqual([
      'alt="Photo 2"',
      'alt="Photo 3"',
    ]);
  });

  test('totals the rooms, photos, tasks and issues', () => {
    const checklist = [
      {text: 'Mop', done: true},
      {text: 'Dust', done: false},
    ];

    const [cover] = renderPages({
      rooms: [{name: 'Kitchen', pairs: [COMPLETE_PAIR], checklist}],
    });

    expect(getText(cover)).toContain(
      '1 room 2 photos 1 of 2 tasks done 0 things to note',
    );
  });

  test('lists each issue with the number of its photo', () => {
    const issues = [
      {
        type: 'damage',
        description: 'Chip',
        roomId: 'room0',
        photoPairId: 'room0/0',
        photoSlot: 'after',
      },
      {
        type: 'stain',
        description: 'Wine',
        photoUri: LANDSCAPE,
        isPreExisting: true,
      },
    ];

    const [cover] = renderPages({
      rooms: [{name: 'Kitchen', pairs: [COMPLETE_PAIR]}],
      issues,
    });

    expect(getText(cover)).toContain(
      'Damage Chip Kitchen · Photo 2 Stain Wine Already there on arrival · Photo 3',
    );
  });

  test('gives the page of each room when it has space', () => {
    const rooms = ['Kitchen', 'Hall'].map(name => ({
      name,
      pairs: [COMPLETE_PAIR],
    }));

    const [cover] = renderPages({rooms}, 'largePhoto');

    expect(getText(cover)).toContain('1. Kitchen Page 2 2. Hall Page 3');
  });

  test('shrinks its pair to list ten rooms below two issues', () => {
    const rooms = Array(10).fill({name: 'Room', pairs: [COMPLETE_PAIR]});
    const issues = Array(2).fill({
      type: 'damage',
      description: 'Chip',
      roomId: 'room0',
    });
    const profile = {companyName: 'Sample Cleaning Co.'};

    const [cover] = renderPages({rooms, issues, profile}, 'largePhoto');

    expect(getText(cover)).toContain('10. Room Page 11');
  });
});

describe('portrait pairs side by side', () => {
  const PORTRAIT_PAIR = {beforeUri: PORTRAIT, afterUri: PORTRAIT};
  const checklist = Array(6).fill({text: 'Mop', done: true});
  const createRoom = (name, pairCount) => ({
    name,
    checklist,
    pairs: Array(pairCount).fill(PORTRAIT_PAIR),
  });

  test('shrink so that two rooms share a page', () => {
    const pages = renderPages({
      rooms: [createRoom('Kitchen', 1), createRoom('Hall', 1)],
    });

    expect(getText(pages[1])).toMatch(/1\. Kitchen.*2\. Hall/);
  });

  test('shrink so that two pairs share a page with their checklist', () => {
    expect(renderPages({rooms: [createRoom('Kitchen', 2)]})).toHaveLength(2);
  });

  test('fill the width of a page that has space', () => {
    const pages = renderPages({rooms: [createRoom('Kitchen', 1)]});

    expect(pages[1]).toContain(
      `class="pair" style="width:${getContentArea('A4').width}pt"`,
    );
  });
});

describe.each(LAYOUTS)('in the %s layout', layout => {
  test('a caption has the time that the camera showed, and the year when it differs', () => {
    const pages = renderPages(
      {rooms: [{name: 'Kitchen', pairs: [COMPLETE_PAIR]}]},
      layout,
    );

    expect(getText(pages[1])).toContain(
      'Photo 1 · 28 December 2026, 09:11 · From library',
    );
  });

  test('an empty slot has the placeholder', () => {
    const pages = renderPages(
      {rooms: [{name: 'Kitchen', pairs: [{beforeUri: LANDSCAPE}]}]},
      layout,
    );

    expect(getText(pages[1])).toContain('No photo AFTER');
  });

  test('a long note continues on further pages without losing a word', () => {
    const words = Array.from({length: 300}, (_, index) => `w${index}`);

    const pages = renderPages(
      {rooms: [{name: 'Kitchen', note: words.join('\n')}]},
      layout,
    );

    expect(getText(pages.join('')).match(/\bw\d+/g)).toEqual(words);
    expect(getText(pages[2])).toContain('1. Kitchen Continued');
  });

  test('a room with nothing in it is still listed', () => {
    const pages = renderPages({rooms: [{name: 'Garage'}]}, layout);

    expect(getText(pages[1])).toContain('1. Garage No photos or notes');
  });
});

test('the annotated copy replaces its original', () => {
  const pairs = [{beforeUri: 'original', beforeAnnotatedUri: 'annotated'}];

  const content = buildReportContent(
    buildRecords({rooms: [{name: 'Kitchen', pairs}]}),
  );

  expect(content.rooms[0].pairs[0].before.uri).toBe('annotated');
});

test('wrapping keeps every character of a note', () => {
  const property = fc.property(recordsArbitrary, records => {
    const [{note}] = buildReportContent(records).rooms;

    expect(wrapText(note, {style: 'body', width: 200}).join('')).toBe(
      `${note}\n`,
    );
  });

  fc.assert(property, {seed: 1, numRuns: 30});
});
