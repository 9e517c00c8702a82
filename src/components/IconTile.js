import {StyleSheet, View} from 'react-native';

import {colors, radius, sizes, tones} from '../theme';
import {Icon} from './Icon';
import {useLayout} from './useLayout';

/** An icon on a rounded square that leads a row. Large text needs its space. */
export function IconTile({icon, tone = 'neutral'}) {
  const {color, background} = tones[tone];
  const {hasLargeText} = useLayout();
  if (hasLargeText) {
    return null;
  }
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Icon
        icon={icon}
        color={tone === 'neutral' ? 'accent' : color}
        size={22}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
