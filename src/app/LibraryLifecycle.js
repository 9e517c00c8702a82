import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {resumePhotoResizing} from '../actions/photoResizing';
import {useIsAppActive} from '../hooks/useIsAppActive';
import {useLibrary} from '../hooks/useLibrary';
import {selectStorageStatus} from '../store/selectors';

const WRITE_RETRY_INTERVAL_MS = 5000;

/** A failed write is reported by `StorageBanner`, and a failed clean-up repeats on the next launch. */
function ignoreFailure() {}

/** Runs the work that belongs to the open library rather than to a screen. */
export function LibraryLifecycle() {
  const {flushState, cleanUpStorage} = useLibrary();
  const {writeFailure} = useSelector(selectStorageStatus);
  const isAppActive = useIsAppActive();
  const dispatch = useDispatch();

  useEffect(() => {
    cleanUpStorage().catch(ignoreFailure);
  }, [cleanUpStorage]);

  useEffect(() => {
    dispatch(resumePhotoResizing());
  }, [dispatch]);

  useEffect(() => {
    flushState().catch(ignoreFailure);
  }, [flushState, isAppActive]);

  useEffect(() => {
    if (!writeFailure) {
      return undefined;
    }
    const timer = setInterval(
      () => flushState().catch(ignoreFailure),
      WRITE_RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [flushState, writeFailure]);

  return null;
}
