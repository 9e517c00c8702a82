import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {showErrorToast, showToast} from '../../components/toast';
import {useLibrary} from '../../hooks/useLibrary';
import {BackupFailure} from './BackupFailure';
import {BackupOverview} from './BackupOverview';
import {BackupProgress} from './BackupProgress';
import {describeOmissions} from './describeOmissions';
import {ExportResult} from './ExportResult';
import {useBackupOperation} from './useBackupOperation';
import {useBackupTask} from './useBackupTask';
import {useExportFlow} from './useExportFlow';
import {useImportFlow} from './useImportFlow';

/** The route parameter `operation`, `export` or `import`, starts that operation at once. */
export function BackupScreen({navigation, route}) {
  const {t} = useTranslation();
  const library = useLibrary();
  const {task, runTask, cancelTask} = useBackupTask();
  const runExportFlow = useExportFlow(runTask);
  const runImportFlow = useImportFlow({
    runTask,
    library,
    reloadLibrary: library.reloadLibrary,
    onExportFirst: () => runExportFlow().then(announceExport, showErrorToast),
  });
  const {outcome, startOperation, clearOutcome} = useBackupOperation({
    export: runExportFlow,
    import: runImportFlow,
  });

  function announceExport(backup) {
    if (!backup) {
      return;
    }
    const omissions = describeOmissions(backup);
    if (omissions) {
      showToast(omissions, {type: 'error'});
    } else {
      showToast(t('backup.exported.title'));
    }
  }

  const requestedOperation = route.params?.operation;
  const startRequestedOperation = useEffectEvent(startOperation);
  useEffect(() => {
    if (requestedOperation) {
      startRequestedOperation(requestedOperation);
    }
  }, [requestedOperation]);
  // A stray back gesture must not abandon minutes of work.
  usePreventRemove(task !== null, () => {});

  if (task) {
    return <BackupProgress task={task} onCancel={cancelTask} />;
  }
  const {operation, result, error} = outcome ?? {};
  return (
    <Screen>
      <Header title={t('backup.title')} />
      {error && (
        <BackupFailure
          operation={operation}
          error={error}
          onRetry={() => startOperation(operation)}
          onClose={clearOutcome}
        />
      )}
      {result && <ExportResult backup={result} onDone={navigation.goBack} />}
      {!error && !result && (
        <BackupOverview
          onExport={() => startOperation('export')}
          onImport={() => startOperation('import')}
        />
      )}
    </Screen>
  );
}
