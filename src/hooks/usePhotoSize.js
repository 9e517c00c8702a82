import {useEffect, useState} from 'react';

import {useLibrary} from './useLibrary';
import {useServices} from './useServices';

/**
 * Reads the pixel size of a stored photo. While a new `uri` is read, the
 * previous size remains. A null `uri` waits.
 * @returns {{size: ?{width: number, height: number}, isUnreadable: boolean}}
 */
export function usePhotoSize(uri) {
  const {files} = useLibrary();
  const {imageProcessor} = useServices();
  const [result, setResult] = useState({size: null, isUnreadable: false});

  useEffect(() => {
    if (!uri) {
      return undefined;
    }
    let isCurrent = true;
    imageProcessor
      .getImageSize(files.getPath(uri))
      .catch(() => null)
      .then(size => isCurrent && setResult({size, isUnreadable: !size}));
    return () => {
      isCurrent = false;
    };
  }, [files, imageProcessor, uri]);

  return result;
}
