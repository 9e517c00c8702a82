export function indexById(records) {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

/** Returns a Map from each key to its items, both in the order of `items`. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function splitIntoBatches(items, batchSize) {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function moveItem(items, fromIndex, toIndex) {
  const reordered = items.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, items[fromIndex]);
  return reordered;
}

export function replaceItem(items, index, item) {
  return [...items.slice(0, index), item, ...items.slice(index + 1)];
}

export function insertItem(items, index, item) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Returns `record` itself when `fields` changes nothing, so callers can compare references. */
export function mergeFields(record, fields) {
  const isUnchanged = Object.keys(fields).every(
    name => record[name] === fields[name],
  );
  return isUnchanged ? record : {...record, ...fields};
}

/** Merges `fields` into each matching record. Returns `records` itself when none changes. */
export function updateWhere(records, isMatch, fields) {
  const updated = records.map(record =>
    isMatch(record) ? mergeFields(record, fields) : record,
  );
  return updated.every((record, index) => record === records[index])
    ? records
    : updated;
}

export function updateById(records, id, fields) {
  return updateWhere(records, record => record.id === id, fields);
}
