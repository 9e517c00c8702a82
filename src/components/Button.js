import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors, radius, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {useLayout} from './useLayout';
import {usePendingPress} from './usePendingPress';

const VARIANTS = {
  primary: {color: 'onAccent', backgroundColor: colors.accent},
  secondary: {color: 'text', backgroundColor: colors.surfaceRaised},
  tonal: {color: 'accentText', backgroundColor: colors.accentSurface},
  danger: {color: 'textStrong', backgroundColor: colors.danger},
  text: {color: 'accentText'},
  dangerText: {color: 'dangerText'},
};

/**
 * While a promise returned by `onPress` is pending, further presses are ignored.
 * In large text a compact button omits `icon`, which leaves its label more width.
 * @param {keyof typeof VARIANTS} props.variant
 * @param {boolean} props.isCompact 48 high instead of 56.
 * @param {boolean} props.isLoading Shows a spinner and ignores presses.
 */
export function Button({
  label,
  onPress,
  icon,
  trailingIcon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const {color, backgroundColor} = VARIANTS[variant];
  const {handlePress, isPending} = usePendingPress(onPress);
  const {hasLargeText} = useLayout();
  return (
    <Touchable
      aria-busy={isLoading || isPending}
      onPress={isLoading ? undefined : handlePress}
      style={[
        styles.button,
        !isCompact && styles.large,
        {backgroundColor},
        style,
      ]}
      {...touchableProps}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon &&
        !(isCompact && hasLargeText) && (
          <Icon icon={icon} color={color} size={isCompact ? 18 : sizes.icon} />
        )
      )}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  large: {minHeight: sizes.mainButton},
  label: {flexShrink: 1},
});
