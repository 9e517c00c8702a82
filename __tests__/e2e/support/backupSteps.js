import {pressButton} from '../../../dev/automation/controls';
import {createSampleBackup} from '../../../dev/backup/createSampleBackup';
import {writeTestFile} from '../../backup/support/archives';

/** Makes the sample library's backup the next file that the user picks. */
export async function queueSampleBackup({documentPicker}) {
  documentPicker.setNextPath(writeTestFile(await createSampleBackup()));
}

export async function confirmImport(page) {
  await pressButton(page, 'Replace all data');
  await page.getByText('Backup imported').waitFor();
}
