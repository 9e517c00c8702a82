import {StyleSheet, View} from 'react-native';

import {colors, radius, spacing, tones} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** @param {keyof typeof tones} props.tone */
export function Chip({label, icon, tone = 'neutral', style}) {
  const {color, background} = tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: {flexShrink: 1},
});
