import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {exportBackup, shareBackup} from '../../actions/exportBackup';
import {useSheets} from '../../components/sheets/useSheets';
import {useServices} from '../../hooks/useServices';
import {removeTemporaryDirectory} from '../../store/temporaryFiles';

/**
 * Returns a function that writes a backup and offers it in the share sheet. That
 * resolves to the backup once it is shared, or to null when the user cancels.
 * @param runTask See `useBackupTask`.
 */
export function useExportFlow(runTask) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {fileSystem} = useServices();
  const {confirm} = useSheets();

  /** A backup can take minutes to write, so one stray tap must not discard it. */
  async function shareUntilDeclined(backup) {
    if (await dispatch(shareBackup(backup))) {
      return true;
    }
    const shouldRetry = await confirm({
      title: t('backup.unsaved.title'),
      message: t('backup.unsaved.message'),
      confirmLabel: t('backup.unsaved.confirm'),
      cancelLabel: t('backup.unsaved.cancel'),
      isDestructive: false,
    });
    return shouldRetry && shareUntilDeclined(backup);
  }

  return async function runExportFlow() {
    const backup = await runTask('exporting', taskOptions =>
      dispatch(exportBackup(taskOptions)),
    );
    if (!backup) {
      return null;
    }
    let isShared = false;
    try {
      isShared = await shareUntilDeclined(backup);
      return isShared ? backup : null;
    } finally {
      // The receiving app may still be reading a shared file, so that one expires later.
      if (!isShared) {
        await removeTemporaryDirectory(fileSystem, backup.directory);
      }
    }
  };
}
