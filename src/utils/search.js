/** Lower-case letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;

/** Removes case, accents and apostrophes, so that "Łódź" and "lodz" are equal. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(SPECIAL_LETTERS, letter => BASE_LETTERS[letter]);
}

/**
 * Returns a function from a query to the items that contain every word of it,
 * in their original order. The first non-blank query builds the index.
 * @param {(item: any) => (?string)[]} getTexts The searchable texts of an item.
 */
export function createSearch(items, getTexts) {
  let foldedTexts;
  return function searchItems(query) {
    const words = foldText(query)
      .split(/[\s,]+/)
      .filter(Boolean);
    if (words.length === 0) {
      return items;
    }
    foldedTexts ??= items.map(item => foldText(getTexts(item).join(' ')));
    return items.filter((_, index) =>
      words.every(word => foldedTexts[index].includes(word)),
    );
  };
}
