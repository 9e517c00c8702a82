import {StyleSheet} from 'react-native';

import {colors, radius, sizes} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {usePendingPress} from './usePendingPress';

/** `label` is read by screen readers. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled = false,
  style,
  ...touchableProps
}) {
  const {handlePress} = usePendingPress(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}>
      <Icon
        icon={icon}
        color={color}
        size={isFilled ? sizes.icon : sizes.largeIcon}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  filled: {borderRadius: radius.card, backgroundColor: colors.surfaceRaised},
});
