import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {remoteServices} from '../remote';
import {getSamplePhotoUrl} from '../sampleUrls';

const FRAME_ASPECT_RATIO = 4 / 3;

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  style,
  onReady,
  onUnavailable,
}) {
  const {width, height} = useWindowDimensions();
  const orientation = width > height ? 'landscape' : 'portrait';
  const [{scene, isAvailable, hasTorch}, setCameraState] = useState({});

  useEffect(() => remoteServices.camera.subscribe(setCameraState), []);

  const reportReady = useEffectEvent(details => onReady?.(details));
  const reportUnavailable = useEffectEvent(() => onUnavailable?.());
  useEffect(() => {
    if (isAvailable === false) {
      reportUnavailable();
    } else if (isAvailable && isActive) {
      reportReady({hasTorch, frameAspectRatio: FRAME_ASPECT_RATIO});
    }
  }, [isAvailable, isActive, hasTorch]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!(isAvailable && isActive)) {
        throw new Error('capturePhoto needs a ready camera with isActive set');
      }
      return remoteServices.camera.capturePhoto({orientation});
    },
  }));

  return (
    <View style={style} testID="camera-view">
      {isAvailable && isActive && (
        <img
          className="camera-frame"
          data-torch={isTorchOn ? 'on' : 'off'}
          src={getSamplePhotoUrl({...scene, orientation})}
          alt=""
        />
      )}
    </View>
  );
}
