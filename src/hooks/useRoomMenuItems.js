import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {useSheets} from '../components/sheets/useSheets';
import {roomNameSchema} from '../domain/fieldSchemas';
import {getRoomPairs} from '../domain/photoPairs';
import {countPairPhotos} from '../domain/progress';
import {deleteRoom, renameRoom} from '../domain/rooms';
import {useEditJob} from './useEditJob';

/**
 * Returns a function from a room of `job` to its Rename and Delete menu items.
 * @param {() => void} [onDelete] Called once the deletion is confirmed.
 */
export function useRoomMenuItems(job, onDelete) {
  const {t} = useTranslation();
  const {confirm, promptText} = useSheets();
  const {applyEdit, submitEdit} = useEditJob(job.id);

  function promptRoomName(room) {
    promptText({
      title: t('roomDetail.rename'),
      label: t('roomDetail.nameLabel'),
      schema: roomNameSchema,
      initialText: room.name,
      onSubmit: name => submitEdit(renameRoom, {roomId: room.id, name}),
    });
  }

  async function confirmRoomDeletion(room) {
    const isConfirmed = await confirm({
      title: t('roomDetail.deleteRoom.title', {name: room.name}),
      message: t('roomDetail.deleteRoom.message', {
        count: countPairPhotos(getRoomPairs(job, room.id)),
      }),
      confirmLabel: t('roomDetail.deleteRoom.action'),
    });
    if (isConfirmed) {
      onDelete?.();
      applyEdit(deleteRoom, {roomId: room.id});
    }
  }

  return room => [
    {
      label: t('roomDetail.rename'),
      icon: Pencil,
      onPress: () => promptRoomName(room),
    },
    {
      label: t('roomDetail.deleteRoom.action'),
      icon: Trash,
      isDestructive: true,
      onPress: () => confirmRoomDeletion(room),
    },
  ];
}
