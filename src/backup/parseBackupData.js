import * as v from 'valibot';

import {shapesSchema} from '../domain/annotations';
import {BACKUP_SCHEMA_VERSION} from './backupData';
import {BackupError} from './BackupError';
import {forEachWithYield} from './forEachWithYield';
import {createRecordSchemas} from './recordSchemas';

const OPTIONAL_LIST_NAMES = ['photoMetadata', 'annotations'];
const RECORDS_PER_BATCH = 1000;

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
    {
      location: fieldPath,
    },
  );
}

/**
 * Shapes only let the user edit the marks again; the annotated copy shows them
 * anyway. So shapes in a form that the editor lacks drop their annotation, while
 * too many shapes or points refuse the backup.
 */
function parseAnnotation(annotation, index) {
  const {issues} = v.safeParse(shapesSchema, annotation.shapes);
  if (issues?.some(issue => issue.path)) {
    return {...annotation, shapes: []};
  }
  const location = `annotations[${index}].shapes`;
  return {
    ...annotation,
    shapes: parseValue(shapesSchema, annotation.shapes, location),
  };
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
      {
        batchSize: RECORDS_PER_BATCH,
        onProgress: fraction =>
          onProgress((listIndex + fraction) / listNames.length),
      },
      (record, index) =>
        data[name].push(
          parseValue(listSchemas[name], record, `${name}[${index}]`),
        ),
    );
  }
  return {...data, annotations: data.annotations.map(parseAnnotation)};
}
