import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Image} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {moveToCache} from './moveToCache';
import {convertPathToUri, removeExtension} from './paths';
import {runWrite} from './writeErrors';

const FORMATS = {
  jpeg: {nativeName: 'JPEG', extension: 'jpg'},
  png: {nativeName: 'PNG', extension: 'png'},
};

async function resizeImage({sourcePath, maxEdge, quality, format}) {
  const {nativeName, extension} = FORMATS[format];
  const rotation = 0;
  const outputPath = null;
  const keepMetadata = false;
  const {path, name, width, height, size} =
    await ImageResizer.createResizedImage(
      convertPathToUri(sourcePath),
      maxEdge,
      maxEdge,
      nativeName,
      quality,
      rotation,
      outputPath,
      keepMetadata,
      {mode: 'contain', onlyScaleDown: true},
    );
  // Android's extensions are `.JPEG` and `.PNG`.
  const fileName = `${removeExtension(name)}.${extension}`;
  return {path: await moveToCache(path, fileName), width, height, size};
}

async function captureView(viewRef, {width, height, quality}) {
  const uri = await captureRef(viewRef, {
    format: 'jpg',
    quality: quality / 100,
    width,
    height,
    sizeUnit: 'px',
    // iOS's default method can return a blank image for an oversized view.
    useRenderInContext: true,
  });
  return moveToCache(uri);
}

export const imageProcessor = {
  resizeImage: options => runWrite(() => resizeImage(options)),
  getImageSize: path => Image.getSize(convertPathToUri(path)),
  captureView: (viewRef, options) =>
    runWrite(() => captureView(viewRef, options)),
};
