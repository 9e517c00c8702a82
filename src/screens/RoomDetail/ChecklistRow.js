import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CheckboxRow} from '../../components/CheckboxRow';
import {IconButton} from '../../components/IconButton';
import {useSheets} from '../../components/sheets/useSheets';
import {
  deleteChecklistItem,
  setChecklistItemsDone,
  setChecklistItemText,
} from '../../domain/checklists';
import {checklistTextSchema} from '../../domain/fieldSchemas';
import {useEditJob} from '../../hooks/useEditJob';
import {spacing} from '../../theme';

/** Memoized, so that a tick renders only its own row. */
export const ChecklistRow = memo(function ChecklistRow({jobId, item}) {
  const {t} = useTranslation();
  const {openMenu, promptText} = useSheets();
  const {applyEdit, submitEdit} = useEditJob(jobId);
  const itemId = item.id;

  const promptItemText = () =>
    promptText({
      title: t('roomDetail.checklist.edit'),
      label: t('roomDetail.checklist.label'),
      schema: checklistTextSchema,
      initialText: item.text,
      onSubmit: text => submitEdit(setChecklistItemText, {itemId, text}),
    });

  const openItemMenu = () =>
    openMenu({
      title: item.text,
      items: [
        {
          label: t('roomDetail.checklist.edit'),
          icon: Pencil,
          onPress: promptItemText,
        },
        {
          label: t('roomDetail.checklist.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => applyEdit(deleteChecklistItem, {itemId}),
        },
      ],
    });

  return (
    <View style={styles.row}>
      <CheckboxRow
        label={item.text}
        isChecked={item.done}
        onChange={done =>
          applyEdit(setChecklistItemsDone, {itemIds: [itemId], done})
        }
        style={styles.checkbox}
      />
      <IconButton
        icon={EllipsisVertical}
        color="controlBorder"
        label={t('roomDetail.checklist.actions', {text: item.text})}
        onPress={openItemMenu}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md},
  checkbox: {flex: 1},
});
