import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useSheets} from '../../components/sheets/useSheets';
import {showErrorToast} from '../../components/toast';
import {useAndroidBack} from '../../components/useAndroidBack';
import {useServices} from '../../hooks/useServices';
import {createStarterDataset} from '../../store/datasets';
import {getUserMessage} from '../../utils/UserError';
import {BackupFailure} from '../Backup/BackupFailure';
import {BackupProgress} from '../Backup/BackupProgress';
import {useBackupOperation} from '../Backup/useBackupOperation';
import {useBackupTask} from '../Backup/useBackupTask';
import {useImportFlow} from '../Backup/useImportFlow';

/** Shown instead of the app when the library cannot be opened. There is no store here. */
export function RecoveryScreen({error, onRetry}) {
  const {t} = useTranslation();
  const services = useServices();
  const {confirm} = useSheets();
  const {task, runTask, cancelTask} = useBackupTask();
  const {outcome, startOperation, clearOutcome} = useBackupOperation({
    import: useImportFlow({runTask, reloadLibrary: onRetry}),
  });
  const startImport = () => startOperation('import');
  // There is no navigator, so going back would close the app, even during an import.
  useAndroidBack(clearOutcome, Boolean(task || outcome?.error));

  async function startEmpty() {
    const isConfirmed = await confirm({
      title: t('recovery.startEmptyTitle'),
      message: t('recovery.startEmptyMessage'),
      confirmLabel: t('recovery.startEmptyConfirm'),
    });
    if (isConfirmed) {
      await createStarterDataset(services).then(onRetry, showErrorToast);
    }
  }

  if (task) {
    return <BackupProgress task={task} onCancel={cancelTask} />;
  }
  if (outcome?.error) {
    return (
      <Screen>
        <BackupFailure
          {...outcome}
          onRetry={startImport}
          onClose={clearOutcome}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={DatabaseZap}
          tone="warning"
          title={t('recovery.title')}
          message={getUserMessage(error)}>
          {error.reason === 'recordsMissing' && (
            <Button
              variant="text"
              label={t('recovery.startEmpty')}
              onPress={startEmpty}
            />
          )}
        </EmptyState>
      </ScreenScrollView>
      <ActionPanel>
        <Button
          icon={RotateCw}
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
        <Button
          variant="secondary"
          icon={Download}
          label={t('backup.import')}
          onPress={startImport}
        />
      </ActionPanel>
    </Screen>
  );
}
