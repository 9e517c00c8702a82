import {zipEntries} from './archives';

const CREATED_AT = '2026-03-01T09:00:00Z';

export const JOB = {
  id: 'job1',
  clientId: 'client1',
  propertyId: 'property1',
  title: 'Deep clean',
  visitDate: '2026-03-01',
  status: 'draft',
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
};
export const CLIENT = {
  id: 'client1',
  name: 'Sample Lettings',
  createdAt: CREATED_AT,
};
export const PROPERTY = {
  id: 'property1',
  clientId: 'client1',
  label: 'Flat 2',
  roomLayout: [],
};
export const ROOM = {
  id: 'room1',
  jobId: 'job1',
  name: 'Kitchen',
  order: 0,
  note: '',
};
export const PAIR = {
  id: 'pair1',
  roomId: 'room1',
  label: '',
  beforeUri: 'photos/before.jpg',
};
export const ITEM = {
  id: 'item1',
  roomId: 'room1',
  text: 'Mop floor',
  done: true,
};
export const ISSUE = {
  id: 'issue1',
  jobId: 'job1',
  type: 'stain',
  description: 'Ink',
};
export const REPORT = {
  id: 'report1',
  jobId: 'job1',
  paper: 'A4',
  layout: 'sideBySide',
  pdfUri: 'reports/report.pdf',
  sentAt: CREATED_AT,
  countsTowardQuota: true,
};

/** Returns the entries of a backup that has only required fields; `lists` replaces its lists. */
export function createHandWrittenEntries(lists = {}) {
  const data = {
    schemaVersion: 1,
    businessProfile: null,
    clients: [CLIENT],
    properties: [PROPERTY],
    roomTemplates: [],
    commonNotes: [],
    jobs: [JOB],
    rooms: [ROOM],
    photoPairs: [PAIR],
    checklistItems: [ITEM],
    issues: [ISSUE],
    reports: [REPORT],
    ...lists,
  };
  return {
    'data.json': JSON.stringify(data),
    'photos/before.jpg': 'before bytes',
    'reports/report.pdf': 'report bytes',
  };
}

export const createHandWrittenBackup = (lists, extraEntries) =>
  zipEntries({...createHandWrittenEntries(lists), ...extraEntries});
