import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {BottomSheet} from './BottomSheet';

/**
 * Closes, then calls the chosen item's `onPress`. Falsy items are omitted.
 * @param {{label, icon, onPress, isDestructive?}[]} props.items
 */
export function MenuSheet({title, message, items, onClose}) {
  return (
    <BottomSheet title={title} onDismiss={onClose}>
      {message && <AppText color="textMuted">{message}</AppText>}
      <View>
        {items
          .filter(Boolean)
          .map(({label, icon, isDestructive, onPress}, index) => (
            <Touchable
              key={index}
              onPress={() => {
                onClose();
                onPress();
              }}
              style={styles.item}>
              <Icon
                icon={icon}
                color={isDestructive ? 'dangerText' : 'accent'}
                size={22}
              />
              <AppText
                color={isDestructive ? 'dangerText' : 'text'}
                style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.mainButton,
    paddingVertical: spacing.sm,
  },
  label: {flex: 1, minWidth: 0},
});
