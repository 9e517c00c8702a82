import {useCallback, useEffect, useState} from 'react';

/**
 * Queues the store's purchase events until `PurchaseLifecycle` removes them.
 * The store reports a refund only once, possibly while no library is open.
 */
export function usePurchaseUpdates(billing) {
  const [updates, setUpdates] = useState([]);

  useEffect(
    () =>
      billing.addPurchaseListener(purchase =>
        setUpdates(queued => [...queued, purchase]),
      ),
    [billing],
  );

  const removeUpdate = useCallback(
    update => setUpdates(queued => queued.filter(entry => entry !== update)),
    [],
  );

  return {nextUpdate: updates[0], removeUpdate};
}
