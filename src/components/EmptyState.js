import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {Illustration} from './Illustration';
import {useLayout} from './useLayout';

/** Below this window height, a full-size illustration pushes the message out of view. */
const MIN_REGULAR_HEIGHT = 640;

function getSizeClass({isWide, height}) {
  if (height < MIN_REGULAR_HEIGHT) {
    return {illustrationScale: 0.7, titleVariant: 'title', maxWidth: 360};
  }
  return isWide
    ? {illustrationScale: 1.5, titleVariant: 'display', maxWidth: 520}
    : {illustrationScale: 1, titleVariant: 'title', maxWidth: 360};
}

/**
 * Explains an empty or failed screen. Place it in a scrolling container.
 * @param props.children Actions, when the screen's `ActionPanel` has none.
 */
export function EmptyState({icon, tone, title, message, children}) {
  const layout = useLayout();
  const {illustrationScale, titleVariant, maxWidth} = getSizeClass(layout);
  return (
    <View style={[styles.container, {maxWidth}]}>
      {!layout.isShort && !layout.hasLargeText && (
        <Illustration icon={icon} tone={tone} scale={illustrationScale} />
      )}
      <AppText
        role="heading"
        variant={titleVariant}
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
    padding: spacing.lg,
  },
  title: {marginTop: spacing.md},
  actions: {gap: spacing.sm, marginTop: spacing.lg},
});
