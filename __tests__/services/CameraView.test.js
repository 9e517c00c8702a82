import {
  expectCacheFile,
  PLATFORMS,
  setPlatform,
  writeTemporaryFile,
} from './support/phone';
import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {CameraView} from '../../src/services/CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const controller = {setTorchMode: jest.fn()};
const photoOutput = {capturePhotoToFile: jest.fn()};
const getCameraProps = () => Camera.mock.lastCall[0];
const emitEvent = (name, ...args) =>
  act(async () => getCameraProps()[name](...args));

async function renderCamera(props) {
  const handlers = {
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    ref: createRef(),
  };
  render(<CameraView isActive isTorchOn={false} {...handlers} {...props} />);
  await act(async () => {});
  return handlers;
}

beforeEach(() => {
  Camera.mockImplementation(({ref}) => {
    ref.current = {controller};
    return null;
  });
  controller.setTorchMode.mockResolvedValue();
  getDefaultCameraDevice.mockResolvedValue({hasTorch: true});
  photoOutput.currentResolution = undefined;
  usePhotoOutput.mockReturnValue(photoOutput);
});

test('shows the whole frame, with focus and zoom gestures', async () => {
  await renderCamera();
  expect(getCameraProps()).toMatchObject({
    isActive: true,
    outputs: [photoOutput],
    resizeMode: 'contain',
    enableNativeTapToFocusGesture: true,
    enableNativeZoomGesture: true,
  });
});

test('requests JPEG instead of the HEIC default of iOS', async () => {
  await renderCamera();
  expect(usePhotoOutput).toHaveBeenCalledWith({containerFormat: 'jpeg'});
});

test.each([
  [{width: 1920, height: 1080}, 16 / 9],
  [{width: 1080, height: 1920}, 16 / 9],
  [undefined, 4 / 3],
])(
  'reports the aspect ratio of resolution %j',
  async (resolution, frameAspectRatio) => {
    photoOutput.currentResolution = resolution;
    const {onReady} = await renderCamera();
    await emitEvent('onStarted');
    expect(onReady).toHaveBeenCalledWith({hasTorch: true, frameAspectRatio});
  },
);

test.each(PLATFORMS)('on %s captures to the cache', async platform => {
  setPlatform(platform);
  const filePath = writeTemporaryFile('id.jpg', 'photo');
  photoOutput.capturePhotoToFile.mockResolvedValue({filePath});
  const {ref} = await renderCamera();
  expectCacheFile(await ref.current.capturePhoto(), 'id.jpg', 'photo');
});

describe('onUnavailable', () => {
  test('is not called while the device lookup is pending', async () => {
    getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));
    expect((await renderCamera()).onUnavailable).not.toHaveBeenCalled();
  });

  test('is called without a back camera', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);
    expect((await renderCamera()).onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is called when the device lookup fails', async () => {
    getDefaultCameraDevice.mockRejectedValue(
      new Error('Initialization failed'),
    );
    expect((await renderCamera()).onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is called on a session error', async () => {
    const {onUnavailable} = await renderCamera();
    await emitEvent('onError', new Error('Camera disabled'));
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is not called for a superseded torch change', async () => {
    controller.setTorchMode.mockRejectedValue(
      new Error('Camera is not active.'),
    );
    const {onUnavailable} = await renderCamera({isTorchOn: true});
    await emitEvent('onStarted');
    expect(onUnavailable).not.toHaveBeenCalled();
  });
});

describe('the torch', () => {
  test('is set once after each session start', async () => {
    await renderCamera({isTorchOn: true});
    await emitEvent('onStarted');
    await emitEvent('onStopped');
    await emitEvent('onStarted');
    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  test('is never set on a device without one', async () => {
    getDefaultCameraDevice.mockResolvedValue({hasTorch: false});
    await renderCamera({isTorchOn: true});
    await emitEvent('onStarted');
    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });
});
