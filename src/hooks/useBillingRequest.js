import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {buyUnlock, loadProduct, restorePurchases} from '../actions/purchases';
import {getIsAppActive} from './useIsAppActive';

const ACTIONS = {load: loadProduct, buy: buyUnlock, restore: restorePurchases};

/**
 * Tracks a screen's latest request to the app store. `startRequest` takes a key
 * of `ACTIONS`; `runningName` is that key until `outcome` is set.
 */
export function useBillingRequest() {
  const dispatch = useDispatch();
  const [{name, outcome}, setRequest] = useState({});
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const startRequest = useCallback(
    async requestName => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      setRequest({name: requestName});
      const result = await dispatch(
        ACTIONS[requestName]({signal, getIsAppActive}),
      );
      if (!signal.aborted) {
        setRequest({name: requestName, outcome: result});
      }
    },
    [dispatch],
  );

  return {
    runningName: outcome ? undefined : name,
    outcome,
    startRequest,
    retryRequest: () => startRequest(name),
  };
}
