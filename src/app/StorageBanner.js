import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {Banner} from '../components/Banner';
import {showErrorToast} from '../components/toast';
import {useLibrary} from '../hooks/useLibrary';
import {selectStorageStatus} from '../store/selectors';
import {readableColumn, spacing} from '../theme';

/** Returns the props of the banner to show, or null. */
function useStorageNotice() {
  const {t} = useTranslation();
  const {flushState} = useLibrary();
  const {writeFailure, unreadableRecordCount} =
    useSelector(selectStorageStatus);
  const [isDismissed, setIsDismissed] = useState(false);

  if (writeFailure) {
    return {
      tone: 'danger',
      message: t(
        writeFailure === 'diskFull'
          ? 'storage.writeFailedDiskFull'
          : 'storage.writeFailed',
      ),
      action: {
        label: t('common.tryAgain'),
        onPress: () => flushState().catch(showErrorToast),
      },
    };
  }
  if (unreadableRecordCount > 0 && !isDismissed) {
    return {
      message: t('storage.unreadableRecords', {count: unreadableRecordCount}),
      onDismiss: () => setIsDismissed(true),
    };
  }
  return null;
}

/** Reports unsaved changes or unreadable records below `children`, and then takes over their bottom inset. */
export function StorageBanner({children}) {
  const notice = useStorageNotice();
  const insets = useSafeAreaInsets();
  const insetsAboveBanner = useMemo(() => ({...insets, bottom: 0}), [insets]);
  return (
    <>
      <SafeAreaInsetsContext value={notice ? insetsAboveBanner : insets}>
        {children}
      </SafeAreaInsetsContext>
      {notice && (
        <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.frame}>
          <Banner {...notice} />
        </SafeAreaView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
