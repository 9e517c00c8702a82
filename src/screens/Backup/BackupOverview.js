import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import {useTranslation} from 'react-i18next';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {BackupStatusCard} from './BackupStatusCard';

export function BackupOverview({onExport, onImport}) {
  const {t} = useTranslation();
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={Archive}
          title={t('backup.introTitle')}
          message={t('backup.introMessage')}
        />
        <BackupStatusCard />
      </ScreenScrollView>
      <ActionPanel>
        <Button icon={Upload} label={t('backup.export')} onPress={onExport} />
        <Button
          variant="secondary"
          icon={Download}
          label={t('backup.import')}
          onPress={onImport}
        />
      </ActionPanel>
    </>
  );
}
