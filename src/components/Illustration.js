import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {colors, tones} from '../theme';
import {Icon} from './Icon';

const WIDTH = 208;
const HEIGHT = 160;
const ICON = {left: 107, top: 50, size: 40};
const SPARKLE_PATH =
  'M0-10C1.2-3.6 3.6-1.2 10 0 3.6 1.2 1.2 3.6 0 10-1.2 3.6-3.6 1.2-10 0-3.6-1.2-1.2-3.6 0-10Z';

/** Two photo prints with `icon` on the front one. */
export function Illustration({icon, tone = 'accent', scale = 1}) {
  const {color, background} = tones[tone];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle
          cx={104}
          cy={80}
          r={78}
          fill={colors[background]}
          opacity={0.4}
        />
        <G transform="rotate(-11 72 84)">
          <Rect
            x={30}
            y={34}
            width={80}
            height={100}
            rx={12}
            fill={colors.surfaceRaised}
          />
          <Rect
            x={37}
            y={41}
            width={66}
            height={66}
            rx={7}
            fill={colors.surface}
          />
          <Path
            d="M37 98 55 76 70 92 80 83 103 104V107H37Z"
            fill={colors.controlBorder}
            opacity={0.45}
          />
          <Rect
            x={37}
            y={116}
            width={34}
            height={6}
            rx={3}
            fill={colors.controlBorder}
            opacity={0.6}
          />
        </G>
        <G transform="rotate(6 126 80)">
          <Rect
            x={80}
            y={24}
            width={92}
            height={114}
            rx={13}
            fill={colors.text}
          />
          <Rect
            x={87}
            y={31}
            width={78}
            height={78}
            rx={8}
            fill={colors[background]}
          />
          <Rect
            x={87}
            y={119}
            width={42}
            height={7}
            rx={3.5}
            fill={colors[background]}
          />
        </G>
        <Path
          d={SPARKLE_PATH}
          transform="translate(184 24) scale(1.4)"
          fill={colors[color]}
        />
        <Path
          d={SPARKLE_PATH}
          transform="translate(196 52) scale(0.6)"
          fill={colors[color]}
        />
        <Path
          d={SPARKLE_PATH}
          transform="translate(18 124) scale(0.7)"
          fill={colors.controlBorder}
        />
      </Svg>
      <View
        style={[styles.icon, {left: ICON.left * scale, top: ICON.top * scale}]}>
        <Icon
          icon={icon}
          color={color}
          size={ICON.size * scale}
          strokeWidth={1.75}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center'},
  icon: {position: 'absolute', transform: [{rotate: '6deg'}]},
});
