import {StyleSheet, View} from 'react-native';

import {colors, radius, sizes, tones} from '../theme';
import {Icon} from './Icon';

/** An icon on a rounded square that leads a row. */
export function IconTile({icon, tone = 'neutral'}) {
  const {color, background} = tones[tone];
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
