import '../support/phoneLayout';

import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image, StyleSheet, View} from 'react-native';

import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {AspectFitView} from '../../src/components/AspectFitView';
import {CameraScreen} from '../../src/screens/Camera/CameraScreen';
import {BlankScreen, press, renderScreens} from '../support/renderScreens';

const FRAME = {width: 300, height: 400};

const CameraView = props => <View testID="camera-view" {...props} />;

function layOutViewfinder() {
  fireEvent(screen.UNSAFE_getByType(AspectFitView).children[0], 'layout', {
    nativeEvent: {layout: FRAME},
  });
}

const emitCameraEvent = (name, value) =>
  act(async () => screen.getByTestId('camera-view').props[name](value));

async function renderAfterCamera() {
  const {jobs, navigate} = await renderScreens(
    {Home: BlankScreen, Camera: CameraScreen},
    {
      seed: services =>
        seedSampleLibrary(Object.assign(services, {CameraView})),
    },
  );
  await navigate('Camera', {jobId: jobs.draft.id, slot: 'after'});
  layOutViewfinder();
}

test('turns the Before photo with a phone whose rotation is locked', async () => {
  await renderAfterCamera();

  await emitCameraEvent('onRotationChange', -90);

  const image = screen
    .getByTestId('before-photo-overlay', {includeHiddenElements: true})
    .findByType(Image);
  expect(StyleSheet.flatten(image.props.style)).toEqual({
    width: FRAME.height,
    height: FRAME.width,
    transform: [{rotate: '-90deg'}],
  });
});

test('lets a screen reader adjust the opacity of the Before photo', async () => {
  await renderAfterCamera();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({now: 45});
});

test('disables the shutter until a failed camera has started again', async () => {
  await renderAfterCamera();
  await emitCameraEvent('onReady', {hasTorch: true, frameAspectRatio: 4 / 3});
  await emitCameraEvent('onUnavailable');

  await press('Try again');

  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
});
