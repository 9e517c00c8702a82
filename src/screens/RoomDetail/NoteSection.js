import {useImperativeHandle} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SectionHeader} from '../../components/SectionHeader';
import {useConfirmDiscard} from '../../components/sheets/useConfirmDiscard';
import {useSheets} from '../../components/sheets/useSheets';
import {TextField} from '../../components/TextField';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {spacing} from '../../theme';
import {CommonNotesSheet} from './CommonNotesSheet';
import {useNoteDraft} from './useNoteDraft';

/**
 * Owns the draft, so that a keystroke renders nothing else.
 * @param props.ref Receives `allowLeaving()` (see `useDiscardGuard`) and
 *   `confirmLeaving()`, which resolves to false when the user keeps an unsaved draft.
 */
export function NoteSection({ref, room}) {
  const {t} = useTranslation();
  const {openSheet} = useSheets();
  const confirmDiscard = useConfirmDiscard();
  const {text, errorMessage, changeText} = useNoteDraft(room);
  const allowLeaving = useDiscardGuard(Boolean(errorMessage));

  useImperativeHandle(ref, () => ({
    allowLeaving,
    confirmLeaving: async () => !errorMessage || confirmDiscard(),
  }));

  async function appendCommonNote() {
    const commonText = await openSheet(CommonNotesSheet, {
      roomNote: text.trim(),
    });
    if (commonText) {
      changeText([text.trimEnd(), commonText].filter(Boolean).join('\n'));
    }
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('roomDetail.note.title')}
        action={{
          label: t('roomDetail.note.commonNotes'),
          onPress: appendCommonNote,
        }}
      />
      <TextField
        label={t('roomDetail.note.title')}
        isLabelHidden
        multiline
        placeholder={t('roomDetail.note.placeholder')}
        value={text}
        onChangeText={changeText}
        errorMessage={errorMessage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
});
