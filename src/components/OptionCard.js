import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from '../theme';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

/** One choice among several. Takes the props of `ListRow`. */
export function OptionCard({isSelected, style, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accent' : 'controlBorder'}
          size={sizes.largeIcon}
        />
      }
      style={[isSelected && styles.selected, style]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.selectedSurface,
  },
});
