import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {StepBar} from '../../components/StepBar';
import {FREE_SEND_LIMIT} from '../../domain/entitlement';
import {useSendAccess} from '../../hooks/useSendAccess';
import {spacing} from '../../theme';

/** States what covers the next report: the purchase, the trial or the free reports. */
export function AccessCard() {
  const {t} = useTranslation();
  const {access, summary, freeSendsUsed, freeSendsSummary} = useSendAccess();

  if (access === 'unlocked') {
    return (
      <ListRow
        icon={BadgeCheck}
        tone="accent"
        title={summary}
        subtitle={t('unlock.unlockedDetail')}
      />
    );
  }
  if (access === 'trial') {
    return (
      <ListRow
        icon={CalendarClock}
        tone="info"
        title={summary}
        subtitle={t('unlock.trialDetail')}>
        <AppText variant="detail" color="textMuted">
          {freeSendsSummary}
        </AppText>
      </ListRow>
    );
  }
  const steps = Array.from({length: FREE_SEND_LIMIT}, (_, index) =>
    index < freeSendsUsed ? 'done' : 'pending',
  );
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{summary}</AppText>
      <StepBar steps={steps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
