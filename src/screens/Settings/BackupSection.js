import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {BackupStatusCard} from '../Backup/BackupStatusCard';

export function BackupSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('backup.title')} />
      <BackupStatusCard />
      <ListRow
        icon={Upload}
        title={t('backup.export')}
        subtitle={t('backup.exportMessage')}
        onPress={() => navigation.navigate('Backup', {operation: 'export'})}
      />
      <ListRow
        icon={Download}
        title={t('backup.import')}
        subtitle={t('backup.importMessage')}
        onPress={() => navigation.navigate('Backup', {operation: 'import'})}
      />
    </>
  );
}
