import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** A selectable value beside its icon, or `placeholder` when `value` is null. */
export function DetailLine({icon, value, placeholder}) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color={value ? 'accent' : 'textMuted'} />
      <AppText
        selectable={Boolean(value)}
        color={value ? 'text' : 'textMuted'}
        style={styles.text}>
        {value ?? placeholder}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, minWidth: 0},
});
