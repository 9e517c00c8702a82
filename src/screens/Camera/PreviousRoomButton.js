import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {getPhotoOwner} from '../../domain/photos';
import {getRoom} from '../../domain/rooms';
import {viewfinderPill} from './viewfinderPill';

const MAX_LABEL_FONT_SCALE = 1.2;

/** Adds a pair to the room of the last shot, where the cleaner may still stand after the camera has moved on. */
export function PreviousRoomButton({job, session}) {
  const {t} = useTranslation();
  const {currentTarget, lastTarget, isEnding} = session;
  if (!lastTarget || isEnding) {
    return null;
  }
  const {roomId} = getPhotoOwner(job, lastTarget);
  if (roomId === getPhotoOwner(job, currentTarget).roomId) {
    return null;
  }
  return (
    <Touchable
      onPress={() => session.addPair(lastTarget)}
      style={viewfinderPill}>
      <Icon icon={Plus} color="textStrong" size={18} />
      <AppText
        variant="label"
        color="textStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}>
        {t('camera.addPairToRoom', {name: getRoom(job, roomId).name})}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({label: {flexShrink: 1}});
