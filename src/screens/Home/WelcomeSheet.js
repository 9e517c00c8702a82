import Camera from 'lucide-react-native/icons/camera';
import FileCheck from 'lucide-react-native/icons/file-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {BottomSheet} from '../../components/sheets/BottomSheet';

const BENEFIT_ICONS = {photos: Camera, report: FileCheck, privacy: ShieldCheck};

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
      {Object.entries(BENEFIT_ICONS).map(([key, icon]) => (
        <ListRow
          key={key}
          icon={icon}
          tone="accent"
          title={t(`welcome.${key}.title`)}
          subtitle={t(`welcome.${key}.message`)}
        />
      ))}
    </BottomSheet>
  );
}
