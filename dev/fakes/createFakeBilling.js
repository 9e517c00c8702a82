import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {Access, createCodedError} from './faultInjector';

export const STORE_ACCOUNT_FILE_NAME = 'storeAccount.json';

const EMPTY_ACCOUNT = {state: 'none', token: null, isAcknowledged: false};

/** The fields of the rejection for each refusing outcome. */
const REFUSALS = {
  declined: {storeMessage: 'Your payment method was declined.'},
  billingUnavailable: {reason: 'BILLING_UNAVAILABLE'},
};

const createRefusal = (message, fields) =>
  Object.assign(createCodedError('refused', message), fields);

/** The user's account at the store, which outlives a restart of the app. */
function createAccount(dataDirectory) {
  const filePath = path.join(dataDirectory, STORE_ACCOUNT_FILE_NAME);
  const read = () =>
    fs.existsSync(filePath)
      ? JSON.parse(fs.readFileSync(filePath, 'utf8'))
      : EMPTY_ACCOUNT;
  const update = fields =>
    fs.writeFileSync(filePath, JSON.stringify({...read(), ...fields}));

  function setState(state) {
    const keepsToken = state === 'revoked' || read().state === 'pending';
    update({
      state,
      isAcknowledged: state === 'otherInstall' || state === 'revoked',
      ...(!keepsToken && {token: randomUUID()}),
    });
  }

  /** Lists what this device knows without a restore. */
  const listPurchases = () =>
    [read()].filter(({state}) => ['pending', 'purchased'].includes(state));

  function downloadPurchases() {
    if (read().state === 'otherInstall') {
      update({state: 'purchased'});
    }
    return listPurchases();
  }

  return {read, update, setState, listPurchases, downloadPurchases};
}

/** A store with one product. With no outcome set, the user pays. */
export function createFakeBilling({dataDirectory, injector}) {
  const account = createAccount(dataDirectory);
  const listeners = new Set();
  let price = '£14.99';
  let outcome = null;
  let isOnline = true;
  let isProductLoaded = false;
  let sheetCount = 0;

  const defineOnline = (method, implementation) =>
    injector.defineOperation(`billing.${method}`, Access.READ, (...args) => {
      if (!isOnline) {
        throw createCodedError('offline', `no network in billing.${method}`);
      }
      return implementation(...args);
    });

  function getProduct() {
    if (price === null) {
      throw createRefusal('unknown product', {reason: 'ITEM_UNAVAILABLE'});
    }
    isProductLoaded = true;
    return {price};
  }

  function purchase() {
    if (!isProductLoaded) {
      throw createRefusal('no product is loaded', {reason: 'DEVELOPER_ERROR'});
    }
    if (account.downloadPurchases().length > 0) {
      return {status: 'alreadyOwned'};
    }
    sheetCount += 1;
    const status = outcome ?? 'purchased';
    if (status in REFUSALS) {
      throw createRefusal(`outcome is ${status}`, REFUSALS[status]);
    }
    if (status === 'cancelled') {
      return {status};
    }
    account.setState(status);
    return {status, purchase: account.read()};
  }

  function acknowledgePurchase(token) {
    const {state, token: ownedToken} = account.read();
    if (state !== 'purchased' || token !== ownedToken) {
      throw createRefusal(`token ${token} is not owned`, {
        reason: 'ITEM_NOT_OWNED',
      });
    }
    account.update({isAcknowledged: true});
  }

  return {
    getProduct: defineOnline('getProduct', getProduct),
    purchase: defineOnline('purchase', purchase),
    restore: defineOnline('restore', account.downloadPurchases),
    acknowledgePurchase: defineOnline(
      'acknowledgePurchase',
      acknowledgePurchase,
    ),
    queryPurchases: injector.defineOperation(
      'billing.queryPurchases',
      Access.READ,
      account.listPurchases,
    ),
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** @param {?string} value Null withdraws the product from sale. */
    setPrice(value) {
      price = value;
    },
    setOnline(value) {
      isOnline = value;
    },
    /** @param {?('purchased' | 'pending' | 'cancelled' | keyof typeof REFUSALS)} value */
    setOutcome(value) {
      outcome = value;
    },
    /**
     * Changes the account outside the app. Listeners get `purchased` and `revoked`.
     * @param {'none' | 'otherInstall' | 'pending' | 'purchased' | 'revoked'} state
     */
    setPurchaseState(state) {
      account.setState(state);
      if (state === 'purchased' || state === 'revoked') {
        listeners.forEach(listener => listener(account.read()));
      }
    },
    getPurchase: account.read,
    getSheetCount: () => sheetCount,
    getListenerCount: () => listeners.size,
    needsUserInput: () =>
      isOnline &&
      outcome === null &&
      ['none', 'revoked'].includes(account.read().state),
  };
}
