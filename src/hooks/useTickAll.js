import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {hideActionToast, showToast} from '../components/toast';
import {setChecklistItemsDone} from '../domain/checklists';
import {useEditJob} from './useEditJob';

/** Returns a function that ticks `checklistItems`. Its Undo unticks only those that it ticked. */
export function useTickAll(jobId, checklistItems) {
  const {t} = useTranslation();
  const {applyEdit} = useEditJob(jobId);
  // On another screen, Undo would cover its controls and change ticks that are out of sight.
  useFocusEffect(useCallback(() => hideActionToast, []));

  return function tickAll() {
    const itemIds = checklistItems
      .filter(item => !item.done)
      .map(item => item.id);
    const setDone = done => applyEdit(setChecklistItemsDone, {itemIds, done});
    setDone(true);
    showToast(t('roomDetail.checklist.ticked', {count: itemIds.length}), {
      action: {label: t('common.undo'), onPress: () => setDone(false)},
    });
  };
}
