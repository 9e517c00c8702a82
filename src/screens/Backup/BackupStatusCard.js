import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useLibrary} from '../../hooks/useLibrary';
import {selectAppSettings} from '../../store/selectors';
import {spacing} from '../../theme';
import {sumBy} from '../../utils/collections';
import {formatDate} from '../../utils/dates';
import {formatByteCount} from '../../utils/formatByteCount';

/** Returns the size of the library's photos and reports, or null while it is unknown. */
function useStoredByteCount() {
  const {files} = useLibrary();
  const isFocused = useIsFocused();
  const [byteCount, setByteCount] = useState(null);
  useEffect(() => {
    if (isFocused) {
      files.listFiles().then(
        storedFiles => setByteCount(sumBy(storedFiles, file => file.size)),
        () => setByteCount(null),
      );
    }
  }, [files, isFocused]);
  return byteCount;
}

function Figure({label, value, color = 'textStrong'}) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={color}>
        {value}
      </AppText>
    </View>
  );
}

export function BackupStatusCard() {
  const {t} = useTranslation();
  const {lastBackupAt} = useSelector(selectAppSettings);
  const byteCount = useStoredByteCount();
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure
          label={t('backup.storageUsed')}
          value={
            byteCount === null
              ? t('backup.storageUnknown')
              : formatByteCount(byteCount)
          }
        />
        <Figure
          label={t('backup.lastBackup')}
          value={
            lastBackupAt ? formatDate(lastBackupAt, 'long') : t('backup.never')
          }
          color={lastBackupAt ? 'textStrong' : 'warning'}
        />
      </View>
      <AppText variant="detail" color="textMuted">
        {t('backup.newPhoneNotice')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  figure: {flexGrow: 1},
});
