import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useSheets} from '../../components/sheets/useSheets';
import {useLayout} from '../../components/useLayout';
import {PHOTO_SLOTS} from '../../domain/schemas';
import {usePhotoActions} from '../../hooks/usePhotoActions';
import {useRoomMenuItems} from '../../hooks/useRoomMenuItems';
import {spacing} from '../../theme';
import {ChecklistSection} from './ChecklistSection';
import {NoteSection} from './NoteSection';
import {PairSection} from './PairSection';
import {RoomIssues} from './RoomIssues';

/** From this width the photos stay large with the checklist beside them. */
const TWO_COLUMN_WIDTH = 1000;

export function RoomEditor({job, room}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, isLandscape} = useLayout();
  const {openMenu} = useSheets();
  const {pickPhotosForRoom} = usePhotoActions(job.id);
  const noteRef = useRef(null);
  const getRoomMenuItems = useRoomMenuItems(job, () => {
    noteRef.current.allowLeaving();
    navigation.goBack();
  });
  const hasTwoColumns = isLandscape && width >= TWO_COLUMN_WIDTH;
  const roomIndex = job.rooms.indexOf(room);
  const nextRoom = job.rooms[roomIndex + 1];

  function openRoomMenu() {
    const libraryItems = PHOTO_SLOTS.map(slot => ({
      label: t('roomDetail.pickPhotos', {slot: t(`common.slot.${slot}`)}),
      icon: Images,
      onPress: () => pickPhotosForRoom({roomId: room.id, slot}),
    }));
    openMenu({
      title: room.name,
      items: [...libraryItems, ...getRoomMenuItems(room)],
    });
  }

  async function showNextRoom() {
    if (await noteRef.current.confirmLeaving()) {
      navigation.setParams({roomId: nextRoom.id});
    }
  }

  return (
    <Screen>
      <Header
        title={room.name}
        subtitle={t('roomDetail.position', {
          position: roomIndex + 1,
          total: job.rooms.length,
        })}>
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={openRoomMenu}
        />
      </Header>
      <ScreenScrollView
        isFullWidth
        contentContainerStyle={hasTwoColumns ? styles.columns : styles.column}>
        <View style={hasTwoColumns && styles.photoColumn}>
          <PairSection
            jobId={job.id}
            roomId={room.id}
            photoPairs={job.photoPairs}
          />
        </View>
        <View style={hasTwoColumns && styles.textColumn}>
          <ChecklistSection job={job} room={room} />
          <NoteSection ref={noteRef} room={room} />
          <RoomIssues job={job} room={room} />
        </View>
      </ScreenScrollView>
      <ActionPanel>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Flag}
            label={t('issueEditor.add')}
            onPress={() =>
              navigation.navigate('IssueEditor', {
                jobId: job.id,
                roomId: room.id,
              })
            }
          />
          <Button
            variant="secondary"
            trailingIcon={nextRoom ? ChevronRight : Check}
            label={t(nextRoom ? 'roomDetail.nextRoom' : 'common.done')}
            onPress={nextRoom ? showNextRoom : navigation.goBack}
          />
        </ButtonRow>
      </ActionPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {gap: 0},
  columns: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl},
  photoColumn: {flex: 3, minWidth: 0},
  textColumn: {flex: 2, minWidth: 0},
});
