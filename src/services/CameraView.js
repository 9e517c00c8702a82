import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {moveToCache} from './moveToCache';
import {runWrite} from './writeErrors';

/** The shape of the resolution that `usePhotoOutput` requests by default. */
const REQUESTED_FRAME = {width: 4, height: 3};

const getFrameAspectRatio = ({width, height} = REQUESTED_FRAME) =>
  Math.max(width, height) / Math.min(width, height);

/** Unlike `useCameraDevice`, distinguishes a pending lookup from no camera. */
function useBackCamera(onUnavailable) {
  const [device, setDevice] = useState();
  const handleResult = useEffectEvent(result =>
    result ? setDevice(result) : onUnavailable(),
  );

  useEffect(() => {
    let isMounted = true;
    getDefaultCameraDevice('back')
      .catch(() => undefined)
      .then(result => isMounted && handleResult(result));
    return () => {
      isMounted = false;
    };
  }, []);

  return device;
}

export function CameraView({
  isActive,
  isTorchOn,
  onReady,
  onRotationChange,
  onUnavailable,
  ref,
  style,
}) {
  const device = useBackCamera(onUnavailable);
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({
    capturePhoto: () =>
      runWrite(async () => {
        const {filePath} = await photoOutput.capturePhotoToFile({}, {});
        return moveToCache(filePath);
      }),
  }));

  // The `torchMode` prop would pass each rejection to `onError`, and Android
  // rejects a torch change that a newer one or a session stop supersedes.
  useEffect(() => {
    if (isRunning && device.hasTorch) {
      cameraRef.current.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [device, isRunning, isTorchOn]);

  function handleStarted() {
    setIsRunning(true);
    onReady({
      hasTorch: device.hasTorch,
      frameAspectRatio: getFrameAspectRatio(photoOutput.currentResolution),
    });
  }

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="contain"
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onUIRotationChanged={onRotationChange}
      onError={() => onUnavailable()}
      style={style}
    />
  );
}
