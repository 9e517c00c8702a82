import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {PhotoSlot} from '../../components/PhotoSlot';
import {Touchable} from '../../components/Touchable';
import {getDisplayedSlotUri, getPhoto} from '../../domain/photos';
import {useDisplayUri} from '../../hooks/useLibrary';
import {usePhotoActions} from '../../hooks/usePhotoActions';
import {selectJob} from '../../store/selectors';
import {splitCaptureTime} from '../../utils/dates';

/** Returns the time of a camera photo. A library photo may be from another day, which a time alone would hide. */
function selectCameraTime(state, {jobId, target}) {
  const job = selectJob(state, jobId);
  const metadata = job && getPhoto(job, target)?.metadata;
  return metadata?.captureSource === 'camera' && metadata.capturedAt
    ? splitCaptureTime(metadata.capturedAt).time
    : null;
}

/** Opens the viewer, or the camera while the slot is empty. */
export function PairSlot({jobId, pair, slot}) {
  const {t} = useTranslation();
  const getDisplayUri = useDisplayUri();
  const {takePhoto, viewPhoto} = usePhotoActions(jobId);
  const target = {pairId: pair.id, slot};
  const time = useSelector(state => selectCameraTime(state, {jobId, target}));
  const uri = getDisplayedSlotUri(pair, slot);
  const slotName = t(`common.slot.${slot}`);
  const label = time
    ? t('roomDetail.slot.labelWithTime', {slot: slotName, time})
    : slotName;

  return (
    <Touchable
      aria-label={t(
        uri ? 'roomDetail.slot.viewLabel' : 'roomDetail.slot.missingLabel',
        {label},
      )}
      onPress={() => (uri ? viewPhoto(target) : takePhoto(target))}
      style={styles.fill}>
      <PhotoSlot uri={getDisplayUri(uri)} label={label} style={styles.fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
