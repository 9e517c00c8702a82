import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {readableColumn, spacing} from '../theme';
import {FormScrollView} from './FormScrollView';

/** The padded body of a screen. It keeps a readable width on a tablet unless `isFullWidth`. */
export function ScreenScrollView({
  isFullWidth = false,
  contentContainerStyle,
  ...scrollViewProps
}) {
  const insets = useSafeAreaInsets();
  return (
    <FormScrollView
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        !isFullWidth && readableColumn,
        {paddingBottom: insets.bottom + spacing.lg},
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
