import {StyleSheet, View} from 'react-native';

import {colors, radius, spacing} from '../theme';

const STEP_COLORS = {
  done: colors.accent,
  current: colors.textStrong,
  pending: colors.surfaceRaised,
};
const MAX_SEPARATED_STEPS = 24;

/**
 * A decorative row of segments; text nearby must state the same progress.
 * @param {('done' | 'current' | 'pending')[]} props.steps
 */
export function StepBar({steps, style}) {
  const isSeparated = steps.length <= MAX_SEPARATED_STEPS;
  return (
    <View
      aria-hidden
      style={[styles.bar, isSeparated && styles.separatedBar, style]}>
      {steps.map((step, index) => (
        <View
          key={index}
          style={[
            styles.step,
            isSeparated && styles.separatedStep,
            {backgroundColor: STEP_COLORS[step]},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderRadius: radius.full, overflow: 'hidden'},
  separatedBar: {gap: spacing.xs},
  step: {flex: 1, height: 4},
  separatedStep: {borderRadius: radius.full},
});
