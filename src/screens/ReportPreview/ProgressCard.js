import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {colors, spacing} from '../../theme';

/**
 * Covers its parent while the report is being made.
 * @param {{doneCount: number, totalCount: number}} [props.progress] Without it, a spinner is shown.
 */
export function ProgressCard({title, progress, onCancel}) {
  const {t} = useTranslation();
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.overlay]}
      contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          {!progress && (
            <ActivityIndicator aria-label={title} color={colors.accent} />
          )}
          <AppText aria-live="polite" variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
        </View>
        {progress && (
          <>
            <ProgressBar
              label={title}
              fraction={progress.doneCount / progress.totalCount}
            />
            <AppText variant="detail" color="textMuted" align="center">
              {t('reportPreview.photoProgress', progress)}
            </AppText>
          </>
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: {backgroundColor: colors.photoOverlay},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  card: {gap: spacing.md, width: '100%', maxWidth: 320},
  titleRow: {flexDirection: 'row', justifyContent: 'center', gap: spacing.md},
  title: {flexShrink: 1},
});
