import {commitChanges} from '../../src/actions/commitChanges';
import {editJob} from '../../src/actions/jobs';
import {setJobDetails} from '../../src/domain/jobs';
import {
  createImage,
  createLibraryWithAnnotatedPhoto,
  createPhotoLibrary,
  expectFilesToMatchRecords,
} from '../support/photoLibrary';

/** Makes record writes fail while files can still be written. `onWrite` runs during the first. */
function failRecordWrites({keyValueStorage}, onWrite) {
  const error = Object.assign(new Error('Database is full'), {code: 'ENOSPC'});
  return jest
    .spyOn(keyValueStorage, 'setMany')
    .mockRejectedValue(error)
    .mockImplementationOnce(async () => {
      await null;
      onWrite?.();
      throw error;
    });
}

async function createSentLibraryWithAnnotation() {
  const library = await createLibraryWithAnnotatedPhoto();
  const job = {...library.getJob(), status: 'sent'};
  await library.store.dispatch(commitChanges({jobs: {[job.id]: job}}));
  return library;
}

describe('when only the record write fails', () => {
  test.each(['pickPhoto', 'takePhoto'])(
    'a replacement by %s changes nothing',
    async stepName => {
      const library = await createSentLibraryWithAnnotation();
      const {jobs, annotations} = library.store.getState();
      failRecordWrites(library.services);

      await expect(library[stepName]()).rejects.toMatchObject({
        code: 'ENOSPC',
      });

      expect(library.store.getState().jobs).toEqual(jobs);
      expect(library.store.getState().annotations).toEqual(annotations);
      await expectFilesToMatchRecords(library);
    },
  );

  test('an edit made during the write is kept', async () => {
    const library = await createSentLibraryWithAnnotation();
    failRecordWrites(library.services, () =>
      library.store.dispatch(
        editJob(library.jobId, job => setJobDetails(job, {title: 'Ovens'})),
      ),
    );

    await library.pickPhoto();

    expect(library.getJob().title).toBe('Ovens');
  });

  test('a first photo is stored by the retried write', async () => {
    const library = await createPhotoLibrary();
    const setMany = failRecordWrites(library.services);
    await library.takePhoto({content: createImage({width: 77})});
    await library.finishResizing();

    setMany.mockRestore();
    await library.flushState();

    expect((await (await library.restart()).readImage()).width).toBe(77);
  });
});
