import {DeviceEventEmitter, TurboModuleRegistry} from 'react-native';

import {createBilling} from '../../src/services/billing';

const PURCHASE = {token: 'token-1', state: 'purchased', isAcknowledged: false};
const NATIVE_PURCHASE = {...PURCHASE, productIds: ['app.shineproof.unlock']};
const OTHER_NATIVE_PURCHASE = {...PURCHASE, productIds: ['other.product']};

const createNativeError = (code, message = 'Debug message') =>
  Object.assign(new Error(message), {code});

const emitPurchase = nativePurchase =>
  DeviceEventEmitter.emit('ShineproofPurchaseUpdated', nativePurchase);

let nativeModule;
let billing;

beforeEach(() => {
  nativeModule = {
    getProduct: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
    queryPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
  billing = createBilling();
});

afterEach(() => {
  jest.restoreAllMocks();
  DeviceEventEmitter.removeAllListeners('ShineproofPurchaseUpdated');
});

test('getProduct returns the price of the unlock product', async () => {
  nativeModule.getProduct.mockResolvedValue({price: '£14.99'});

  await expect(billing.getProduct()).resolves.toEqual({price: '£14.99'});
  expect(nativeModule.getProduct).toHaveBeenCalledWith('app.shineproof.unlock');
});

test('acknowledgePurchase passes the token to the store', async () => {
  nativeModule.acknowledgePurchase.mockResolvedValue(null);

  await billing.acknowledgePurchase('token-1');

  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
});

test.each(['restore', 'queryPurchases'])(
  '%s returns only purchases of the unlock product',
  async method => {
    nativeModule[method].mockResolvedValue([
      OTHER_NATIVE_PURCHASE,
      NATIVE_PURCHASE,
    ]);

    await expect(billing[method]()).resolves.toEqual([PURCHASE]);
  },
);

describe('purchase', () => {
  test.each(['purchased', 'pending'])('returns a %s purchase', async state => {
    nativeModule.purchase.mockResolvedValue({...NATIVE_PURCHASE, state});

    await expect(billing.purchase()).resolves.toEqual({
      status: state,
      purchase: {...PURCHASE, state},
    });
  });

  test('is pending when the store has no transaction yet', async () => {
    nativeModule.purchase.mockResolvedValue(undefined);

    await expect(billing.purchase()).resolves.toEqual({status: 'pending'});
  });

  test.each([
    ['USER_CANCELED', 'cancelled'],
    ['ITEM_ALREADY_OWNED', 'alreadyOwned'],
  ])('resolves %s as %s', async (code, status) => {
    nativeModule.purchase.mockRejectedValue(createNativeError(code));

    await expect(billing.purchase()).resolves.toEqual({status});
  });
});

describe('errors', () => {
  test.each([
    ['getProduct', 'NETWORK_ERROR'],
    ['purchase', 'NETWORK_ERROR'],
    ['restore', 'SERVICE_UNAVAILABLE'],
    ['queryPurchases', 'SERVICE_DISCONNECTED'],
    ['acknowledgePurchase', 'NETWORK_ERROR'],
  ])('%s rejects %s as offline', async (method, code) => {
    nativeModule[method].mockRejectedValue(createNativeError(code));

    await expect(billing[method]()).rejects.toMatchObject({code: 'offline'});
  });

  test("a StoreKit refusal carries the store's message", async () => {
    nativeModule.purchase.mockRejectedValue(
      createNativeError('STOREKIT_ERROR', 'Purchases are not allowed.'),
    );

    await expect(billing.purchase()).rejects.toMatchObject({
      code: 'refused',
      storeMessage: 'Purchases are not allowed.',
    });
  });

  test('a Play refusal carries its reason and no store message', async () => {
    nativeModule.purchase.mockRejectedValue(
      createNativeError('BILLING_UNAVAILABLE'),
    );

    const error = await billing.purchase().catch(rejection => rejection);

    expect({...error}).toEqual({
      code: 'refused',
      reason: 'BILLING_UNAVAILABLE',
    });
  });

  test('an error without a code is a refusal with reason ERROR', async () => {
    nativeModule.restore.mockRejectedValue(new Error('Native exception'));

    await expect(billing.restore()).rejects.toMatchObject({
      code: 'refused',
      reason: 'ERROR',
    });
  });
});

describe('addPurchaseListener', () => {
  test('reports only purchases of the unlock product', () => {
    const listener = jest.fn();
    billing.addPurchaseListener(listener);

    emitPurchase(OTHER_NATIVE_PURCHASE);
    emitPurchase(NATIVE_PURCHASE);

    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });

  test('tells the native module, which starts observing on iOS', () => {
    billing.addPurchaseListener(jest.fn());

    expect(nativeModule.addListener).toHaveBeenCalledWith(
      'ShineproofPurchaseUpdated',
    );
  });

  test('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = billing.addPurchaseListener(listener);

    unsubscribe();
    emitPurchase(NATIVE_PURCHASE);

    expect(listener).not.toHaveBeenCalled();
  });
});
