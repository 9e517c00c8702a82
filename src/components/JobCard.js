import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {hasAnyPhoto} from '../domain/photoPairs';
import {getMissingPhotoCount} from '../domain/progress';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Chip} from './Chip';
import {JobCardAction} from './JobCardAction';
import {JobCardPhotos} from './JobCardPhotos';
import {StatusChip} from './StatusChip';
import {Touchable} from './Touchable';
import {useLayout} from './useLayout';

function useCardLayout(job) {
  const {isNarrow, isWide, hasLargeText} = useLayout();
  const hasPhotos = job.photoPairs.some(hasAnyPhoto);
  const isLarge = isWide || (job.status === 'draft' && hasPhotos);
  const hasSpareWidth = !isNarrow && !hasLargeText;
  return {
    isLarge,
    isActionInline: !isLarge && hasSpareWidth && job.status === 'sent',
  };
}

/**
 * A job in a list, with its next step or Repeat. `useJobCardProps` supplies
 * every prop but `job`, `title`, `subtitle` and the optional `caption`.
 */
export const JobCard = memo(function JobCardContent({
  job,
  title,
  subtitle,
  caption,
  getDisplayUri,
  onOpen,
  ...actionHandlers
}) {
  const {t} = useTranslation();
  const {isLarge, isActionInline} = useCardLayout(job);
  const missingCount = getMissingPhotoCount(job.photoPairs);

  return (
    <Card
      testID="job-card"
      style={[styles.card, isActionInline && styles.inlineCard]}>
      <Touchable
        onPress={() => onOpen(job.id)}
        style={[
          styles.summary,
          !isLarge && styles.compactSummary,
          isActionInline && styles.fill,
        ]}>
        <JobCardPhotos
          job={job}
          isLarge={isLarge}
          getDisplayUri={getDisplayUri}
        />
        <View style={isLarge ? styles.largeDetails : styles.compactDetails}>
          <View style={isLarge && styles.largeTitles}>
            {Boolean(caption) && (
              <AppText
                variant="captionStrong"
                color="accentText"
                numberOfLines={1}>
                {caption}
              </AppText>
            )}
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="detail" color="textMuted" numberOfLines={1}>
              {subtitle}
            </AppText>
          </View>
          <View style={styles.chips}>
            <StatusChip status={job.status} />
            {missingCount > 0 && (
              <Chip
                tone="alert"
                label={t('common.missingCount', {count: missingCount})}
              />
            )}
          </View>
        </View>
      </Touchable>
      <JobCardAction
        job={job}
        hint={`${title}, ${subtitle}`}
        onOpen={onOpen}
        {...actionHandlers}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: spacing.md, padding: spacing.md},
  inlineCard: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  summary: {flexGrow: 1, gap: spacing.md},
  compactSummary: {flexDirection: 'row', alignItems: 'center'},
  compactDetails: {flex: 1, minWidth: 0, gap: spacing.xs},
  largeDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  largeTitles: {flexGrow: 1, flexBasis: 140, minWidth: 0},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%'},
});
