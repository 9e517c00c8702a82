import X from 'lucide-react-native/icons/x';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, radius, readableColumn, sizes, spacing} from '../../theme';
import {AppText} from '../AppText';
import {FormScrollView} from '../FormScrollView';
import {IconButton} from '../IconButton';
import {useAndroidBack} from '../useAndroidBack';
import {useBottomInset} from '../useBottomInset';

/** Reanimated skips the animation when the system asks for reduced motion. */
const ENTRANCE = {duration: 180, easing: Easing.out(Easing.cubic)};
const ENTRANCE_DISTANCE = 80;

/**
 * The frame of every sheet. Close, the backdrop and Android's back gesture call `onDismiss`.
 * @param props.footer Buttons that stay visible while `children` scroll.
 */
export function BottomSheet({title, onDismiss, footer, children}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const titleRef = useRef(null);
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({opacity: progress.value}));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{translateY: (1 - progress.value) * ENTRANCE_DISTANCE}],
  }));
  const handleDismiss = () => onDismiss();

  useEffect(() => {
    progress.value = withTiming(1, ENTRANCE);
  }, [progress]);
  // A screen reader cannot focus the title while the panel is transparent.
  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus'),
      ENTRANCE.duration,
    );
    return () => clearTimeout(timer);
  }, []);
  useAndroidBack(handleDismiss);

  return (
    <View style={[styles.container, {paddingTop: insets.top + spacing.md}]}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={handleDismiss}
        style={[
          styles.panel,
          {paddingBottom: Math.max(bottomInset, spacing.lg)},
          panelStyle,
        ]}>
        <View style={styles.header}>
          <AppText
            ref={titleRef}
            role="heading"
            variant="title"
            color="textStrong"
            numberOfLines={3}
            maxFontSizeMultiplier={sizes.maxHeadingFontScale}
            style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon={X}
            label={t('common.close')}
            color="textMuted"
            onPress={handleDismiss}
          />
        </View>
        <FormScrollView
          style={styles.body}
          contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end'},
  backdrop: {backgroundColor: colors.scrim},
  panel: {
    ...readableColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: {flex: 1, minWidth: 0, marginVertical: spacing.sm},
  body: {flexGrow: 0},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
