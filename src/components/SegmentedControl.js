import {StyleSheet, View} from 'react-native';

import {colors, radius, spacing} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import {useLayout} from './useLayout';

/** @param {{value: string, label: string}[]} props.options */
export function SegmentedControl({label, options, value, onChange, style}) {
  const {hasLargeText} = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrappingTrack, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                color={isSelected ? 'textStrong' : 'textMuted'}
                align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  wrappingTrack: {flexWrap: 'wrap'},
  segment: {flexGrow: 1, flexShrink: 1, padding: spacing.xs},
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedThumb: {
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceRaised,
  },
});
