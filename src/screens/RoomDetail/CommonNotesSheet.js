import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {showToast} from '../../components/toast';
import {useCommonNoteForm} from '../../hooks/useCommonNoteForm';
import {selectCommonNoteGroups} from '../../store/templateSelectors';
import {spacing} from '../../theme';

function NoteGroup({category, notes, onSelect}) {
  const {t} = useTranslation();
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label" color="textMuted">
        {category ?? t('roomDetail.note.uncategorized')}
      </AppText>
      {notes.map(({id, text}) => (
        <Card key={id} onPress={() => onSelect(text)} style={styles.note}>
          <AppText numberOfLines={8} style={styles.noteText}>
            {text}
          </AppText>
          <Icon icon={Plus} color="accent" />
        </Card>
      ))}
    </View>
  );
}

/** Closes with the text of the chosen note. Offers to add `roomNote` unless it is one of them. */
export function CommonNotesSheet({roomNote, onClose}) {
  const {t} = useTranslation();
  const openNoteForm = useCommonNoteForm();
  const groups = useSelector(selectCommonNoteGroups);
  const canSaveRoomNote =
    roomNote !== '' &&
    !groups.some(({notes}) => notes.some(note => note.text === roomNote));

  async function saveRoomNote() {
    onClose();
    const noteId = await openNoteForm({text: roomNote});
    if (noteId) {
      showToast(t('roomDetail.note.savedAsCommon'));
    }
  }

  return (
    <BottomSheet
      title={t('roomDetail.note.commonNotes')}
      onDismiss={onClose}
      footer={
        canSaveRoomNote && (
          <Button
            variant="tonal"
            icon={BookmarkPlus}
            label={t('roomDetail.note.saveAsCommon')}
            onPress={saveRoomNote}
          />
        )
      }>
      {groups.length === 0 && (
        <AppText color="textMuted">
          {t('roomDetail.note.noCommonNotes')}
        </AppText>
      )}
      {groups.map(group => (
        <NoteGroup key={group.category ?? ''} {...group} onSelect={onClose} />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  noteText: {flex: 1, minWidth: 0},
});
