import {foldText} from './search';

/** Compares by code unit, which orders ISO 8601 dates and folded text. */
export function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}

/** Returns a copy of `items` in the alphabetical order of `getText`, ignoring case and accents. */
export function sortByText(items, getText) {
  return items
    .map(item => ({item, key: foldText(getText(item))}))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({item}) => item);
}
