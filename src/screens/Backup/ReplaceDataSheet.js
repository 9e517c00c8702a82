import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {CountsTable} from './CountsTable';

/**
 * Closes with `replace`, `exportFirst`, or undefined when dismissed.
 * @param [props.currentCounts] Absent when the phone's library could not be opened.
 */
export function ReplaceDataSheet({backup, currentCounts, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={t('backup.replace.title')}
      onDismiss={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label={t('backup.replace.confirm')}
            onPress={() => onClose('replace')}
          />
          <ButtonRow>
            {currentCounts && (
              <Button
                variant="secondary"
                label={t('backup.replace.exportFirst')}
                onPress={() => onClose('exportFirst')}
              />
            )}
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={() => onClose()}
            />
          </ButtonRow>
        </>
      }>
      <AppText color="textMuted">
        {t(
          currentCounts
            ? 'backup.replace.message'
            : 'backup.replace.recoveryMessage',
        )}
      </AppText>
      {backup.missingFileCount > 0 && (
        <Banner
          message={t('backup.replace.missingFiles', {
            count: backup.missingFileCount,
          })}
        />
      )}
      {backup.uneditableAnnotationCount > 0 && (
        <Banner
          message={t('backup.replace.uneditableMarks', {
            count: backup.uneditableAnnotationCount,
          })}
        />
      )}
      <CountsTable
        currentCounts={currentCounts}
        incomingCounts={backup.counts}
      />
      <AppText variant="detail" color="textMuted">
        {t('backup.replace.purchaseNotice')}
      </AppText>
    </BottomSheet>
  );
}
