import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ActionPanel} from '../../components/ActionPanel';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ReorderList} from '../../components/reorder/ReorderList';
import {ReorderScrollView} from '../../components/reorder/ReorderScrollView';
import {useSheets} from '../../components/sheets/useSheets';
import {useAndroidBack} from '../../components/useAndroidBack';
import {moveRoom} from '../../domain/rooms';
import {useEditJob} from '../../hooks/useEditJob';
import {useRoomMenuItems} from '../../hooks/useRoomMenuItems';
import {spacing} from '../../theme';

/** Replaces Job detail while rooms are moved, renamed or deleted. Each change is saved at once. */
export function RoomOrderEditor({job, onDone}) {
  const {t} = useTranslation();
  const {openMenu} = useSheets();
  const {applyEdit} = useEditJob(job.id);
  const getRoomMenuItems = useRoomMenuItems(job, () => {
    if (job.rooms.length === 1) {
      onDone();
    }
  });
  useAndroidBack(onDone);

  const renderRoom = (room, {handle}) => (
    <ListRow
      title={room.name}
      leading={handle}
      trailing={
        <IconButton
          icon={Ellipsis}
          color="textMuted"
          label={t('jobDetail.roomActions', {name: room.name})}
          onPress={() =>
            openMenu({title: room.name, items: getRoomMenuItems(room)})
          }
        />
      }
      style={styles.row}
    />
  );

  return (
    <Screen>
      <Header
        title={t('jobDetail.editRooms')}
        subtitle={t('common.roomCount', {count: job.rooms.length})}
        onBack={onDone}
      />
      <ReorderScrollView>
        <AppText variant="detail" color="textMuted">
          {t('jobDetail.reorderHint')}
        </AppText>
        <ReorderList
          items={job.rooms}
          getItemKey={room => room.id}
          getItemLabel={room => room.name}
          renderItem={renderRoom}
          onMove={(fromIndex, toIndex) =>
            applyEdit(moveRoom, {fromIndex, toIndex})
          }
        />
      </ReorderScrollView>
      <ActionPanel>
        <Button label={t('common.done')} onPress={onDone} />
      </ActionPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs},
});
