import {NativeEventEmitter, TurboModuleRegistry} from 'react-native';

const MODULE_NAME = 'ShineproofBilling';
const PURCHASE_EVENT = 'ShineproofPurchaseUpdated';
const PRODUCT_ID = 'app.shineproof.unlock';

// Both native modules reject with the names of Play Billing's response codes.
const OFFLINE_CODES = [
  'NETWORK_ERROR',
  'SERVICE_DISCONNECTED',
  'SERVICE_UNAVAILABLE',
];
const PURCHASE_STATUS_BY_CODE = {
  ITEM_ALREADY_OWNED: 'alreadyOwned',
  USER_CANCELED: 'cancelled',
};

const getErrorFields = ({code, message}) => {
  if (OFFLINE_CODES.includes(code)) {
    return {code: 'offline'};
  }
  if (code === 'STOREKIT_ERROR') {
    return {code: 'refused', storeMessage: message};
  }
  return {code: 'refused', reason: code ?? 'ERROR'};
};

const throwBillingError = nativeError => {
  throw Object.assign(
    new Error(nativeError.message, {cause: nativeError}),
    getErrorFields(nativeError),
  );
};

const isUnlockPurchase = ({productIds}) => productIds.includes(PRODUCT_ID);

const convertPurchase = ({token, state, isAcknowledged}) => ({
  token,
  state,
  isAcknowledged,
});

const convertPurchases = nativePurchases =>
  nativePurchases.filter(isUnlockPurchase).map(convertPurchase);

/** @param nativePurchase Absent when the store has no transaction yet. */
const convertPurchaseResult = nativePurchase => {
  if (!nativePurchase) {
    return {status: 'pending'};
  }
  return {
    status: nativePurchase.state === 'purchased' ? 'purchased' : 'pending',
    purchase: convertPurchase(nativePurchase),
  };
};

const convertPurchaseError = nativeError => {
  const status = PURCHASE_STATUS_BY_CODE[nativeError.code];
  return status ? {status} : throwBillingError(nativeError);
};

export const createBilling = () => {
  const nativeModule = TurboModuleRegistry.getEnforcing(MODULE_NAME);
  const emitter = new NativeEventEmitter(nativeModule);

  return {
    getProduct: () =>
      nativeModule.getProduct(PRODUCT_ID).catch(throwBillingError),

    purchase: () =>
      nativeModule.purchase().then(convertPurchaseResult, convertPurchaseError),

    restore: () =>
      nativeModule.restore().then(convertPurchases, throwBillingError),

    queryPurchases: () =>
      nativeModule.queryPurchases().then(convertPurchases, throwBillingError),

    acknowledgePurchase: token =>
      nativeModule.acknowledgePurchase(token).catch(throwBillingError),

    addPurchaseListener: listener => {
      const subscription = emitter.addListener(
        PURCHASE_EVENT,
        nativePurchase => {
          if (isUnlockPurchase(nativePurchase)) {
            listener(convertPurchase(nativePurchase));
          }
        },
      );
      return () => subscription.remove();
    },
  };
};
