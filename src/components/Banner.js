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

/**
 * An inline notice.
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
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon
        icon={icon ?? (isProblem ? TriangleAlert : Info)}
        color={color}
        size={18}
      />
      <AppText variant="detail" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={color} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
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
  message: {flex: 1, minWidth: 0, paddingVertical: spacing.md},
  action: {justifyContent: 'center', maxWidth: '40%'},
  dismiss: {marginHorizontal: -spacing.md},
});
