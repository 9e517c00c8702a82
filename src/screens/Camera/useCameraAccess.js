import {useEffect, useRef, useState} from 'react';

import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useServices} from '../../hooks/useServices';

/**
 * Asks for the camera once, and checks again whenever the app returns to the
 * foreground, as it does from the system settings.
 * `status` is `checking`, `granted`, `denied`, `blocked` or `unavailable`.
 */
export function useCameraAccess() {
  const {permissions} = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState('checking');
  const [retryCount, setRetryCount] = useState(0);
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    async function readStatus() {
      const checkedStatus = await permissions.checkCamera();
      if (checkedStatus !== 'denied' || hasRequestedRef.current) {
        return checkedStatus;
      }
      hasRequestedRef.current = true;
      return permissions.requestCamera();
    }
    if (isAppActive) {
      readStatus().then(setStatus, () => setStatus('unavailable'));
    }
  }, [permissions, isAppActive, retryCount]);

  return {
    status,
    isRefused: status !== 'checking' && status !== 'granted',
    reportUnavailable: () => setStatus('unavailable'),
    recheckStatus: () => setRetryCount(count => count + 1),
  };
}
