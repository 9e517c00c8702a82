import {
  closeBackup,
  openBackup,
  restoreBackup,
} from '../../src/actions/importBackup';

/**
 * Imports the backup at `backupPath` into the fake `services`, as a user who
 * confirms does. Resolves to the result of `openBackup`.
 * @param [options.library] The open library to replace.
 * @param [options.taskOptions] See `restoreBackup`.
 */
export async function importBackupFile(
  services,
  backupPath,
  {library, taskOptions} = {},
) {
  services.documentPicker.setNextPath(backupPath);
  const document = await services.documentPicker.pickDocument();
  const backup = await openBackup(services, document);
  try {
    await restoreBackup(services, {backup, library}, taskOptions);
    return backup;
  } finally {
    await closeBackup(services, backup);
  }
}
