import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTouchDrag} from '../../components/useTouchDrag';
import {colors, radius, sizes} from '../../theme';
import {clamp} from '../../utils/clamp';

const THUMB_SIZE = 22;
const ACTION_STEPS = {increment: 0.1, decrement: -0.1};
const ACTIONS = Object.keys(ACTION_STEPS).map(name => ({name}));

/** Sets a `value` from 0 to 1 by dragging, tapping or a screen reader's adjust gesture. */
export function Slider({label, value, onChange}) {
  const [width, setWidth] = useState(0);
  const changeValue = next => onChange(clamp(next, 0, 1));
  const changeValueAtTouch = ({x}) =>
    changeValue((x - THUMB_SIZE / 2) / (width - THUMB_SIZE));
  const dragProps = useTouchDrag({
    onStart: changeValueAtTouch,
    onMove: changeValueAtTouch,
  });
  const percentage = Math.round(value * 100);
  return (
    <View
      accessible
      // iOS makes only this role adjustable; `role="slider"` has no trait there.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        changeValue(value + ACTION_STEPS[nativeEvent.actionName])
      }
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={styles.slider}
      {...dragProps}>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percentage}%`}]} />
        <View style={styles.thumb} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {flex: 1, height: sizes.touchTarget, justifyContent: 'center'},
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 4,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radius.full,
    backgroundColor: colors.controlBorder,
    pointerEvents: 'none',
  },
  fill: {height: 4, borderRadius: radius.full, backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.full,
    backgroundColor: colors.textStrong,
  },
});
