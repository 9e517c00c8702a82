import * as v from 'valibot';

import {BACKUP_SCHEMA_VERSION} from './backupData';
import {BackupError} from './BackupError';
import {forEachWithYield} from './forEachWithYield';
import {createRecordSchemas} from './recordSchemas';

const OPTIONAL_LIST_NAMES = ['photoMetadata', 'annotations'];

/** @param {string} location Where `value` is in data.json, such as `rooms[2]`. */
function parseValue(schema, value, location) {
  const result = v.safeParse(schema, value, {abortEarly: true});
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const fieldPath = [location, v.getDotPath(issue)].filter(Boolean).join('.');
  throw new BackupError(
    'invalidValue',
    `Invalid ${fieldPath}: ${issue.message}`,
    {location: fieldPath},
  );
}

/**
 * Validates each record of data.json on its own and fills in its defaults.
 * @param storedNames See `createStoredNames`.
 * @returns {Promise<object>} `businessProfile` and the flat lists.
 */
export async function parseBackupData(json, storedNames, onProgress) {
  const {businessProfile, ...listSchemas} = createRecordSchemas(storedNames);
  parseValue(
    v.literal(BACKUP_SCHEMA_VERSION),
    json.schemaVersion,
    'schemaVersion',
  );
  const data = {
    businessProfile: parseValue(
      v.nullish(businessProfile, null),
      json.businessProfile,
      'businessProfile',
    ),
  };
  const listNames = Object.keys(listSchemas);
  for (const [listIndex, name] of listNames.entries()) {
    const defaultList = OPTIONAL_LIST_NAMES.includes(name) ? [] : null;
    const records = parseValue(
      v.array(v.unknown()),
      json[name] ?? defaultList,
      name,
    );
    data[name] = [];
    await forEachWithYield(
      records,
      fraction => onProgress((listIndex + fraction) / listNames.length),
      (record, index) =>
        data[name].push(
          parseValue(listSchemas[name], record, `${name}[${index}]`),
        ),
    );
  }
  return data;
}
