import {
  fillField,
  pressButton,
  waitForHeading,
} from '../../dev/automation/controls';
import {getSampleLogoPath} from '../../dev/sampleData/sampleImages';
import {seedEmptyLibrary} from '../../dev/sampleData/seedEmptyLibrary';
import {readCameraJob} from './support/homeScreens';
import {launchApp} from './support/launchApp';

test('the welcome sheet leads through the business profile back to Home', async () => {
  const {page, services, readState} = await launchApp();
  services.photoPicker.setNextResult({paths: [await getSampleLogoPath()]});

  await pressButton(page, 'Add my business details');
  await pressButton(page, 'Add logo');
  await page.getByRole('button', {name: 'Replace logo'}).waitFor();
  await fillField(page, 'Company name', 'Sample Cleaning Co.');
  await page.getByRole('radio', {name: 'A4'}).click();
  await pressButton(page, 'Save');

  await waitForHeading(page, 'No jobs yet');
  expect((await readState()).businessProfile).toMatchObject({
    companyName: 'Sample Cleaning Co.',
    logoUri: expect.stringMatching(/^photos\/.+\.png$/),
    defaultPaper: 'A4',
  });
});

test('New job creates a client, a property and a first room inline', async () => {
  const app = await launchApp({seed: seedEmptyLibrary});
  const {page} = app;

  await pressButton(page, 'New job');
  await pressButton(page, 'New client');
  await fillField(page, 'Name', 'Elm House');
  await pressButton(page, 'Save');
  await page.getByRole('checkbox', {name: 'Home'}).click();
  await pressButton(page, 'Save');
  await page.getByRole('radio', {name: 'No rooms yet'}).click();
  await pressButton(page, 'Start Before photos');
  await fillField(page, 'Room name', 'Oven');
  await pressButton(page, 'Open camera');

  const job = await readCameraJob(app);
  const {clients, properties} = await app.readState();
  expect(job).toMatchObject({title: 'Cleaning visit', rooms: [{name: 'Oven'}]});
  expect(clients[job.clientId].name).toBe('Elm House');
  expect(properties[job.propertyId]).toMatchObject({
    clientId: job.clientId,
    label: 'Home',
  });
});
