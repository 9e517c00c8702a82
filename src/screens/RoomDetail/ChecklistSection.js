import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {SectionHeader} from '../../components/SectionHeader';
import {useSheets} from '../../components/sheets/useSheets';
import {addChecklistItem, getRoomChecklist} from '../../domain/checklists';
import {checklistTextSchema} from '../../domain/fieldSchemas';
import {useEditJob} from '../../hooks/useEditJob';
import {useTickAll} from '../../hooks/useTickAll';
import {spacing} from '../../theme';
import {ChecklistRow} from './ChecklistRow';

export function ChecklistSection({job, room}) {
  const {t} = useTranslation();
  const {promptText} = useSheets();
  const {submitEdit} = useEditJob(job.id);
  const items = getRoomChecklist(job, room.id);
  const tickAll = useTickAll(job.id, items);

  const promptNewItem = () =>
    promptText({
      title: t('roomDetail.checklist.add'),
      label: t('roomDetail.checklist.label'),
      submitLabel: t('common.add'),
      schema: checklistTextSchema,
      onSubmit: text => submitEdit(addChecklistItem, {roomId: room.id, text}),
    });

  return (
    <View>
      <SectionHeader
        title={t('roomDetail.checklist.title')}
        action={
          items.some(item => !item.done) && {
            label: t('roomDetail.checklist.tickAll'),
            onPress: tickAll,
          }
        }
        style={styles.header}
      />
      {items.map(item => (
        <ChecklistRow key={item.id} jobId={job.id} item={item} />
      ))}
      <Button
        variant="text"
        isCompact
        icon={Plus}
        label={t('roomDetail.checklist.add')}
        onPress={promptNewItem}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: spacing.xs},
  addButton: {
    alignSelf: 'flex-start',
    gap: spacing.lg,
    paddingLeft: spacing.xs,
  },
});
