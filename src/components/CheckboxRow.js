import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import {colors, radius, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function CheckboxRow({
  label,
  isChecked,
  onChange,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
      {...touchableProps}>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && (
          <Icon icon={Check} color="onAccent" size={18} strokeWidth={3} />
        )}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checkedBox: {borderColor: colors.accent, backgroundColor: colors.accent},
  label: {flex: 1, minWidth: 0},
});
