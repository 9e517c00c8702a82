import {useTranslation} from 'react-i18next';

import {
  closeBackup,
  openBackup,
  restoreBackup,
} from '../../actions/importBackup';
import {countRecords} from '../../backup/backupData';
import {useSheets} from '../../components/sheets/useSheets';
import {showToast} from '../../components/toast';
import {useServices} from '../../hooks/useServices';
import {rejectOnCancel} from '../../utils/cancellation';
import {ReplaceDataSheet} from './ReplaceDataSheet';
import {describeCounts} from './describeCounts';

/**
 * Returns a function that picks a backup, asks for confirmation and restores it.
 * @param options.runTask See `useBackupTask`.
 * @param options.reloadLibrary Opens the library again after the switch.
 * @param [options.library] The open library, which the recovery screen lacks.
 * @param [options.onExportFirst] Exports the open library; required with `library`.
 */
export function useImportFlow({
  runTask,
  reloadLibrary,
  library,
  onExportFirst,
}) {
  const {t} = useTranslation();
  const services = useServices();
  const {openSheet} = useSheets();

  async function confirmReplacement(backup) {
    const choice = await openSheet(ReplaceDataSheet, {
      backup,
      currentCounts: library && countRecords(library.store.getState()),
    });
    if (choice === 'exportFirst') {
      await onExportFirst();
      return confirmReplacement(backup);
    }
    return choice === 'replace';
  }

  async function restoreAndReload(backup, taskOptions) {
    await restoreBackup(services, {backup, library}, taskOptions);
    await reloadLibrary();
    showToast(t('backup.imported', describeCounts(backup.counts)));
  }

  return async function runImportFlow() {
    const pickedDocument = await services.documentPicker.pickDocument();
    const backup =
      pickedDocument &&
      (await runTask('checking', taskOptions =>
        // The native copy cannot be cancelled; `openBackup` cleans up once it ends.
        rejectOnCancel(
          openBackup(services, pickedDocument, taskOptions),
          taskOptions.signal,
        ),
      ));
    if (!backup) {
      return;
    }
    try {
      if (await confirmReplacement(backup)) {
        await runTask('restoring', taskOptions =>
          restoreAndReload(backup, taskOptions),
        );
      }
    } finally {
      await closeBackup(services, backup);
    }
  };
}
