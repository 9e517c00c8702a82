import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {useSheets} from '../components/sheets/useSheets';
import {describeDeletion} from '../domain/deletions';
import {useRunAction} from './useRunAction';

/**
 * Returns a function that opens the Edit and Delete menu of a client's or
 * property's screen. A confirmed deletion leaves the screen.
 * @param {{properties?: object[], jobs: object[]}} options.dependents What `deleteAction` also deletes.
 */
export function useRecordMenu({
  name,
  editLabel,
  onEdit,
  deleteLabel,
  deleteAction,
  dependents,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const {confirm, openMenu} = useSheets();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('clients.deletion.title', {name}),
      message: describeDeletion(dependents),
      confirmLabel: deleteLabel,
    });
    if (isConfirmed) {
      navigation.goBack();
      runAction(deleteAction);
    }
  }

  return () =>
    openMenu({
      title: name,
      items: [
        {icon: Pencil, label: editLabel, onPress: onEdit},
        {
          icon: Trash,
          label: deleteLabel,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
}
