import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {showErrorToast} from '../components/toast';

/**
 * Returns a function that dispatches a thunk and resolves to its result.
 * A failure is shown as a toast and resolves to undefined.
 */
export function useRunAction() {
  const dispatch = useDispatch();
  return useCallback(
    async action => {
      try {
        return await dispatch(action);
      } catch (error) {
        showErrorToast(error);
        return undefined;
      }
    },
    [dispatch],
  );
}
