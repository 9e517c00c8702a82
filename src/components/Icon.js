import {StyleSheet} from 'react-native';

import {colors, sizes} from '../theme';

/** A decorative icon. `icon` is a lucide component and `color` a theme token. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  strokeWidth = 2,
}) {
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={styles.glyph}
    />
  );
}

const styles = StyleSheet.create({
  glyph: {flexShrink: 0},
});
