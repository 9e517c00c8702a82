import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useTranslation} from 'react-i18next';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {getUserMessage, isDiskFullError} from '../../utils/UserError';

/** @param {'export' | 'import'} props.operation */
export function BackupFailure({operation, error, onRetry, onClose}) {
  const {t} = useTranslation();
  const lacksSpace =
    isDiskFullError(error) || error.reason === 'notEnoughSpace';
  const isFileRefused = operation === 'import' && error.reason && !lacksSpace;
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={lacksSpace ? HardDrive : FileX}
          tone="warning"
          title={t(`backup.${operation}Failed`)}
          message={getUserMessage(error)}
        />
      </ScreenScrollView>
      <ActionPanel>
        <Button
          label={t(
            isFileRefused ? 'backup.chooseAnotherFile' : 'common.tryAgain',
          )}
          onPress={onRetry}
        />
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={onClose}
        />
      </ActionPanel>
    </>
  );
}
