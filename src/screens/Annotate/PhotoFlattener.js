import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {STORED_PHOTO} from '../../domain/limits';
import {useServices} from '../../hooks/useServices';
import {MarkedPhoto} from './MarkedPhoto';

/** The photo's own size, unless it could not be resized and exceeds the stored size. */
function getOutputSize({width, height}) {
  const scale = Math.min(1, STORED_PHOTO.maxEdge / Math.max(width, height));
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}

function waitForNextFrame() {
  return new Promise(resolve => requestAnimationFrame(resolve));
}

/**
 * Lays the marked photo out at one photo pixel per device pixel and captures it
 * once. Render it beneath an opaque view. `onCapture` receives the JPEG's path.
 */
export function PhotoFlattener({uri, shapes, photoSize, onCapture, onError}) {
  const {imageProcessor} = useServices();
  const viewRef = useRef(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const {width, height} = getOutputSize(photoSize);

  const captureImage = useEffectEvent(async () => {
    try {
      // The load event precedes the frame that paints the image.
      await waitForNextFrame();
      await waitForNextFrame();
      const options = {width, height, quality: STORED_PHOTO.quality};
      onCapture(await imageProcessor.captureView(viewRef, options));
    } catch (error) {
      onError(error);
    }
  });
  useEffect(() => {
    if (isLaidOut && isLoaded) {
      captureImage();
    }
  }, [isLaidOut, isLoaded]);

  const pixelRatio = PixelRatio.get();
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <MarkedPhoto
        ref={viewRef}
        uri={uri}
        shapes={shapes}
        photoSize={photoSize}
        size={{width: width / pixelRatio, height: height / pixelRatio}}
        onLayout={() => setIsLaidOut(true)}
        onLoad={() => setIsLoaded(true)}
        onError={() => onError(new Error(`Cannot load the image at ${uri}`))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', pointerEvents: 'none'},
});
