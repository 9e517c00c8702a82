import {getClientSearchTexts} from '../../src/domain/clients';
import {describeDeletion} from '../../src/domain/deletions';
import {createSearch} from '../../src/utils/search';

describe('client search', () => {
  const cafe = {
    name: 'Café Sample',
    email: 'office@example.com',
    phone: '020 7946 0321',
  };
  const elmHouse = {name: 'Elm House', email: null, phone: null};
  const searchClients = createSearch([cafe, elmHouse], getClientSearchTexts);

  test.each(['cafe', 'OFFICE@', '7946 0321', '02079460321'])(
    'finds a client by "%s"',
    query => {
      expect(searchClients(query)).toEqual([cafe]);
    },
  );
});

describe('describeDeletion', () => {
  const emptyJob = {
    photoPairs: [{beforeUri: null, afterUri: null}],
    issues: [],
  };
  const jobWithThreePhotos = {
    photoPairs: [
      {
        beforeUri: 'photos/a.jpg',
        beforeAnnotatedUri: 'photos/b.jpg',
        afterUri: 'photos/c.jpg',
      },
    ],
    issues: [{photoUri: 'photos/d.jpg'}],
  };

  test('counts properties, jobs and original photos', () => {
    expect(
      describeDeletion({
        properties: [{}],
        jobs: [emptyJob, jobWithThreePhotos],
      }),
    ).toContain('This also deletes 1 property, 2 jobs and 3 photos.');
  });

  test('omits a count of zero', () => {
    expect(describeDeletion({jobs: [emptyJob]})).toContain(
      'This also deletes 1 job.',
    );
  });

  test('names no loss for a record without dependents', () => {
    expect(describeDeletion({jobs: []})).toBe('This can’t be undone.');
  });
});
