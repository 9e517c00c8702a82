import Download from 'lucide-react-native/icons/download';
import FileSearch from 'lucide-react-native/icons/file-search';
import Upload from 'lucide-react-native/icons/upload';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {ActionPanel} from '../../components/ActionPanel';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {colors, spacing} from '../../theme';

const STAGE_ICONS = {
  exporting: Upload,
  checking: FileSearch,
  restoring: Download,
};

/** The whole screen while a task of `useBackupTask` runs. Cancel is the only way out. */
export function BackupProgress({task, onCancel}) {
  const {t} = useTranslation();
  const {stage, percentage, isCancelling} = task;
  const title = t(`backup.progress.${stage}`);
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={STAGE_ICONS[stage]}
          title={title}
          message={t(`backup.progress.${stage}Message`)}>
          <ProgressBar
            label={title}
            fraction={percentage / 100}
            style={styles.bar}
          />
          <View aria-hidden style={styles.status}>
            <ActivityIndicator color={colors.accent} />
            <AppText variant="label">
              {t('backup.progress.percentage', {percentage})}
            </AppText>
          </View>
        </EmptyState>
      </ScreenScrollView>
      <ActionPanel>
        <Button
          variant="secondary"
          label={t(
            isCancelling ? 'backup.progress.cancelling' : 'common.cancel',
          )}
          isLoading={isCancelling}
          onPress={onCancel}
        />
      </ActionPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {height: spacing.sm},
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
