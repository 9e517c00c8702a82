import fs from 'node:fs';
import {getSamplePhotoPath} from '../../dev/sampleData/sampleImages';
import {seedEmptyLibrary} from '../../dev/sampleData/seedEmptyLibrary';
import {launchApp} from './support/launchApp';

const pickOnePhoto = page =>
  page.evaluate(() =>
    window.preview.services.photoPicker.pickPhotos({limit: 1}),
  );

test('the photo library returns an unchanged copy of a real file', async () => {
  const {page} = await launchApp({seed: seedEmptyLibrary});
  const photoPath = await getSamplePhotoPath({sceneName: 'kitchen'});

  const [{photos}] = await Promise.all([
    pickOnePhoto(page),
    page.getByLabel('Choose photos').setInputFiles(photoPath),
  ]);

  expect(fs.readFileSync(photos[0].path, 'base64')).toBe(
    fs.readFileSync(photoPath, 'base64'),
  );
});

test('a queued picker result skips the dialog', async () => {
  const {page, services} = await launchApp({seed: seedEmptyLibrary});
  services.photoPicker.setNextResult({status: 'denied'});

  expect(await pickOnePhoto(page)).toEqual({status: 'denied', photos: []});
});

test('the harness records a console warning as a problem', async () => {
  const {page, problems} = await launchApp({seed: seedEmptyLibrary});

  await page.evaluate(() => console.warn('Sample warning'));

  expect(problems.splice(0)).toEqual([
    expect.stringContaining('Sample warning'),
  ]);
});

test('textScale enlarges text up to its maxFontSizeMultiplier', async () => {
  const {page, navigate} = await launchApp({
    seed: seedEmptyLibrary,
    textScale: 2,
  });
  const getFontSize = locator =>
    locator.evaluate(element => window.getComputedStyle(element).fontSize);

  await navigate('BusinessProfile');

  const title = page.getByRole('heading', {name: 'Business profile'});
  expect(await getFontSize(title)).toBe('27px');
  expect(await getFontSize(page.getByRole('textbox').first())).toBe('32px');
});
