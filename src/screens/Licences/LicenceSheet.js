import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/sheets/BottomSheet';

export function LicenceSheet({name, sourceUrl, text, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={name} onDismiss={onClose}>
      {sourceUrl && (
        <AppText variant="detail" selectable>
          {t('licences.source', {url: sourceUrl})}
        </AppText>
      )}
      {text.split('\n\n').map((paragraph, index) => (
        <AppText key={index} variant="detail" color="textMuted">
          {paragraph}
        </AppText>
      ))}
    </BottomSheet>
  );
}
