import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import {colors} from '../../../theme';
import {CoverPage, RoomsPage} from './pages';
import {SPARKLE_PATH} from './PhotoPair';

/** Below this height the drawing is illegible and is left out. */
const MIN_HEIGHT = 56;

function Seal() {
  return (
    <G transform="translate(284 204)">
      <Circle r={30} fill={colors.background} />
      <Circle r={25} fill={colors.accent} />
      <Path
        d="m-10 1 7 7 14-15"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** Two report pages, scaled to the free height of the parent up to `maxHeight`. */
export function ReportPages({maxHeight, hasSeal}) {
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  return (
    <View
      aria-hidden
      onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}
      style={[styles.frame, {maxHeight}]}>
      {height >= MIN_HEIGHT && (
        <Svg
          width={width}
          height={height}
          viewBox="0 0 360 260"
          style={styles.drawing}>
          <Defs>
            <RadialGradient id="reportPagesGlow">
              <Stop offset={0.3} stopColor={colors.accent} stopOpacity={0.4} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse
            cx={180}
            cy={130}
            rx={180}
            ry={130}
            fill="url(#reportPagesGlow)"
          />
          <RoomsPage transform="translate(50 42) rotate(-9) scale(.94)" />
          <CoverPage transform="translate(156 16) rotate(5)" />
          <G fill={colors.accentText}>
            <Path d={SPARKLE_PATH} transform="translate(326 40) scale(2.4)" />
            <Path d={SPARKLE_PATH} transform="translate(338 70) scale(1.1)" />
            <Path d={SPARKLE_PATH} transform="translate(40 190) scale(1.5)" />
          </G>
          {hasSeal && <Seal />}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1},
  drawing: {position: 'absolute'},
});
