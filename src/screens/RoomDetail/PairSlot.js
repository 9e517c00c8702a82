import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PhotoSlot} from '../../components/PhotoSlot';
import {Touchable} from '../../components/Touchable';
import {getPhoto} from '../../domain/photos';
import {useDisplayUri} from '../../hooks/useLibrary';
import {usePhotoActions} from '../../hooks/usePhotoActions';
import {splitCaptureTime} from '../../utils/dates';

/** Opens the viewer, or the camera while `target` is empty. */
export function PairSlot({job, target}) {
  const {t} = useTranslation();
  const getDisplayUri = useDisplayUri();
  const {takePhoto, viewPhoto} = usePhotoActions(job.id);
  const photo = getPhoto(job, target);
  const slot = t(`common.slot.${target.slot}`);
  const metadata = photo?.metadata;
  // A library photo may be from another day, which a time alone would hide.
  const time =
    metadata?.captureSource === 'camera' &&
    metadata.capturedAt &&
    splitCaptureTime(metadata.capturedAt).time;
  const label = time ? t('roomDetail.slot.labelWithTime', {slot, time}) : slot;

  return (
    <Touchable
      aria-label={t(
        photo ? 'roomDetail.slot.viewLabel' : 'roomDetail.slot.missingLabel',
        {label},
      )}
      onPress={() => (photo ? viewPhoto(target) : takePhoto(target))}
      style={styles.fill}>
      <PhotoSlot
        uri={getDisplayUri(photo?.displayedUri)}
        label={label}
        style={styles.fill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
