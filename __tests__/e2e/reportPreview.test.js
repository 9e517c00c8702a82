import fs from 'node:fs';

import {getButton} from '../../dev/automation/controls';
import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {addPhotoPair} from '../../src/domain/photoPairs';
import {removePhoto} from '../../src/domain/photos';
import {launchApp, waitUntil} from './support/launchApp';
import {openPreview, waitForPreview} from './support/reportSteps';

/** Returns a seed that applies `transformJob` to the sample job that is ready. */
const seedEditedJob = transformJob => async services => {
  const library = await seedSampleLibrary(services);
  const {ready} = library.jobs;
  await library.saveRecords({jobs: {[ready.id]: transformJob(ready)}});
  return library;
};

test('a preview moves a draft to ready', async () => {
  const app = await launchApp({seed: seedSampleLibrary});
  const {id} = app.seeded.jobs.draft;
  const getStatus = async () => (await app.readState()).jobs[id].status;

  await openPreview(app, {id});

  await waitUntil(async () => (await getStatus()) !== 'draft');
  expect(await getStatus()).toBe('ready');
});

test('switching the layout processes no photo again', async () => {
  const app = await launchApp({seed: seedSampleLibrary});
  await openPreview(app, app.seeded.jobs.ready);
  const resizeImage = jest.spyOn(app.services.imageProcessor, 'resizeImage');

  await app.page.getByRole('radio', {name: 'Large photo'}).click();
  await waitForPreview(app.page, 'Checklists and notes');

  expect(resizeImage).not.toHaveBeenCalled();
});

test('empty pairs can be removed from the warning', async () => {
  const app = await launchApp({
    seed: seedEditedJob(job => addPhotoPair(job, {roomId: job.rooms[0].id})),
  });
  const {page, seeded, readState} = app;
  const job = seeded.jobs.ready;
  await openPreview(app, job);

  await getButton(page, 'Fix').click();
  await getButton(page, 'Remove 1 empty pair').click();

  await getButton(page, 'Fix').waitFor({state: 'detached'});
  expect((await readState()).jobs[job.id].photoPairs).toEqual(job.photoPairs);
});

test('a missing photo is taken from the warning and appears in the preview', async () => {
  const app = await launchApp({
    seed: seedEditedJob(job =>
      removePhoto(job, {target: {pairId: job.photoPairs[3].id, slot: 'after'}}),
    ),
  });
  const {page, seeded, readState} = app;
  const job = seeded.jobs.ready;
  await openPreview(app, job);

  await getButton(page, 'Take it').click();
  await page.getByRole('button', {name: /^Take .*photo/}).click();

  await waitForPreview(page, 'Photo 8');
  expect(
    (await readState()).jobs[job.id].photoPairs[3].afterUri,
  ).not.toBeNull();
});

test('a failed preview leaves a draft as it is until a retry succeeds', async () => {
  const {page, services, seeded, navigate, readState} = await launchApp({
    seed: seedSampleLibrary,
  });
  const jobId = seeded.jobs.draft.id;
  services.faults.failOnce('fileSystem.writeBase64');

  await navigate('ReportPreview', {jobId});
  await page.getByText('The report couldn’t be made').waitFor();

  expect((await readState()).jobs[jobId].status).toBe('draft');
  await getButton(page, 'Try again').click();
  await waitForPreview(page);
});

test('a send is cancelled when another screen opens over the preview', async () => {
  const app = await launchApp({seed: seedSampleLibrary});
  const {page, services} = app;
  await openPreview(app, app.seeded.jobs.ready);
  jest
    .spyOn(services.pdfGenerator, 'generatePdf')
    .mockReturnValue(new Promise(() => {}));
  await getButton(page, 'Send to client').click();
  await page.getByText('Creating the PDF').waitFor();

  await app.navigate('Settings');

  await page.getByText('Creating the PDF').waitFor({state: 'detached'});
  expect(services.shareService.getRequests()).toEqual([]);
});

test('with large text the format controls open from the header', async () => {
  const app = await launchApp({seed: seedSampleLibrary, textScale: 2});
  await openPreview(app, app.seeded.jobs.ready);
  const largePhotoOption = app.page.getByRole('radio', {name: 'Large photo'});
  expect(await largePhotoOption.count()).toBe(0);

  await getButton(app.page, 'Paper size and layout').click();

  await largePhotoOption.waitFor();
});

test('leaving the preview removes its temporary files', async () => {
  const app = await launchApp({seed: seedSampleLibrary});
  const listTemporaryDirectories = () =>
    fs.readdirSync(`${app.services.fileSystem.cacheDirectory}/temporary`);
  await openPreview(app, app.seeded.jobs.ready);
  expect(listTemporaryDirectories()).toHaveLength(1);

  await getButton(app.page, 'Back').click();

  await waitUntil(() => listTemporaryDirectories().length === 0);
});
