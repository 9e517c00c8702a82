import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {saveLibraryPhoto, saveRoomPhotos} from '../actions/libraryPhotos';
import {deletePhoto} from '../actions/photos';
import {PhotoImportSheet} from '../components/sheets/PhotoImportSheet';
import {useSheets} from '../components/sheets/useSheets';
import {showErrorToast, showToast} from '../components/toast';
import {getPhotoRoomName} from '../domain/photoDescriptions';
import {getPhoto} from '../domain/photos';
import {assertRoomCapacity, getEmptyPairs} from '../domain/roomCapacity';
import {selectJob} from '../store/selectors';
import {usePickLibraryPhotos} from './usePickLibraryPhotos';
import {useRunAction} from './useRunAction';

/**
 * Returns what a user can do with the photos of a job. Each function shows its
 * own confirmations and failures. `target` is a PhotoTarget.
 */
export function usePhotoActions(jobId) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const runAction = useRunAction();
  const pickLibraryPhotos = usePickLibraryPhotos();
  const {confirm, openMenu, openSheet} = useSheets();

  const getJob = () => selectJob(store.getState(), jobId);
  const isAnnotated = target =>
    Boolean(getPhoto(getJob(), target)?.annotatedUri);

  function openCamera(target) {
    navigation.navigate('Camera', {jobId, target});
  }

  async function chooseFromLibrary(target) {
    const [photo] = await pickLibraryPhotos({
      onUseCamera: () => openCamera(target),
    });
    if (photo) {
      await runAction(saveLibraryPhoto({jobId, target, path: photo.path}));
    }
  }

  function chooseSource(target) {
    openMenu({
      title: t('photos.replace.title'),
      items: [
        {
          label: t('photos.camera'),
          icon: Camera,
          onPress: () => openCamera(target),
        },
        {
          label: t('photos.library'),
          icon: Images,
          onPress: () => chooseFromLibrary(target),
        },
      ],
    });
  }

  /** Wraps `replace` so that it asks before an annotated photo is replaced. */
  const guardAnnotation = replace => async target => {
    const isAllowed =
      !isAnnotated(target) ||
      (await confirm({
        title: t('photos.replace.annotatedTitle'),
        message: t('photos.replace.annotatedMessage'),
        confirmLabel: t('photos.replace.confirm'),
      }));
    if (isAllowed) {
      await replace(target);
    }
  };

  /** Resolves to whether the photo was removed. */
  async function removePhoto(target) {
    const isConfirmed = await confirm({
      title: t(`photos.remove.title.${target.slot ?? 'issue'}`, {
        room: getPhotoRoomName(getJob(), target),
      }),
      message: t(
        `photos.remove.${isAnnotated(target) ? 'annotatedMessage' : 'message'}`,
      ),
      confirmLabel: t('photos.remove.confirm'),
    });
    if (isConfirmed) {
      await runAction(deletePhoto({jobId, target}));
    }
    return isConfirmed;
  }

  async function pickPhotosForRoom({roomId, slot}) {
    try {
      assertRoomCapacity(getJob(), {roomId, slot, photoCount: 1});
    } catch (error) {
      showErrorToast(error);
      return;
    }
    const [emptyPair] = getEmptyPairs(getJob(), {roomId, slot});
    const photos = await pickLibraryPhotos({
      limit: 0,
      onUseCamera:
        emptyPair && (() => openCamera({pairId: emptyPair.id, slot})),
    });
    if (photos.length === 0) {
      return;
    }
    const paths = photos.map(photo => photo.path);
    const result = await openSheet(PhotoImportSheet, {
      photoCount: paths.length,
      importPhotos: controls =>
        runAction(saveRoomPhotos({jobId, roomId, slot, paths, ...controls})),
    });
    if (result?.unreadableCount > 0) {
      const count = result.unreadableCount;
      showToast(t('photos.import.unreadable', {count}), {type: 'error'});
    }
  }

  return {
    takePhoto: guardAnnotation(openCamera),
    pickPhoto: guardAnnotation(chooseFromLibrary),
    replacePhoto: guardAnnotation(chooseSource),
    pickPhotosForRoom,
    removePhoto,
    viewPhoto: target => navigation.navigate('PhotoViewer', {jobId, target}),
    annotatePhoto: target => navigation.navigate('Annotate', {jobId, target}),
  };
}
