import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radius, spacing} from '../theme';
import {Chip} from './Chip';
import {Icon} from './Icon';
import {Photo} from './Photo';
import {PhotoLabel} from './PhotoLabel';

/**
 * A Before or After photo, or a dashed outline when `uri` is null. `style` sets the size.
 * @param {string} [props.label] Makes it a large slot, which says "Missing" when empty.
 */
export function PhotoSlot({uri, label, style}) {
  const {t} = useTranslation();
  const shape = label ? styles.large : styles.thumbnail;
  const photoLabel = label && <PhotoLabel text={label} />;
  if (uri) {
    return (
      <Photo uri={uri} style={[shape, style]}>
        {photoLabel}
      </Photo>
    );
  }
  return (
    <View style={[styles.empty, shape, style]}>
      <Icon
        icon={label ? ImageOff : Camera}
        color="textMuted"
        size={label ? 28 : 20}
      />
      {label && <Chip tone="alert" label={t('common.missing')} />}
      {photoLabel}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {borderRadius: radius.thumbnail},
  large: {borderRadius: radius.card},
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
});
