import {useImperativeHandle, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {AspectFitView} from '../../components/AspectFitView';
import {PhotoLabel} from '../../components/PhotoLabel';
import {useLayout} from '../../components/useLayout';
import {getRoomPairs} from '../../domain/photoPairs';
import {getPhoto, getPhotoOwner} from '../../domain/photos';
import {useDisplayUri} from '../../hooks/useLibrary';
import {useServices} from '../../hooks/useServices';
import {colors, radius} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {BeforePhotoOverlay} from './BeforePhotoOverlay';

const DEFAULT_FRAME_ASPECT_RATIO = 4 / 3;
const BLINK_OPACITY = 0.8;
const BLINK_ANIMATION = {duration: 260};

/** Returns text such as "After · Oven", or "Before · 2 of 3" in a room with several pairs. */
function getLabelText(t, {job, target, isRetaking}) {
  const pair = getPhotoOwner(job, target);
  const roomPairs = getRoomPairs(job, pair.roomId);
  const position =
    roomPairs.length > 1 &&
    t('camera.pairPosition', {
      number: roomPairs.indexOf(pair) + 1,
      total: roomPairs.length,
    });
  return joinDetails([
    isRetaking && t('camera.retake'),
    t(`common.slot.${target.slot}`),
    pair.label || position,
  ]);
}

/** The whole frame that is saved. `ref` has `capturePhoto()`, which also blinks the frame. */
export function Viewfinder({
  ref,
  job,
  target,
  isRetaking,
  isPermitted,
  frameAspectRatio = DEFAULT_FRAME_ASPECT_RATIO,
  children,
  ...cameraProps
}) {
  const {t} = useTranslation();
  const {CameraView} = useServices();
  const getDisplayUri = useDisplayUri();
  const {isLandscape} = useLayout();
  const cameraRef = useRef(null);
  const [rotation, setRotation] = useState(0);
  const blinkOpacity = useSharedValue(0);
  const blinkStyle = useAnimatedStyle(() => ({opacity: blinkOpacity.value}));

  useImperativeHandle(ref, () => ({
    capturePhoto() {
      blinkOpacity.value = BLINK_OPACITY;
      blinkOpacity.value = withTiming(0, BLINK_ANIMATION);
      return cameraRef.current.capturePhoto();
    },
  }));

  const isAfter = target?.slot === 'after';
  const beforePhoto = isAfter
    ? getPhoto(job, {...target, slot: 'before'})
    : null;
  return (
    <AspectFitView
      aspectRatio={isLandscape ? frameAspectRatio : 1 / frameAspectRatio}>
      {size => (
        <View style={[styles.frame, size]}>
          {isPermitted && (
            <CameraView
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              onRotationChange={setRotation}
              {...cameraProps}
            />
          )}
          <BeforePhotoOverlay
            uri={getDisplayUri(beforePhoto?.uri)}
            size={size}
            rotation={rotation}
          />
          {target?.slot && (
            <PhotoLabel
              text={getLabelText(t, {job, target, isRetaking})}
              isHighlighted={isAfter}
            />
          )}
          {children}
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.blink, blinkStyle]}
          />
        </View>
      )}
    </AspectFitView>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  blink: {backgroundColor: colors.cameraBackground, pointerEvents: 'none'},
});
