import {
  selectClientProperties,
  selectJobsNewestFirst,
  selectLatestJobByClient,
} from '../../src/store/listSelectors';
import {indexById} from '../../src/utils/collections';

const jobs = indexById([
  {
    id: 'backdated',
    clientId: 'elm',
    visitDate: '2026-12-30',
    createdAt: '2027-01-06T09:00:00.000Z',
  },
  {
    id: 'morning',
    clientId: 'elm',
    visitDate: '2027-01-05',
    createdAt: '2027-01-05T09:00:00.000Z',
  },
  {
    id: 'afternoon',
    clientId: 'oak',
    visitDate: '2027-01-05',
    createdAt: '2027-01-05T14:00:00.000Z',
  },
]);

test('orders jobs by visit date, then by creation time', () => {
  expect(selectJobsNewestFirst({jobs}).map(job => job.id)).toEqual([
    'afternoon',
    'morning',
    'backdated',
  ]);
});

test('maps each client to its newest job, newest first', () => {
  expect([...selectLatestJobByClient({jobs})]).toEqual([
    ['oak', jobs.afternoon],
    ['elm', jobs.morning],
  ]);
});

test('lists only the properties of one client, by label', () => {
  const properties = indexById([
    {id: 'studio', clientId: 'elm', label: 'Studio'},
    {id: 'barn', clientId: 'oak', label: 'Barn'},
    {id: 'annexe', clientId: 'elm', label: 'annexe'},
  ]);

  expect(selectClientProperties({properties}, 'elm')).toEqual([
    properties.annexe,
    properties.studio,
  ]);
});
