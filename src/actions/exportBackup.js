import {writeBackup} from '../backup/writeBackup';
import {t} from '../languages/i18n';
import {selectStorageStatus} from '../store/selectors';
import {
  createTemporaryDirectory,
  removeTemporaryDirectory,
} from '../store/temporaryFiles';
import {toCalendarDate} from '../utils/dates';
import {createProgressReporter} from './backupProgress';
import {commitChanges} from './commitChanges';

/**
 * Writes the library as it is at this call into a temporary ZIP file.
 * @param {import('./backupProgress').TaskOptions} [taskOptions]
 * @returns {Promise<{path, directory, fileName, createdAt, size, counts, missingFileCount, unreadableRecordCount}>}
 */
export const exportBackup =
  taskOptions =>
  (dispatch, getState, {services: {fileSystem}, files}) =>
    files.retainFilesDuring(async () => {
      const records = getState();
      const createdAt = new Date();
      const fileName = `${t('backup.fileName', {date: toCalendarDate(createdAt)})}.zip`;
      const directory = await createTemporaryDirectory(fileSystem);
      const path = `${directory}/${fileName}`;
      try {
        const summary = await writeBackup(fileSystem, {
          path,
          records,
          files,
          createdAt,
          onProgress: createProgressReporter(taskOptions),
        });
        const {unreadableRecordCount} = selectStorageStatus(records);
        return {
          ...summary,
          unreadableRecordCount,
          path,
          directory,
          fileName,
          createdAt,
        };
      } catch (error) {
        await removeTemporaryDirectory(fileSystem, directory);
        throw error;
      }
    });

/**
 * Opens the share sheet for a result of `exportBackup`, which counts as the last
 * backup only once it has left the app. Resolves to whether it did.
 */
export const shareBackup =
  ({path, createdAt}) =>
  async (dispatch, getState, {services}) => {
    const outcome = await services.shareService.shareFile({
      path,
      mimeType: 'application/zip',
    });
    if (outcome !== 'completed') {
      return false;
    }
    await dispatch(
      commitChanges({appSettings: {lastBackupAt: createdAt.toISOString()}}),
    );
    return true;
  };

export const dismissBackupReminder = () =>
  commitChanges({
    appSettings: {backupReminderDismissedAt: new Date().toISOString()},
  });
