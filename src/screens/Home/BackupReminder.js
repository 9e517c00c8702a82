import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import {useTranslation} from 'react-i18next';

import {dismissBackupReminder} from '../../actions/exportBackup';
import {Banner} from '../../components/Banner';
import {getBackupReminderReason} from '../../domain/backupReminder';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {useRunAction} from '../../hooks/useRunAction';

function selectReminderReason({jobs, appSettings}) {
  return getBackupReminderReason(Object.values(jobs), appSettings, new Date());
}

export function BackupReminder() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const reason = useFocusedSelector(selectReminderReason);
  return (
    reason && (
      <Banner
        tone="info"
        icon={Archive}
        message={t(`backup.reminder.${reason}`)}
        action={{
          label: t('backup.reminder.action'),
          onPress: () => navigation.navigate('Backup'),
        }}
        onDismiss={() => runAction(dismissBackupReminder())}
      />
    )
  );
}
