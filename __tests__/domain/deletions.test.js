import {describeDeletion} from '../../src/domain/deletions';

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
