import {useMemo, useState} from 'react';

import {createSearch} from '../utils/search';

/**
 * Holds a search query and the `items` that match it.
 * @param {(item: any) => (?string)[]} getTexts Must keep its identity between renders.
 */
export function useSearch(items, getTexts) {
  const [query, setQuery] = useState('');
  const searchItems = useMemo(
    () => createSearch(items, getTexts),
    [items, getTexts],
  );
  const results = useMemo(() => searchItems(query), [searchItems, query]);
  return {query, setQuery, results};
}
