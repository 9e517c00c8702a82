import {BackupError} from './BackupError';

const IDENTIFIED_LIST_NAMES = [
  'clients',
  'properties',
  'roomTemplates',
  'commonNotes',
  'jobs',
  'rooms',
  'photoPairs',
  'checklistItems',
  'issues',
  'reports',
];

function indexList(data, listName) {
  const recordsById = new Map();
  data[listName].forEach((record, index) => {
    if (recordsById.has(record.id)) {
      const location = `${listName}[${index}].id`;
      throw new BackupError('duplicateId', `${location} repeats ${record.id}`, {
        location,
      });
    }
    recordsById.set(record.id, record);
  });
  return recordsById;
}

/** Returns `[listName, fieldName, isValid(id, record)]` for each reference, owners first. */
function listReferences({clients, properties, jobs, rooms, photoPairs}) {
  const isClient = id => clients.has(id);
  const isJob = id => jobs.has(id);
  const isRoom = id => rooms.has(id);
  const isPropertyOfClient = (id, {clientId}) =>
    properties.get(id)?.clientId === clientId;
  const isRoomOfJob = (id, {jobId}) => rooms.get(id)?.jobId === jobId;
  const isPairOfJob = (id, record) =>
    isRoomOfJob(photoPairs.get(id)?.roomId, record);
  return [
    ['properties', 'clientId', isClient],
    ['jobs', 'clientId', isClient],
    ['jobs', 'propertyId', isPropertyOfClient],
    ['rooms', 'jobId', isJob],
    ['photoPairs', 'roomId', isRoom],
    ['checklistItems', 'roomId', isRoom],
    ['issues', 'jobId', isJob],
    ['issues', 'roomId', isRoomOfJob],
    ['issues', 'photoPairId', isPairOfJob],
    ['photoMetadata', 'jobId', isJob],
    ['annotations', 'jobId', isJob],
  ];
}

/**
 * Throws a BackupError unless the identifiers of `data` are unique and its
 * references resolve. `Job.sourceJobId` and `Report.jobId` may name a deleted job.
 */
export function assertReferences(data) {
  const indexes = Object.fromEntries(
    IDENTIFIED_LIST_NAMES.map(name => [name, indexList(data, name)]),
  );
  for (const [listName, fieldName, isValid] of listReferences(indexes)) {
    const index = data[listName].findIndex(
      record =>
        record[fieldName] !== null && !isValid(record[fieldName], record),
    );
    if (index !== -1) {
      const location = `${listName}[${index}].${fieldName}`;
      throw new BackupError(
        'brokenReference',
        `${location} is ${data[listName][index][fieldName]}, which names no matching record`,
        {location},
      );
    }
  }
}
