import fc from 'fast-check';

import {createSearch} from '../../src/utils/search';
import {sortByText} from '../../src/utils/sorting';

const searchTexts = (texts, query) =>
  createSearch(texts, text => [text])(query);

test.each([
  ['Café Rosé', 'CAFE rose'],
  ['Cafe', 'café'],
  ['Cafe\u0301', 'café'],
  ['Łódź Lofts', 'lodz'],
  ['Søndergade 4', 'sonder'],
  ['Hauptstraße 2', 'strasse'],
  ['Hauptstrasse 2', 'STRAẞE'],
  ['Ærø House', 'aero'],
  ['İzmir Işık', 'izmir isik'],
  ['Đà Nẵng Kitchen', 'da nang'],
  ['St John’s Court', "john's"],
  ['St John’s Court', 'johns'],
  ['ΟΔΟΣΤΡΩΜΑ', 'ΟΔΟΣ'],
  ['東京ハウス', '東京'],
  ['Flat 4 (rear)', '(rear'],
  ['Flat 4 Mill Court', 'flat 4, mill'],
])('finds "%s" with the query "%s"', (text, query) => {
  expect(searchTexts([text, 'Other'], query)).toEqual([text]);
});

test('requires every word, in any order', () => {
  const texts = ['Elm House', 'Elm Court', 'Oak House'];

  expect(searchTexts(texts, 'house elm')).toEqual(['Elm House']);
});

test('matches the words of a query in different texts of an item', () => {
  const item = ['Sample Lettings', null, 'Mill Court'];

  expect(createSearch([item], texts => texts)('mill lettings')).toEqual([item]);
});

test('does not match an absent text as "null"', () => {
  expect(searchTexts([null], 'null')).toEqual([]);
});

test('does not build the index for a blank query', () => {
  const getTexts = jest.fn();

  createSearch(['Elm House'], getTexts)('  ');

  expect(getTexts).not.toHaveBeenCalled();
});

test('builds the index once for successive queries', () => {
  const getTexts = jest.fn(text => [text]);
  const searchItems = createSearch(['Elm House'], getTexts);

  ['e', 'el', 'elm'].forEach(searchItems);

  expect(getTexts).toHaveBeenCalledTimes(1);
});

test('finds any text with itself as the query', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      expect(searchTexts([text], text)).toEqual([text]);
    }),
    {seed: 1},
  );
});

test('sorts without regard to case and accents', () => {
  const names = ['Zinc Works', 'Łódź Lofts', 'école', 'Abbey View'];

  expect(sortByText(names, name => name)).toEqual([
    'Abbey View',
    'école',
    'Łódź Lofts',
    'Zinc Works',
  ]);
});
