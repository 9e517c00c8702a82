import {StyleSheet, View} from 'react-native';

import {colors, radius} from '../theme';

/** `label` is read by screen readers; `fraction` is from 0 to 1. */
export function ProgressBar({label, fraction, style}) {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
  },
  fill: {
    height: '100%',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
