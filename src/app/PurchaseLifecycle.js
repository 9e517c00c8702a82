import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {
  acknowledgeUnlock,
  applyPurchaseUpdate,
  syncPurchases,
} from '../actions/purchaseDelivery';
import {showToast} from '../components/toast';
import {useIsAppActive} from '../hooks/useIsAppActive';
import {selectBillingStatus, selectEntitlement} from '../store/selectors';

export const ACKNOWLEDGEMENT_RETRY_INTERVAL_MS = 10000;

/**
 * Delivers purchases on any screen, and announces the unlock.
 * @param props The result of `usePurchaseUpdates`.
 */
export function PurchaseLifecycle({nextUpdate, removeUpdate}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  const {unlocked} = useSelector(selectEntitlement);
  const {unacknowledgedToken} = useSelector(selectBillingStatus);
  const wasUnlockedRef = useRef(unlocked);

  useEffect(() => {
    if (nextUpdate) {
      dispatch(applyPurchaseUpdate(nextUpdate));
      removeUpdate(nextUpdate);
    }
  }, [dispatch, nextUpdate, removeUpdate]);

  useEffect(() => {
    if (isAppActive) {
      dispatch(syncPurchases());
    }
  }, [dispatch, isAppActive]);

  // Google Play refunds a purchase that stays unacknowledged for three days.
  useEffect(() => {
    if (!unacknowledgedToken) {
      return undefined;
    }
    const timer = setInterval(
      () => dispatch(acknowledgeUnlock(unacknowledgedToken)),
      ACKNOWLEDGEMENT_RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, unacknowledgedToken]);

  useEffect(() => {
    if (unlocked && !wasUnlockedRef.current) {
      showToast(t('unlock.unlockedToast'));
    }
    wasUnlockedRef.current = unlocked;
  }, [t, unlocked]);

  return null;
}
