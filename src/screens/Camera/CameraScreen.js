import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Screen} from '../../components/Screen';
import {useAndroidBack} from '../../components/useAndroidBack';
import {useLayout} from '../../components/useLayout';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useRetainedSelector} from '../../hooks/useRetainedSelector';
import {selectJob} from '../../store/selectors';
import {spacing} from '../../theme';
import {CameraControls} from './CameraControls';
import {CameraHeader} from './CameraHeader';
import {CameraRefusal} from './CameraRefusal';
import {leaveCamera} from './leaveCamera';
import {PreviousRoomButton} from './PreviousRoomButton';
import {useCameraAccess} from './useCameraAccess';
import {useCaptureSession} from './useCaptureSession';
import {Viewfinder} from './Viewfinder';

/**
 * With `{jobId, slot}` it takes every missing photo of that kind and ends on Job
 * detail, or on its caller given `returnsToCaller`. With `{jobId, target}` it
 * takes that photo and goes back.
 */
export function CameraScreen({navigation, route: {params}}) {
  const job = useRetainedSelector(state => selectJob(state, params.jobId));
  const session = useCaptureSession(job, params);
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const {isLandscape} = useLayout();
  const insets = useSafeAreaInsets();
  const viewfinderRef = useRef(null);
  const [cameraDetails, setCameraDetails] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const closeScreen = useEffectEvent(() => leaveCamera(navigation, params));
  useEffect(() => {
    if (session.isFinished) {
      closeScreen();
    }
  }, [session.isFinished]);
  useAndroidBack(session.close, isFocused);

  function handleUnavailable() {
    setCameraDetails(null);
    access.reportUnavailable();
  }

  // Stopping the camera would abort the shots that are still being captured.
  const isCameraActive = (isFocused && isAppActive) || session.hasPendingShots;
  const isContinuous = !params.target;
  const target = session.currentTarget ?? session.lastTarget;
  const header = (
    <CameraHeader
      job={job}
      target={target}
      session={session}
      isContinuous={isContinuous}
      hasTorch={!access.isRefused && Boolean(cameraDetails?.hasTorch)}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
    />
  );

  if (access.isRefused) {
    return (
      <Screen>
        {header}
        <CameraRefusal
          access={access}
          session={session}
          isContinuous={isContinuous}
        />
      </Screen>
    );
  }
  return (
    <Screen background="cameraBackground">
      <View
        style={[
          styles.fill,
          isLandscape && [
            styles.row,
            {paddingBottom: Math.max(insets.bottom, spacing.sm)},
          ],
        ]}>
        <View style={styles.fill}>
          {header}
          <Viewfinder
            ref={viewfinderRef}
            job={job}
            target={target}
            isRetaking={session.isRetaking}
            isPermitted={access.status === 'granted'}
            isActive={isCameraActive}
            isTorchOn={isTorchOn}
            frameAspectRatio={cameraDetails?.frameAspectRatio}
            onReady={setCameraDetails}
            onUnavailable={handleUnavailable}>
            {params.slot === 'before' && (
              <PreviousRoomButton job={job} session={session} />
            )}
          </Viewfinder>
        </View>
        <CameraControls
          job={job}
          session={session}
          isContinuous={isContinuous}
          isCameraReady={Boolean(cameraDetails)}
          onShutterPress={() => session.takePhoto(viewfinderRef.current)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row'},
});
