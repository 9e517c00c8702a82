import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useLayout} from '../../components/useLayout';
import {spacing} from '../../theme';

function Cell({variant = 'bodyStrong', color, children}) {
  return (
    <AppText variant={variant} color={color} align="right" style={styles.cell}>
      {children}
    </AppText>
  );
}

/** Compares two results of `countRecords`. Without `currentCounts` it has one column. */
export function CountsTable({currentCounts, incomingCounts}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const labelKey = currentCounts ? 'countsLabel' : 'incomingCountLabel';
  const rows = Object.entries(incomingCounts).map(([key, incoming]) => {
    const row = {
      name: t(`backup.counts.${key}`),
      current: currentCounts?.[key],
      incoming,
    };
    return {...row, label: t(`backup.replace.${labelKey}`, row)};
  });

  // Large text would break a five-digit count inside its column.
  if (hasLargeText) {
    return (
      <Card style={styles.table}>
        {rows.map(({name, label}) => (
          <AppText key={name} variant="detail">
            {label}
          </AppText>
        ))}
      </Card>
    );
  }
  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {currentCounts && (
          <Cell variant="captionStrong" color="textMuted">
            {t('backup.replace.onPhone')}
          </Cell>
        )}
        <Cell variant="captionStrong" color="accentText">
          {t('backup.replace.inBackup')}
        </Cell>
      </View>
      {rows.map(({name, current, incoming, label}) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={label}
          style={styles.row}>
          <AppText variant="detail" style={styles.name}>
            {name}
          </AppText>
          {currentCounts && <Cell color="textMuted">{current}</Cell>}
          <Cell color="textStrong">{incoming}</Cell>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: {gap: spacing.sm, paddingVertical: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 4},
  cell: {flex: 3},
});
