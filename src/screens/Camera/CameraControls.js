import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLayout} from '../../components/useLayout';
import {getPhoto} from '../../domain/photos';
import {useDisplayUri} from '../../hooks/useLibrary';
import {spacing} from '../../theme';
import {CameraButton} from './CameraButton';
import {Shutter} from './Shutter';

/** Choosing the camera only has to close the sheet, since the camera is already open. */
function stayOnCamera() {}

/** The shutter and its neighbours: below the viewfinder, or beside it in landscape. */
export function CameraControls({
  job,
  session,
  isContinuous,
  isCameraReady,
  onShutterPress,
}) {
  const {t} = useTranslation();
  const getDisplayUri = useDisplayUri();
  const insets = useSafeAreaInsets();
  const {isLandscape, isShort} = useLayout();
  const {currentTarget, lastTarget, isRetaking, isEnding} = session;

  const lastPhoto = lastTarget && getPhoto(job, lastTarget);
  const groupStyle = [styles.group, (!isLandscape || isShort) && styles.row];
  return (
    <View
      style={[
        styles.controls,
        isLandscape
          ? styles.sidePanel
          : [
              styles.row,
              styles.bottomPanel,
              {paddingBottom: Math.max(insets.bottom, spacing.md)},
            ],
      ]}>
      <View style={groupStyle}>
        {isContinuous && (
          <CameraButton
            icon={isRetaking ? Check : RotateCcw}
            photoUri={getDisplayUri(lastPhoto?.uri)}
            label={t(isRetaking ? 'camera.keepPhoto' : 'camera.retake')}
            isDisabled={!lastTarget || isEnding}
            onPress={session.toggleRetake}
          />
        )}
        <CameraButton
          icon={Images}
          label={t('photos.library')}
          isDisabled={isEnding}
          onPress={() => session.pickPhoto(stayOnCamera)}
        />
      </View>
      <Shutter
        isDisabled={!isCameraReady}
        isSaving={isEnding}
        onPress={onShutterPress}
      />
      <View style={groupStyle}>
        {isContinuous && (
          <>
            <CameraButton
              icon={Plus}
              label={t('camera.addPair')}
              isDisabled={isEnding}
              onPress={() => session.addPair(currentTarget)}
            />
            <CameraButton
              icon={SkipForward}
              label={t('camera.skip')}
              isDisabled={isEnding || isRetaking}
              onPress={session.skip}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {alignItems: 'center', alignSelf: 'center'},
  row: {flexDirection: 'row'},
  bottomPanel: {
    width: '100%',
    maxWidth: 520,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  sidePanel: {height: '100%', maxHeight: 520, width: 136},
  group: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
