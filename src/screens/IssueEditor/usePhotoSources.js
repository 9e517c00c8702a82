import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useSheets} from '../../components/sheets/useSheets';
import {countPairPhotos} from '../../domain/progress';
import {usePhotoActions} from '../../hooks/usePhotoActions';
import {JobPhotoSheet} from './JobPhotoSheet';

/**
 * Returns the ways to give the issue a photo, as menu items.
 * @param form The result of `useIssueForm`.
 */
export function usePhotoSources(job, form) {
  const {t} = useTranslation();
  const {openSheet} = useSheets();
  const {pickPhoto, takePhoto} = usePhotoActions(job.id);
  const {roomId} = form.draft;

  async function addOwnPhoto(choosePhoto) {
    Keyboard.dismiss();
    const target = await form.prepareOwnPhotoTarget();
    if (target) {
      await choosePhoto(target);
    }
  }

  async function linkJobPhoto() {
    const choice = await openSheet(JobPhotoSheet, {job, roomId});
    if (choice) {
      await form.clearPhoto();
      form.setFields({
        roomId: roomId ?? choice.room.id,
        photoPairId: choice.pair.id,
        photoSlot: choice.slot,
      });
    }
  }

  return [
    {
      label: t('photos.camera'),
      icon: Camera,
      onPress: () => addOwnPhoto(takePhoto),
    },
    {
      label: t('photos.library'),
      icon: Images,
      onPress: () => addOwnPhoto(pickPhoto),
    },
    countPairPhotos(job.photoPairs) > 0 && {
      label: t('issueEditor.photo.fromJob'),
      icon: Link,
      onPress: linkJobPhoto,
    },
  ].filter(Boolean);
}
