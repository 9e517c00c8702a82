import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {Banner} from '../components/Banner';
import {showErrorToast} from '../components/toast';
import {useLibrary} from '../hooks/useLibrary';
import {selectStorageStatus} from '../store/selectors';
import {readableColumn, spacing} from '../theme';

/** Reports unsaved changes or unreadable records below every screen. */
export function StorageBanner() {
  const {t} = useTranslation();
  const {flushState} = useLibrary();
  const {writeFailure, unreadableRecordCount} =
    useSelector(selectStorageStatus);
  const [isDismissed, setIsDismissed] = useState(false);

  if (!writeFailure && (unreadableRecordCount === 0 || isDismissed)) {
    return null;
  }
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.frame}>
      {writeFailure ? (
        <Banner
          tone="danger"
          message={t(
            writeFailure === 'diskFull'
              ? 'storage.writeFailedDiskFull'
              : 'storage.writeFailed',
          )}
          action={{
            label: t('common.tryAgain'),
            onPress: () => flushState().catch(showErrorToast),
          }}
        />
      ) : (
        <Banner
          message={t('storage.unreadableRecords', {
            count: unreadableRecordCount,
          })}
          onDismiss={() => setIsDismissed(true)}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: {...readableColumn, padding: spacing.sm},
});
