import fs from 'node:fs';

import {pressButton} from '../../../dev/automation/controls';
import {getSamplePhotoPath} from '../../../dev/sampleData/sampleImages';
import {seedEmptyLibrary} from '../../../dev/sampleData/seedEmptyLibrary';
import {seedSentReport} from '../../../dev/sampleData/seedSentReports';
import {openLibrary} from '../../../src/store/openLibrary';
import {readLibraryContent} from '../../backup/support/archives';
import {addPhotoSteps} from '../../support/photoLibrary';
import {confirmImport} from '../support/backupSteps';
import {launchApp} from '../support/launchApp';

/** Has a logo, an annotated photo and a sent PDF, and so one free send used. */
async function seedUsedPhone(services) {
  const library = await seedSentReport(services);
  const content = fs.readFileSync(
    await getSamplePhotoPath({sceneName: 'hallway'}),
  );
  await addPhotoSteps(
    {...library, services},
    library.jobs.draft.id,
  ).annotatePhoto({content});
  return library;
}

async function seedNewPhone(services) {
  const library = await seedEmptyLibrary(services);
  await library.saveRecords({entitlement: {freeSendsUsed: 2}});
}

test('a backup restores every job and file on an emptied app, but not the free sends', async () => {
  const oldPhone = await launchApp({seed: seedUsedPhone});
  await pressButton(oldPhone.page, 'Settings');
  await pressButton(oldPhone.page, /^Export backup/);
  await oldPhone.page
    .getByRole('dialog', {name: 'Share sheet'})
    .getByRole('button', {name: 'Share'})
    .click();
  await oldPhone.page.getByText('Backup exported').waitFor();
  const {path} = oldPhone.services.shareService.getRequests().at(-1);

  const {page, services, readState} = await launchApp({seed: seedNewPhone});
  services.documentPicker.setNextPath(path);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Import backup/);
  await confirmImport(page);
  await page.getByText('Harbour Stays').waitFor();

  expect((await readState()).entitlement.freeSendsUsed).toBe(2);
  expect(readLibraryContent(await openLibrary(services))).toEqual(
    readLibraryContent(oldPhone.seeded),
  );
});
