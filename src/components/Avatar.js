import UserRound from 'lucide-react-native/icons/user-round';
import {StyleSheet, View} from 'react-native';

import {colors, radius, sizes} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useLayout} from './useLayout';

function getInitials(name) {
  return name
    .split(/\s+/)
    .map(word => word.match(/[\p{L}\p{N}]/u)?.[0])
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** A decorative circle with the initials of `name`. Large text needs its space. */
export function Avatar({name}) {
  const {hasLargeText} = useLayout();
  if (hasLargeText) {
    return null;
  }
  const initials = getInitials(name);
  return (
    <View aria-hidden style={styles.circle}>
      {initials ? (
        <AppText
          variant="bodyStrong"
          color="accentText"
          maxFontSizeMultiplier={1}>
          {initials}
        </AppText>
      ) : (
        <Icon icon={UserRound} color="accentText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSurface,
  },
});
