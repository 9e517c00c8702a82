import {
  ARROW,
  createLibraryWithPhoto,
  createPhotoLibrary,
  expectFilesToMatchRecords,
} from '../support/photoLibrary';

const createLine = pointCount => ({
  type: 'line',
  color: 'yellow',
  points: Array(pointCount).fill([0.1234, 0.5678]),
});

test('keeps the original and the shapes beside the copy after a restart', async () => {
  const library = await createLibraryWithPhoto();
  const {uri} = library.getPhoto();

  await library.annotatePhoto();

  const restarted = await library.restart();
  expect(restarted.getPhoto()).toMatchObject({
    uri,
    annotatedUri: expect.any(String),
  });
  expect(restarted.store.getState().annotations[uri].shapes).toEqual([ARROW]);
  await expectFilesToMatchRecords(restarted);
});

test('removes the previous copy when saved again', async () => {
  const library = await createLibraryWithPhoto();
  await library.annotatePhoto();
  const previousUri = library.getPhoto().annotatedUri;

  await library.annotatePhoto({shapes: [ARROW, ARROW]});

  expect(library.getPhoto().annotatedUri).not.toBe(previousUri);
  await expectFilesToMatchRecords(library);
});

test('removes the copy and the annotation when saved without shapes', async () => {
  const library = await createLibraryWithPhoto();
  await library.annotatePhoto();

  await library.annotatePhoto({shapes: []});

  expect(library.getPhoto().annotatedUri).toBeNull();
  expect(library.store.getState().annotations).toEqual({});
  await expectFilesToMatchRecords(library);
});

test('is not an edit when an unmarked photo is saved without shapes', async () => {
  const library = await createLibraryWithPhoto();
  const previousJob = library.getJob();

  await library.annotatePhoto({shapes: []});

  expect(library.getJob()).toBe(previousJob);
});

test('discards the copy of a photo that no longer exists', async () => {
  const library = await createPhotoLibrary();

  await library.annotatePhoto();

  expect(await library.files.listFiles()).toEqual([]);
});

test('accepts 100 shapes with 10,000 points', async () => {
  const library = await createLibraryWithPhoto();
  const shapes = Array(100).fill(createLine(100));

  await library.annotatePhoto({shapes});

  const {annotations} = (await library.restart()).store.getState();
  expect(annotations[library.getPhoto().uri].shapes).toEqual(shapes);
});

test.each([
  ['101 shapes', Array(101).fill(ARROW), 'A photo can have up to 100 marks.'],
  ['10,001 points', [createLine(10_001)], 'can’t hold any more drawing'],
])('refuses %s', async (_, shapes, expectedText) => {
  const library = await createLibraryWithPhoto();

  await expect(library.annotatePhoto({shapes})).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedText),
  });

  expect(library.getPhoto().annotatedUri).toBeNull();
});
