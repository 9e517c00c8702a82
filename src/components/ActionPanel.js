import {StyleSheet, View} from 'react-native';

import {colors, readableColumn, spacing} from '../theme';
import {useBottomInset} from './useBottomInset';

/** The panel at the bottom of a screen that holds its main action. Children are stacked. */
export function ActionPanel({children}) {
  const bottomInset = useBottomInset();
  return (
    <View
      style={[
        styles.panel,
        {paddingBottom: Math.max(bottomInset, spacing.md)},
      ]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {...readableColumn, gap: spacing.sm, paddingHorizontal: spacing.lg},
});
