import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {StatusChip} from '../../components/StatusChip';
import {useLayout} from '../../components/useLayout';
import {
  countDoneItems,
  countFilledSlots,
  getMissingPhotoCount,
} from '../../domain/progress';
import {PHOTO_SLOTS} from '../../domain/schemas';
import {useTickAll} from '../../hooks/useTickAll';
import {sizes, spacing} from '../../theme';
import {joinNonBreakingDetails} from '../../utils/joinDetails';

function ProgressMeter({name, done, total}) {
  const {t} = useTranslation();
  if (total === 0) {
    return null;
  }
  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.meterText}>
        <AppText variant="detail" color="textMuted">
          {name}
        </AppText>
        <AppText variant="label" color="textStrong">
          {t('jobDetail.fraction', {done, total})}
        </AppText>
      </View>
      <ProgressBar
        label={t('jobDetail.progress', {name, done, total})}
        fraction={done / total}
      />
    </View>
  );
}

function TickAllControl({job}) {
  const {t} = useTranslation();
  const tickAll = useTickAll(job.id, job.checklistItems);
  if (job.checklistItems.every(item => item.done)) {
    return (
      <View style={[styles.row, styles.allTicked]}>
        <Icon icon={CheckCheck} color="accent" size={18} />
        <AppText variant="detail" color="textMuted">
          {t('jobDetail.allTicked')}
        </AppText>
      </View>
    );
  }
  return (
    <Button
      variant="tonal"
      isCompact
      icon={CheckCheck}
      label={t('roomDetail.checklist.tickAll')}
      onPress={tickAll}
    />
  );
}

export function JobSummary({job}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const {photoPairs, checklistItems, rooms, issues} = job;
  const missingCount = getMissingPhotoCount(photoPairs);
  const counts = [
    t('jobDetail.noteCount', {count: rooms.filter(room => room.note).length}),
    t('jobDetail.issueCount', {count: issues.length}),
  ];

  return (
    <Card testID="job-summary" style={styles.card}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.fill}>
          {job.title}
        </AppText>
        <StatusChip status={job.status} />
      </View>
      {photoPairs.length + checklistItems.length > 0 && (
        <View style={styles.meters}>
          {PHOTO_SLOTS.map(slot => (
            <ProgressMeter
              key={slot}
              name={t(`common.slot.${slot}`)}
              done={countFilledSlots(photoPairs, slot)}
              total={photoPairs.length}
            />
          ))}
          <ProgressMeter
            name={t('jobDetail.ticks')}
            done={countDoneItems(checklistItems)}
            total={checklistItems.length}
          />
        </View>
      )}
      <View style={hasLargeText ? styles.stack : styles.row}>
        <View style={[styles.counts, !hasLargeText && styles.fill]}>
          {missingCount > 0 && (
            <Chip
              tone="alert"
              label={t('common.missingCount', {count: missingCount})}
            />
          )}
          <AppText variant="detail" color="textMuted">
            {joinNonBreakingDetails(counts)}
          </AppText>
        </View>
        {checklistItems.length > 0 && <TickAllControl job={job} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  stack: {gap: spacing.sm},
  fill: {flex: 1, minWidth: 0},
  meters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.md,
  },
  meter: {flexGrow: 1, gap: 6},
  meterText: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  allTicked: {minHeight: sizes.touchTarget},
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
