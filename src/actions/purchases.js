import {updateBillingStatus} from '../store/billingStatusSlice';
import {commitChanges} from './commitChanges';
import {applyPurchases} from './purchaseDelivery';
import {applyStoreTimeout} from './storeTimeout';

/**
 * The thunks of this file never reject; they resolve to an outcome.
 * @typedef {object} BillingOutcome
 * @property {'loaded' | 'unlocked' | 'pending' | 'notOwned' | 'cancelled' | 'offline' | 'refused'} status
 * @property {string} [storeMessage] For `refused`; see docs/services.md.
 * @property {string} [reason] For `refused`; see docs/services.md.
 */

function convertErrorToOutcome({code, storeMessage, reason}) {
  return code === 'offline'
    ? {status: 'offline'}
    : {status: 'refused', storeMessage, reason};
}

/** Loads the price into `billingStatus`. */
export const loadProduct =
  () =>
  async (dispatch, _getState, {services}) => {
    try {
      const {price} = await applyStoreTimeout(services.billing.getProduct());
      dispatch(updateBillingStatus({price}));
      return {status: 'loaded'};
    } catch (error) {
      return convertErrorToOutcome(error);
    }
  };

/** Has no timeout, since the user may take minutes in the store's sheet. */
async function openPurchaseSheet(dispatch, billing) {
  const {status, purchase} = await billing.purchase();
  if (status === 'alreadyOwned') {
    const purchases = await applyStoreTimeout(billing.queryPurchases());
    const ownership = await dispatch(applyPurchases(purchases));
    return ownership === 'notOwned'
      ? {status: 'refused', reason: 'ITEM_ALREADY_OWNED'}
      : {status: ownership};
  }
  return {
    status: purchase ? await dispatch(applyPurchases([purchase])) : status,
  };
}

/** @param {AbortSignal} [options.signal] Once it is aborted, the sheet no longer opens. */
export const buyUnlock =
  ({signal} = {}) =>
  async (dispatch, _getState, {services}) => {
    const lookupOutcome = await dispatch(loadProduct());
    if (lookupOutcome.status !== 'loaded') {
      return lookupOutcome;
    }
    if (signal?.aborted) {
      return {status: 'cancelled'};
    }
    return openPurchaseSheet(dispatch, services.billing).catch(
      convertErrorToOutcome,
    );
  };

/**
 * Sets `lastRestoreAt` when the store answers in time. A purchase in a later
 * answer still unlocks.
 * @param {() => boolean} [options.getIsAppActive] A sign-in prompt makes the app inactive, which pauses the timeout.
 */
export const restorePurchases =
  ({getIsAppActive} = {}) =>
  async (dispatch, _getState, {services}) => {
    const request = services.billing
      .restore()
      .then(purchases => dispatch(applyPurchases(purchases)));
    try {
      const status = await applyStoreTimeout(request, getIsAppActive);
      const lastRestoreAt = new Date().toISOString();
      await dispatch(commitChanges({entitlement: {lastRestoreAt}}));
      return {status};
    } catch (error) {
      return convertErrorToOutcome(error);
    }
  };
