import Camera from 'lucide-react-native/icons/camera';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';

import {useSheets} from '../components/sheets/useSheets';
import {showErrorToast} from '../components/toast';
import {useServices} from './useServices';

/**
 * Returns `pickLibraryPhotos({limit, onUseCamera})`, which opens the system
 * picker and resolves to `[{path, size}]`. The list is empty after a cancel, a
 * failure (shown as a toast) or a denial (shown as a sheet that links to the
 * settings and, given `onUseCamera`, offers the camera). `limit: 0` is unlimited.
 */
export function usePickLibraryPhotos() {
  const {t} = useTranslation();
  const {photoPicker, permissions} = useServices();
  const {openMenu} = useSheets();

  function explainDenial(onUseCamera) {
    openMenu({
      title: t('photos.libraryDenied.title'),
      message: t('photos.libraryDenied.message'),
      items: [
        onUseCamera && {
          label: t('photos.libraryDenied.useCamera'),
          icon: Camera,
          onPress: onUseCamera,
        },
        {
          label: t('common.openSettings'),
          icon: Settings,
          onPress: () => permissions.openSettings().catch(showErrorToast),
        },
      ],
    });
  }

  return async function pickLibraryPhotos({limit = 1, onUseCamera} = {}) {
    try {
      const {status, photos} = await photoPicker.pickPhotos({limit});
      if (status === 'denied') {
        explainDenial(onUseCamera);
      }
      return photos;
    } catch (error) {
      showErrorToast(error);
      return [];
    }
  };
}
