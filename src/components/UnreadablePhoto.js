import ImageOff from 'lucide-react-native/icons/image-off';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';
import {ScreenScrollView} from './ScreenScrollView';

/** Replaces a full-screen photo whose file is missing or damaged. */
export function UnreadablePhoto() {
  const {t} = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={ImageOff}
        tone="warning"
        title={t('photos.damaged.title')}
        message={t('photos.damaged.message')}
      />
    </ScreenScrollView>
  );
}
