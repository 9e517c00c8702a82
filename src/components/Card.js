import {StyleSheet, View} from 'react-native';

import {colors, radius, spacing} from '../theme';
import {Touchable} from './Touchable';

/** With `onPress` the whole card is one control, so it must not contain another. */
export function Card({onPress, style, ...props}) {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
