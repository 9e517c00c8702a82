// These are plain functions, not thunks, because the recovery screen has no store.
import {assertFreeSpace} from '../backup/assertFreeSpace';
import {BackupError} from '../backup/BackupError';
import {extractFiles, readBackup} from '../backup/readBackup';
import {getHighestReportNumber} from '../domain/reports';
import {
  activateDataset,
  getDatasetDirectory,
  removeDataset,
  stageDataset,
} from '../store/datasets';
import {readAppSettings} from '../store/readDataset';
import {
  createTemporaryDirectory,
  removeTemporaryDirectory,
} from '../store/temporaryFiles';
import {isDiskFullError} from '../utils/UserError';
import {createProgressReporter} from './backupProgress';

async function copyDocument(pickedDocument, path) {
  try {
    await pickedDocument.copyTo(path);
  } catch (error) {
    // The picker gives no size, so a lack of space for its copy shows only here.
    throw isDiskFullError(error)
      ? error
      : new BackupError(
          'copyFailed',
          `Cannot copy the document to ${path}: ${error.message}`,
        );
  }
}

/**
 * Copies a picked document into the cache and validates it. Pass the result to
 * `closeBackup` when done.
 * @param {import('./backupProgress').TaskOptions} [taskOptions]
 * @returns See `readBackup`.
 */
export async function openBackup({fileSystem}, pickedDocument, taskOptions) {
  const reportProgress = createProgressReporter(taskOptions);
  const directory = await createTemporaryDirectory(fileSystem);
  const path = `${directory}/backup.zip`;
  try {
    await copyDocument(pickedDocument, path);
    const backup = await readBackup(fileSystem, path, reportProgress);
    await assertFreeSpace(fileSystem, backup.requiredBytes);
    reportProgress(1);
    return {...backup, directory};
  } catch (error) {
    await removeTemporaryDirectory(fileSystem, directory);
    throw error;
  }
}

export function closeBackup({fileSystem}, backup) {
  return removeTemporaryDirectory(fileSystem, backup.directory);
}

function getImportedAppSettings(appSettings, {reports}) {
  return {
    ...appSettings,
    isOnboardingShown: true,
    nextReportNumber: Math.max(
      appSettings.nextReportNumber,
      getHighestReportNumber(Object.values(reports)) + 1,
    ),
    // The imported jobs are in a backup already.
    backupReminderDismissedAt: new Date().toISOString(),
  };
}

/**
 * Restores a result of `openBackup` beside the current library, then switches
 * to it in one transaction. Open the library again afterwards. A rejection has
 * changed nothing.
 * @param {?{files, flushState}} options.library The open library, which the next load
 *   removes. Without one, as after a failed load, the stored library is kept.
 * @param {import('./backupProgress').TaskOptions} [taskOptions]
 */
export async function restoreBackup(services, {backup, library}, taskOptions) {
  const {fileSystem, keyValueStorage} = services;
  const {records} = backup;
  const reportProgress = createProgressReporter(taskOptions);
  // An export since `openBackup` may have used the space.
  await assertFreeSpace(fileSystem, backup.requiredBytes);
  const datasetId = await stageDataset(services);
  try {
    await extractFiles(
      backup,
      getDatasetDirectory(fileSystem, datasetId),
      reportProgress,
    );
    await library?.flushState();
    const appSettings = await readAppSettings(keyValueStorage);
    reportProgress(1);
    await activateDataset(services, {
      datasetId,
      records,
      appSettings: getImportedAppSettings(appSettings, records),
      replacedDatasetId: library?.files.datasetId,
    });
  } catch (error) {
    // The next launch removes the staged dataset if this cannot.
    await removeDataset(services, datasetId).catch(() => {});
    throw error;
  }
}
