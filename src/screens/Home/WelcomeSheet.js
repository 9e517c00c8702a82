import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {BottomSheet} from '../../components/sheets/BottomSheet';

/** Closes with true when the user chooses to fill in the business profile. */
export function WelcomeSheet({onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={t('welcome.title')}
      onDismiss={onClose}
      footer={
        <>
          <Button label={t('welcome.accept')} onPress={() => onClose(true)} />
          <Button
            variant="text"
            isCompact
            label={t('welcome.skip')}
            onPress={() => onClose(false)}
          />
        </>
      }>
      <AppText color="textMuted">{t('welcome.message')}</AppText>
    </BottomSheet>
  );
}
