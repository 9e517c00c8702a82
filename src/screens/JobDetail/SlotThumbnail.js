import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {PhotoLabel} from '../../components/PhotoLabel';
import {PhotoSlot} from '../../components/PhotoSlot';
import {Touchable} from '../../components/Touchable';
import {getDisplayedSlotUri} from '../../domain/photos';
import {useDisplayUri} from '../../hooks/useLibrary';
import {usePhotoActions} from '../../hooks/usePhotoActions';
import {colors, radius, sizes, spacing} from '../../theme';

/**
 * Opens the camera when the slot of `pair` is empty, and the room otherwise.
 * @param {number} props.missingCount The room's empty slots of this kind.
 */
export function SlotThumbnail({
  room,
  pair,
  slot,
  missingCount,
  isLarge,
  onOpenRoom,
}) {
  const {t} = useTranslation();
  const getDisplayUri = useDisplayUri();
  const {takePhoto} = usePhotoActions(room.jobId);
  const uri = getDisplayedSlotUri(pair, slot);
  const slotName = t(`common.slot.${slot}`);
  const photo = t(uri ? 'jobDetail.viewPhoto' : 'jobDetail.takePhoto', {
    slot: slotName,
    name: room.name,
  });

  return (
    <View style={isLarge ? styles.large : styles.small}>
      <Touchable
        aria-label={
          missingCount > 0
            ? t('jobDetail.slotMissing', {photo, count: missingCount})
            : photo
        }
        onPress={uri ? onOpenRoom : () => takePhoto({pairId: pair.id, slot})}
        style={styles.slot}>
        <PhotoSlot uri={getDisplayUri(uri)} style={styles.slot} />
        {isLarge && <PhotoLabel text={slotName} />}
      </Touchable>
      {missingCount > 0 && (
        <View aria-hidden testID="missing-badge" style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="textStrong"
            maxFontSizeMultiplier={sizes.maxPhotoTextFontScale}>
            {missingCount > 1 ? missingCount : '!'}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  small: {width: 68, height: 60},
  large: {flex: 1, aspectRatio: 4 / 3},
  slot: {flex: 1},
  badge: {
    position: 'absolute',
    top: -6,
    right: -4,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
