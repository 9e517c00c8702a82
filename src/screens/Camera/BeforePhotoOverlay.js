import Layers from 'lucide-react-native/icons/layers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {spacing} from '../../theme';
import {Slider} from './Slider';
import {viewfinderPill} from './viewfinderPill';

const INITIAL_OPACITY = 0.35;
const MAX_LABEL_FONT_SCALE = 1.2;

/** Returns the style of a box that covers a frame of `size` after it is rotated. */
function getRotatedBoxStyle({width, height}, rotation) {
  const isSideways = rotation % 180 !== 0;
  return {
    width: isSideways ? height : width,
    height: isSideways ? width : height,
    transform: [{rotate: `${rotation}deg`}],
  };
}

/**
 * Lays the Before photo over the viewfinder, so that the After is taken from the
 * same spot. It draws nothing while `uri` is null, but keeps the chosen opacity.
 * @param {number} props.rotation Degrees that keep the photo upright when the
 *   phone is turned while its screen rotation is locked.
 */
export function BeforePhotoOverlay({uri, size, rotation}) {
  const {t} = useTranslation();
  const [opacity, setOpacity] = useState(INITIAL_OPACITY);
  if (!uri) {
    return null;
  }
  return (
    <>
      <View
        aria-hidden
        testID="before-photo-overlay"
        style={[StyleSheet.absoluteFill, styles.photo, {opacity}]}>
        <Image
          source={{uri}}
          resizeMode="contain"
          resizeMethod="resize"
          style={getRotatedBoxStyle(size, rotation)}
        />
      </View>
      <View style={styles.pill}>
        <Icon icon={Layers} color="textStrong" size={18} />
        <AppText
          variant="label"
          color="textStrong"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {t('common.slot.before')}
        </AppText>
        <Slider
          label={t('camera.overlayOpacity')}
          value={opacity}
          onChange={setOpacity}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {...viewfinderPill, width: 280, paddingRight: spacing.md},
});
