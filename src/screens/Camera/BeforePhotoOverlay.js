import Layers from 'lucide-react-native/icons/layers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {colors, radius, spacing} from '../../theme';
import {Slider} from './Slider';

const INITIAL_OPACITY = 0.35;
const MAX_LABEL_FONT_SCALE = 1.2;

/**
 * Lays the Before photo over the viewfinder, so that the After is taken from the
 * same spot. It draws nothing while `uri` is null, but keeps the chosen opacity.
 */
export function BeforePhotoOverlay({uri}) {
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
          style={StyleSheet.absoluteFill}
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
  photo: {pointerEvents: 'none'},
  pill: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: 280,
    maxWidth: '92%',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.photoBorder,
    backgroundColor: colors.photoOverlay,
  },
});
