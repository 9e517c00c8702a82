import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Eraser from 'lucide-react-native/icons/eraser';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/Banner';
import {useSheets} from '../../components/sheets/useSheets';
import {deletePhotoPairs, hasAnyPhoto} from '../../domain/photoPairs';
import {getMissingPhotoCount, getPairsMissingSlot} from '../../domain/progress';
import {PHOTO_SLOTS} from '../../domain/schemas';
import {useEditJob} from '../../hooks/useEditJob';

function getEmptyPairIds(job) {
  return job.photoPairs.filter(pair => !hasAnyPhoto(pair)).map(pair => pair.id);
}

export function MissingPhotosBanner({job}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {applyEdit} = useEditJob(job.id);
  const {openMenu} = useSheets();
  const count = getMissingPhotoCount(job.photoPairs);
  if (count === 0) {
    return null;
  }

  const message = t('reportPreview.missing.message', {count});
  const emptyPairCount = getEmptyPairIds(job).length;
  const missingSlots = PHOTO_SLOTS.map(slot => ({
    slot,
    pairs: getPairsMissingSlot(job, slot),
  })).filter(({pairs}) => pairs.length > 0);

  function openCamera({slot, pairs}) {
    const params =
      pairs.length === 1
        ? {target: {pairId: pairs[0].id, slot}}
        : {slot, returnsToCaller: true};
    navigation.navigate('Camera', {jobId: job.id, ...params});
  }

  const removeEmptyPairs = () =>
    applyEdit(current =>
      deletePhotoPairs(current, {pairIds: getEmptyPairIds(current)}),
    );

  const showChoices = () =>
    openMenu({
      title: message,
      message: t('reportPreview.missing.explanation'),
      items: [
        ...missingSlots.map(missingSlot => ({
          icon: Camera,
          label: t(`reportPreview.missing.${missingSlot.slot}`, {
            count: missingSlot.pairs.length,
          }),
          onPress: () => openCamera(missingSlot),
        })),
        emptyPairCount > 0 && {
          icon: Eraser,
          label: t('reportPreview.missing.removeEmpty', {
            count: emptyPairCount,
          }),
          onPress: removeEmptyPairs,
        },
      ],
    });

  const action =
    count === 1
      ? {
          label: t('reportPreview.missing.take'),
          onPress: () => openCamera(missingSlots[0]),
        }
      : {label: t('reportPreview.missing.fix'), onPress: showChoices};
  return <Banner message={message} action={action} />;
}
