import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radius, sizes, spacing, tones} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';
import {useLayout} from './useLayout';

/**
 * An inline notice. In large text its action is below the message.
 * @param {keyof typeof tones} props.tone
 * @param {{label: string, onPress: Function}} [props.action]
 */
export function Banner({
  message,
  tone = 'warning',
  icon,
  action,
  onDismiss,
  style,
}) {
  const {t} = useTranslation();
  const {color, background} = tones[tone];
  const isProblem = tone === 'warning' || tone === 'danger';
  const {hasLargeText} = useLayout();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      {!hasLargeText && (
        <Icon
          icon={icon ?? (isProblem ? TriangleAlert : Info)}
          color={color}
          size={18}
        />
      )}
      <View style={[styles.content, !hasLargeText && styles.inlineContent]}>
        <AppText
          variant="detail"
          color={color}
          style={[styles.message, !hasLargeText && styles.inlineMessage]}>
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[
              styles.action,
              hasLargeText ? styles.stackedAction : styles.inlineAction,
            ]}>
            <AppText
              variant="label"
              color={color}
              align={hasLargeText ? 'left' : 'right'}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.close')}
          color={color}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  content: {flex: 1, minWidth: 0},
  inlineContent: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  message: {paddingVertical: spacing.md},
  inlineMessage: {flex: 1, minWidth: 0},
  action: {justifyContent: 'center'},
  stackedAction: {marginTop: -spacing.sm, marginBottom: spacing.sm},
  inlineAction: {maxWidth: '45%'},
  dismiss: {marginHorizontal: -spacing.md},
});
