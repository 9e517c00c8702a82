import {Pressable, StyleSheet} from 'react-native';

import {sizes} from '../theme';

/** The base of every control: a full-size touch target with pressed and disabled states. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
