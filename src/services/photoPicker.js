import {launchImageLibrary} from 'react-native-image-picker';
import {fileSystem} from './fileSystem';
import {moveToCache} from './moveToCache';
import {runWrite} from './writeErrors';

async function convertAssetToPhoto({uri}) {
  const path = await moveToCache(uri);
  return {path, size: await fileSystem.getFileSize(path)};
}

async function pickPhotos({limit}) {
  const {assets, didCancel, errorCode, errorMessage} = await launchImageLibrary(
    {
      mediaType: 'photo',
      selectionLimit: limit,
      // Otherwise iOS returns HEIC bytes in a file named `.jpg`.
      assetRepresentationMode: 'compatible',
    },
  );
  if (didCancel) {
    return {status: 'cancelled', photos: []};
  }
  if (errorCode === 'permission') {
    return {status: 'denied', photos: []};
  }
  if (errorCode) {
    throw new Error(
      `launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  // Android's fallback picker, on devices without the system one, has no limit.
  const selectedAssets = limit === 0 ? assets : assets.slice(0, limit);
  const photos = await Promise.all(selectedAssets.map(convertAssetToPhoto));
  return {status: 'picked', photos};
}

export const photoPicker = {
  pickPhotos: options => runWrite(() => pickPhotos(options)),
};
