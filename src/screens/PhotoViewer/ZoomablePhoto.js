import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {clampZoom, UNZOOMED, zoomAround} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
const ZOOM_ANIMATION = {duration: 200};

/** A photo of `size` in an area of `bounds`, with pinch, drag and double tap. */
export function ZoomablePhoto({uri, label, size, bounds}) {
  const {t} = useTranslation();
  const zoom = useSharedValue(UNZOOMED);
  const layout = {size, bounds};

  const pinch = usePinchGesture({
    onUpdate({scaleChange, focalX, focalY}) {
      'worklet';
      const scale = zoom.value.scale * scaleChange;
      const focus = {x: focalX, y: focalY};
      zoom.value = zoomAround(zoom.value, {scale, focus}, layout);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate({changeX, changeY}) {
      'worklet';
      const {scale, x, y} = zoom.value;
      zoom.value = clampZoom({scale, x: x + changeX, y: y + changeY}, layout);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate({x, y}) {
      'worklet';
      const scale = zoom.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const nextZoom = zoomAround(zoom.value, {scale, focus: {x, y}}, layout);
      zoom.value = withTiming(nextZoom, ZOOM_ANIMATION);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    // Clamped again because rotating the device changes the layout.
    const {scale, x, y} = clampZoom(zoom.value, layout);
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.area, bounds]}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          accessibilityHint={t('photoViewer.zoomHint')}
          style={zoomStyle}>
          <Image aria-hidden source={{uri}} resizeMethod="scale" style={size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {alignItems: 'center', justifyContent: 'center'},
});
