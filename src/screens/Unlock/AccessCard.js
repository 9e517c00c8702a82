import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {StepBar} from '../../components/StepBar';
import {FREE_SEND_LIMIT} from '../../domain/entitlement';
import {useSendAccess} from '../../hooks/useSendAccess';
import {spacing} from '../../theme';

const UNLIMITED_ROWS = {
  unlocked: {icon: BadgeCheck, tone: 'accent', key: 'unlock.unlockedDetail'},
  trial: {icon: CalendarClock, tone: 'info', key: 'unlock.trialDetail'},
};

/** States what covers the next report: the purchase, the trial or the free reports. */
export function AccessCard() {
  const {t} = useTranslation();
  const {access, summary, freeSendsUsed} = useSendAccess();

  if (access in UNLIMITED_ROWS) {
    const {icon, tone, key} = UNLIMITED_ROWS[access];
    return (
      <Card style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{summary}</AppText>
          <AppText variant="detail" color="textMuted">
            {t(key)}
          </AppText>
        </View>
      </Card>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1},
  card: {gap: spacing.md},
});
