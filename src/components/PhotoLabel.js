import {StyleSheet, View} from 'react-native';

import {colors, radius, sizes, spacing} from '../theme';
import {AppText} from './AppText';

/** A translucent pill in the top left corner of a photo. */
export function PhotoLabel({text, isHighlighted = false}) {
  return (
    <View style={[styles.pill, isHighlighted && styles.highlighted]}>
      <AppText
        variant="captionStrong"
        color={isHighlighted ? 'onAccent' : 'textStrong'}
        numberOfLines={1}
        maxFontSizeMultiplier={sizes.maxPhotoTextFontScale}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: '90%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.photoBorder,
    backgroundColor: colors.photoOverlay,
    pointerEvents: 'none',
  },
  highlighted: {borderColor: colors.accent, backgroundColor: colors.accent},
  text: {textTransform: 'uppercase', letterSpacing: 0.4},
});
