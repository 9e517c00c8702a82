import DoorOpen from 'lucide-react-native/icons/door-open';
import {useTranslation} from 'react-i18next';
import {ListEditor} from './ListEditor';

/** A `ListEditor` with the texts for rooms. */
export function RoomListEditor(listProps) {
  const {t} = useTranslation();
  return (
    <ListEditor
      title={t('listEditor.rooms')}
      addLabel={t('listEditor.addRoom')}
      getRemovedMessage={count => t('listEditor.roomsRemoved', {count})}
      emptyState={{
        icon: DoorOpen,
        title: t('templates.noRooms'),
        message: t('listEditor.noRoomsMessage'),
      }}
      {...listProps}
    />
  );
}
