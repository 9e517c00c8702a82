import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {Chip} from './Chip';
import {Touchable} from './Touchable';

/** Offers values for a text field. Pressing the selected one clears the field. */
export function SuggestionChips({suggestions, value, onChange}) {
  return (
    <View style={styles.chips}>
      {suggestions.map(suggestion => {
        const isSelected = suggestion === value;
        return (
          <Touchable
            key={suggestion}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? '' : suggestion)}
            style={styles.target}>
            <Chip
              label={suggestion}
              icon={isSelected && Check}
              tone={isSelected ? 'accent' : 'neutral'}
              style={styles.chip}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  target: {justifyContent: 'center', maxWidth: '100%'},
  chip: {minHeight: 38, paddingHorizontal: 14},
});
