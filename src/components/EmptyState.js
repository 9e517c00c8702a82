import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {Illustration} from './Illustration';
import {useLayout} from './useLayout';

/**
 * Explains an empty or failed screen. Place it in a scrolling container.
 * @param props.children Actions, when the screen's `ActionPanel` has none.
 */
export function EmptyState({icon, tone, title, message, children}) {
  const {isShort, hasLargeText} = useLayout();
  return (
    <View style={styles.container}>
      {!isShort && !hasLargeText && <Illustration icon={icon} tone={tone} />}
      <AppText
        role="heading"
        variant="title"
        color="textStrong"
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 360,
    padding: spacing.lg,
  },
  title: {marginTop: spacing.md},
  actions: {gap: spacing.sm, marginTop: spacing.lg},
});
