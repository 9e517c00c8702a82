import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Photo} from '../../components/Photo';
import {Touchable} from '../../components/Touchable';
import {usePendingPress} from '../../components/usePendingPress';
import {colors, radius, sizes} from '../../theme';

const TILE_SIZE = 44;
const MAX_LABEL_FONT_SCALE = 1.15;

/** An icon above its label, drawn over a thumbnail when `photoUri` is given. */
export function CameraButton({icon, photoUri, label, isDisabled, onPress}) {
  const {handlePress} = usePendingPress(onPress);
  return (
    <Touchable
      isDisabled={isDisabled}
      onPress={handlePress}
      style={styles.button}>
      <View style={styles.tile}>
        {photoUri && <Photo uri={photoUri} style={styles.thumbnail} />}
        <View style={photoUri && styles.badge}>
          <Icon
            icon={icon}
            color="textStrong"
            size={photoUri ? 14 : sizes.largeIcon}
          />
        </View>
      </View>
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', gap: 2},
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbnail: {
    position: 'absolute',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.thumbnail,
  },
  badge: {
    padding: 5,
    borderRadius: radius.full,
    backgroundColor: colors.photoOverlay,
  },
});
