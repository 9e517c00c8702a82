import {useContext} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from './ConfirmSheet';
import {SheetContext} from './SheetContext';

/** Returns a function that resolves to whether the user discards unsaved changes. */
export function useConfirmDiscard() {
  const {t} = useTranslation();
  const openSheet = useContext(SheetContext);
  return () =>
    openSheet(ConfirmSheet, {
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
}
