import {GATED_ENTITLEMENT} from '../../dev/sampleData/sampleRecords';
import {
  buyUnlock,
  loadProduct,
  restorePurchases,
} from '../../src/actions/purchases';
import {STORE_TIMEOUT_MS} from '../../src/actions/storeTimeout';
import {
  createGatedLibrary,
  flushPromises,
  readStoredEntitlement,
} from '../support/purchases';

const MINUTE_MS = 60000;

describe('loadProduct', () => {
  test('keeps the price as the store formats it', async () => {
    const {dispatch, billing, getBillingStatus} = await createGatedLibrary();
    billing.setPrice('14,99 €');

    await dispatch(loadProduct());

    expect(getBillingStatus().price).toBe('14,99 €');
  });

  test.each([
    [14999, 'loaded'],
    [15001, 'offline'],
  ])('resolves an answer after %i ms as %s', async (delayMs, status) => {
    const {dispatch, faults} = await createGatedLibrary();
    faults.setDelay('billing.getProduct', delayMs);

    const outcome = dispatch(loadProduct());
    await jest.advanceTimersByTimeAsync(delayMs);

    expect(await outcome).toEqual({status});
  });

  test('reports a product that is not for sale', async () => {
    const {dispatch, billing} = await createGatedLibrary();
    billing.setPrice(null);

    expect(await dispatch(loadProduct())).toEqual({
      status: 'refused',
      reason: 'ITEM_UNAVAILABLE',
    });
  });
});

describe('buyUnlock', () => {
  test('stores the unlock', async () => {
    const {dispatch, services} = await createGatedLibrary();

    expect(await dispatch(buyUnlock())).toEqual({status: 'unlocked'});
    expect(await readStoredEntitlement(services)).toEqual({
      ...GATED_ENTITLEMENT,
      unlocked: true,
    });
  });

  test('acknowledges the purchase', async () => {
    const {dispatch, billing} = await createGatedLibrary();

    await dispatch(buyUnlock());
    await flushPromises();

    expect(billing.getPurchase().isAcknowledged).toBe(true);
  });

  test('does not wait for a slow acknowledgement', async () => {
    const {dispatch, faults} = await createGatedLibrary();
    faults.setDelay('billing.acknowledgePurchase', MINUTE_MS);

    expect(await dispatch(buyUnlock())).toEqual({status: 'unlocked'});
  });

  test('unlocks after the sheet was open for ten minutes', async () => {
    const {dispatch, faults} = await createGatedLibrary();
    faults.setDelay('billing.purchase', 10 * MINUTE_MS);

    const outcome = dispatch(buyUnlock());
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(await outcome).toEqual({status: 'unlocked'});
  });

  test('opens no sheet when the lookup ends after the timeout', async () => {
    const {dispatch, billing, faults} = await createGatedLibrary();
    faults.setDelay('billing.getProduct', STORE_TIMEOUT_MS + 1);

    const outcome = dispatch(buyUnlock());
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await outcome).toEqual({status: 'offline'});
    expect(billing.getSheetCount()).toBe(0);
  });

  test('opens no sheet when aborted during the lookup', async () => {
    const {dispatch, billing} = await createGatedLibrary();
    const controller = new AbortController();

    const outcome = dispatch(buyUnlock({signal: controller.signal}));
    controller.abort();
    await outcome;

    expect(billing.getSheetCount()).toBe(0);
  });

  test('unlocks when aborted while the sheet is open', async () => {
    const {dispatch, faults, getEntitlement} = await createGatedLibrary();
    const controller = new AbortController();
    faults.setDelay('billing.purchase', MINUTE_MS);

    dispatch(buyUnlock({signal: controller.signal}));
    await flushPromises();
    controller.abort();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getEntitlement().unlocked).toBe(true);
  });

  test.each([
    ['cancelled', {status: 'cancelled'}],
    ['pending', {status: 'pending'}],
    ['billingUnavailable', {status: 'refused', reason: 'BILLING_UNAVAILABLE'}],
    [
      'declined',
      {status: 'refused', storeMessage: 'Your payment method was declined.'},
    ],
  ])('keeps the entitlement on outcome %s', async (name, expectedOutcome) => {
    const {dispatch, billing, getEntitlement} = await createGatedLibrary();
    billing.setOutcome(name);

    expect(await dispatch(buyUnlock())).toEqual(expectedOutcome);
    expect(getEntitlement()).toEqual(GATED_ENTITLEMENT);
  });

  test('reports a pending purchase that has no transaction yet', async () => {
    const {dispatch, billing} = await createGatedLibrary();
    jest.spyOn(billing, 'purchase').mockResolvedValue({status: 'pending'});

    expect(await dispatch(buyUnlock())).toEqual({status: 'pending'});
  });

  test('unlocks when the product is already owned', async () => {
    const {dispatch, billing, getEntitlement} = await createGatedLibrary();
    billing.setPurchaseState('otherInstall');

    await dispatch(buyUnlock());

    expect(getEntitlement().unlocked).toBe(true);
  });

  test('stays locked when the owned product is still pending', async () => {
    const {dispatch, billing, getEntitlement} = await createGatedLibrary();
    billing.setPurchaseState('pending');

    expect(await dispatch(buyUnlock())).toEqual({status: 'pending'});
    expect(getEntitlement().unlocked).toBe(false);
  });

  test('refuses when the store claims ownership but lists nothing', async () => {
    const {dispatch, billing} = await createGatedLibrary();
    jest.spyOn(billing, 'purchase').mockResolvedValue({status: 'alreadyOwned'});

    expect(await dispatch(buyUnlock())).toEqual({
      status: 'refused',
      reason: 'ITEM_ALREADY_OWNED',
    });
  });
});

describe('restorePurchases', () => {
  test('stores the unlock and lastRestoreAt', async () => {
    const {dispatch, billing, services} = await createGatedLibrary();
    jest.setSystemTime(new Date('2027-03-01T09:30:00Z'));
    billing.setPurchaseState('otherInstall');

    await dispatch(restorePurchases());

    expect(await readStoredEntitlement(services)).toMatchObject({
      unlocked: true,
      lastRestoreAt: '2027-03-01T09:30:00.000Z',
    });
  });

  test('changes only lastRestoreAt when nothing is owned', async () => {
    const {dispatch, getEntitlement} = await createGatedLibrary();

    expect(await dispatch(restorePurchases())).toEqual({status: 'notOwned'});
    expect(getEntitlement()).toEqual({
      ...GATED_ENTITLEMENT,
      lastRestoreAt: new Date().toISOString(),
    });
  });

  test('keeps the entitlement when offline', async () => {
    const {dispatch, billing, getEntitlement} = await createGatedLibrary();
    billing.setPurchaseState('otherInstall');
    billing.setOnline(false);

    expect(await dispatch(restorePurchases())).toEqual({status: 'offline'});
    expect(getEntitlement()).toEqual(GATED_ENTITLEMENT);
  });

  test('keeps the entitlement after the timeout', async () => {
    const {dispatch, faults, getEntitlement} = await createGatedLibrary();
    faults.setDelay('billing.restore', STORE_TIMEOUT_MS + 1);

    const outcome = dispatch(restorePurchases());
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await outcome).toEqual({status: 'offline'});
    expect(getEntitlement()).toEqual(GATED_ENTITLEMENT);
  });

  test('unlocks on a purchase that arrives after the timeout', async () => {
    const {dispatch, billing, faults, getEntitlement} =
      await createGatedLibrary();
    billing.setPurchaseState('otherInstall');
    faults.setDelay('billing.restore', MINUTE_MS);

    dispatch(restorePurchases());
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getEntitlement().unlocked).toBe(true);
  });

  test('pauses the timeout during a sign-in prompt', async () => {
    const {dispatch, faults} = await createGatedLibrary();
    faults.setDelay('billing.restore', MINUTE_MS);

    const outcome = dispatch(restorePurchases({getIsAppActive: () => false}));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await outcome).toEqual({status: 'notOwned'});
  });
});
