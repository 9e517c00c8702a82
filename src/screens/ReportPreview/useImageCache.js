import {useEffect, useState} from 'react';

import {createImageCache} from '../../actions/reports/createImageCache';
import {useLibrary} from '../../hooks/useLibrary';
import {useServices} from '../../hooks/useServices';

/** Returns a cache whose files are removed when the screen closes. */
export function useImageCache() {
  const services = useServices();
  const {files} = useLibrary();
  const [imageCache] = useState(() => createImageCache({services, files}));
  useEffect(
    () => () => {
      imageCache.dispose();
    },
    [imageCache],
  );
  return imageCache;
}
