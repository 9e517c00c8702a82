import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {deleteCommonNote} from '../../actions/templates';
import {ActionPanel} from '../../components/ActionPanel';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useSheets} from '../../components/sheets/useSheets';
import {useCommonNoteForm} from '../../hooks/useCommonNoteForm';
import {useRunAction} from '../../hooks/useRunAction';
import {selectCommonNoteGroups} from '../../store/templateSelectors';
import {ActionCard} from './ActionCard';

export function CommonNoteList() {
  const {t} = useTranslation();
  const runAction = useRunAction();
  const {confirm} = useSheets();
  const noteGroups = useSelector(selectCommonNoteGroups);
  const openNoteForm = useCommonNoteForm();

  async function deleteNote({id, text}) {
    const isConfirmed = await confirm({
      title: t('commonNotes.deleteTitle'),
      message: t('commonNotes.deleteMessage', {text}),
      confirmLabel: t('commonNotes.delete'),
    });
    if (isConfirmed) {
      runAction(deleteCommonNote(id));
    }
  }

  const renderNote = note => (
    <ActionCard
      onPress={() => openNoteForm(note)}
      action={{
        icon: Trash,
        label: t('commonNotes.deleteLabel', {text: note.text}),
        onPress: () => deleteNote(note),
      }}>
      <AppText numberOfLines={5}>{note.text}</AppText>
    </ActionCard>
  );

  return (
    <>
      {noteGroups.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={MessageSquareText}
            title={t('commonNotes.emptyTitle')}
            message={t('commonNotes.emptyMessage')}
          />
        </ScreenScrollView>
      ) : (
        <GroupedList
          groups={noteGroups.map(({category, notes}) => ({
            title: category ?? t('commonNotes.noCategory'),
            items: notes,
          }))}
          renderItem={renderNote}
        />
      )}
      <ActionPanel>
        <Button
          icon={Plus}
          label={t('commonNotes.create')}
          onPress={() => openNoteForm()}
        />
      </ActionPanel>
    </>
  );
}
