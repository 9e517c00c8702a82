import {deleteJob, editJob} from '../../src/actions/jobs';
import {commitChanges} from '../../src/actions/commitChanges';
import {resumePhotoResizing} from '../../src/actions/photoResizing';
import {deletePhoto} from '../../src/actions/photos';
import {saveIssue} from '../../src/domain/issues';
import {deletePhotoPairs} from '../../src/domain/photoPairs';
import {listUnresizedUris} from '../../src/domain/unresizedPhotos';
import {
  ARROW,
  createImage,
  createPhotoLibrary,
  expectFilesToMatchRecords,
  pauseResizing,
} from '../support/photoLibrary';

const createLargeImage = () => createImage({width: 4096, height: 64});

/** Takes a large photo and stops just before its resized file replaces it. */
async function createLibraryDuringResize() {
  const library = await createPhotoLibrary();
  const resizePause = pauseResizing(library.services);
  await library.takePhoto({content: createLargeImage()});
  await resizePause.started;
  async function finishResizing() {
    resizePause.release();
    await library.finishResizing();
  }
  return {...library, finishResizing};
}

test('resizes a shot to 2048 px at quality 80', async () => {
  const library = await createPhotoLibrary();
  const resizeImage = jest.spyOn(
    library.services.imageProcessor,
    'resizeImage',
  );

  await library.takePhoto({content: createLargeImage()});
  await library.finishResizing();

  expect(await library.readImage()).toMatchObject({width: 2048, height: 32});
  expect(resizeImage.mock.calls).toEqual([
    [expect.objectContaining({quality: 80})],
  ]);
  await expectFilesToMatchRecords(library);
});

test('keeps the local capture time with its UTC offset through resizing', async () => {
  const library = await createPhotoLibrary();

  await library.takePhoto({now: new Date(2027, 0, 11, 9, 14, 5)});
  await library.finishResizing();

  expect(library.getPhoto().metadata).toMatchObject({
    capturedAt: expect.stringMatching(/^2027-01-11T09:14:05(Z|[+-]\d\d:\d\d)$/),
    captureSource: 'camera',
  });
});

test('stores a shot for an issue', async () => {
  const library = await createPhotoLibrary();
  const issue = {issueId: 'stain', type: 'stain', description: 'Red wine'};
  await library.store.dispatch(
    editJob(library.jobId, job => saveIssue(job, issue)),
  );
  const target = {issueId: 'stain'};

  await library.takePhoto({target, content: createLargeImage()});
  await library.finishResizing();

  expect((await library.readImage(target)).width).toBe(2048);
});

test('discards a shot whose pair was deleted before it was stored', async () => {
  const library = await createPhotoLibrary();
  const target = library.getTarget();
  await library.store.dispatch(
    editJob(library.jobId, job =>
      deletePhotoPairs(job, {pairIds: [target.pairId]}),
    ),
  );

  await library.takePhoto({target});

  expect(await library.files.listFiles()).toEqual([]);
});

test.each(['draft', 'sent'])(
  'resizes a failed shot of a %s job at the next launch',
  async status => {
    const library = await createPhotoLibrary();
    jest
      .spyOn(library.services.imageProcessor, 'resizeImage')
      .mockRejectedValue(new Error('Out of memory'));
    await library.takePhoto({content: createLargeImage()});
    await library.finishResizing();
    const job = {...library.getJob(), status};
    await library.store.dispatch(commitChanges({jobs: {[job.id]: job}}));

    const restarted = await library.restart();
    await restarted.store.dispatch(resumePhotoResizing());

    expect((await restarted.readImage()).width).toBe(2048);
    await expectFilesToMatchRecords(restarted);
  },
);

describe('while a shot is being resized', () => {
  test('the shot is already stored', async () => {
    const library = await createLibraryDuringResize();

    const image = await (await library.restart()).readImage();
    await library.finishResizing();

    expect(image.width).toBe(4096);
  });

  test('a retake wins', async () => {
    const library = await createLibraryDuringResize();

    await library.takePhoto({content: createImage({width: 77})});
    await library.finishResizing();

    expect((await library.readImage()).width).toBe(77);
    await expectFilesToMatchRecords(library);
  });

  test('a removed photo stays removed', async () => {
    const library = await createLibraryDuringResize();
    const {jobId, store} = library;

    await store.dispatch(deletePhoto({jobId, target: library.getTarget()}));
    await library.finishResizing();

    expect(library.getPhoto()).toBeNull();
    expect(await library.files.listFiles()).toEqual([]);
  });

  test('a deleted job stays deleted', async () => {
    const library = await createLibraryDuringResize();

    await library.store.dispatch(deleteJob(library.jobId));
    await library.finishResizing();

    expect(library.getJob()).toBeUndefined();
    expect(await library.files.listFiles()).toEqual([]);
  });

  test('an annotation moves to the resized photo', async () => {
    const library = await createLibraryDuringResize();

    await library.annotatePhoto();
    await library.finishResizing();

    const {uri, annotatedUri} = library.getPhoto();
    expect((await library.readImage()).width).toBe(2048);
    expect(annotatedUri).not.toBeNull();
    expect(library.store.getState().annotations).toEqual({
      [uri]: {photoUri: uri, jobId: library.jobId, shapes: [ARROW]},
    });
  });

  test('the swap does not count as an edit', async () => {
    const library = await createLibraryDuringResize();
    const {updatedAt} = library.getJob();

    await library.finishResizing();

    expect(library.getJob().updatedAt).toBe(updatedAt);
  });

  test('a job that becomes sent is still resized and stays sent', async () => {
    const library = await createLibraryDuringResize();
    const sentJob = {...library.getJob(), status: 'sent'};

    await library.store.dispatch(
      commitChanges({jobs: {[sentJob.id]: sentJob}}),
    );
    await library.finishResizing();

    expect(library.getJob().status).toBe('sent');
    expect(listUnresizedUris(library.getJob())).toEqual([]);
    await expectFilesToMatchRecords(library);
  });
});
