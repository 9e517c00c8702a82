import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {PhotoSlot} from '../../components/PhotoSlot';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {Touchable} from '../../components/Touchable';
import {useLayout} from '../../components/useLayout';
import {getRoomPairs} from '../../domain/photoPairs';
import {getDisplayedSlotUri} from '../../domain/photos';
import {PHOTO_SLOTS} from '../../domain/schemas';
import {useDisplayUri} from '../../hooks/useLibrary';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

const WINDOW_HEIGHT_SHARE = 0.65;

function listPairPhotos(job, firstRoomId) {
  const rooms = [
    ...job.rooms.filter(room => room.id === firstRoomId),
    ...job.rooms.filter(room => room.id !== firstRoomId),
  ];
  return rooms.flatMap(room =>
    getRoomPairs(job, room.id).flatMap(pair =>
      PHOTO_SLOTS.filter(slot => pair[`${slot}Uri`]).map(slot => ({
        room,
        pair,
        slot,
      })),
    ),
  );
}

/** Lists the job's photos, those of `roomId` first. Closes with the chosen `{room, pair, slot}`. */
export function JobPhotoSheet({job, roomId, onClose}) {
  const {t} = useTranslation();
  const {height} = useLayout();
  const getDisplayUri = useDisplayUri();

  function renderPhoto({item}) {
    const {room, pair, slot} = item;
    const slotName = t(`common.slot.${slot}`);
    const name = joinDetails([room.name, pair.label]);
    return (
      <View style={styles.option}>
        <Touchable
          aria-label={t('issueEditor.photo.option', {slot: slotName, name})}
          onPress={() => onClose(item)}>
          <PhotoSlot
            uri={getDisplayUri(getDisplayedSlotUri(pair, slot))}
            label={slotName}
            style={styles.photo}
          />
        </Touchable>
        <AppText aria-hidden variant="detail" numberOfLines={1}>
          {name}
        </AppText>
      </View>
    );
  }

  return (
    <BottomSheet title={t('issueEditor.photo.chooseTitle')} onDismiss={onClose}>
      <View style={[styles.list, {height: height * WINDOW_HEIGHT_SHARE}]}>
        <FlashList
          nestedScrollEnabled
          numColumns={2}
          data={listPairPhotos(job, roomId)}
          keyExtractor={({pair, slot}) => `${slot}:${pair.id}`}
          renderItem={renderPhoto}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -spacing.xs},
  option: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
  photo: {aspectRatio: 4 / 3},
});
