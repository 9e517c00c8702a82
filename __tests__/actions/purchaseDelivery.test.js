import {GATED_ENTITLEMENT} from '../../dev/sampleData/sampleRecords';
import {
  applyPurchaseUpdate,
  syncPurchases,
} from '../../src/actions/purchaseDelivery';
import {buyUnlock} from '../../src/actions/purchases';
import {
  createGatedLibrary,
  flushPromises,
  readStoredEntitlement,
} from '../support/purchases';

async function createUnlockedLibrary() {
  const library = await createGatedLibrary();
  await library.dispatch(buyUnlock());
  await flushPromises();
  return library;
}

describe('acknowledgement', () => {
  test('waits for a slow write of the unlock', async () => {
    const {dispatch, billing, faults} = await createGatedLibrary();
    faults.setDelay('keyValueStorage.setMany', 5000);

    dispatch(buyUnlock());
    await jest.advanceTimersByTimeAsync(4999);

    expect(billing.getPurchase()).toMatchObject({
      state: 'purchased',
      isAcknowledged: false,
    });
  });

  test('is withheld after a failed write', async () => {
    const {dispatch, billing, faults} = await createGatedLibrary();
    faults.setDiskFull(true);

    await dispatch(buyUnlock());
    await dispatch(syncPurchases());
    await flushPromises();

    expect(billing.getPurchase().isAcknowledged).toBe(false);
  });

  test('follows on the next launch after a failed write', async () => {
    const {dispatch, services, faults, restart} = await createGatedLibrary();
    faults.setDiskFull(true);
    await dispatch(buyUnlock());
    services.dispose();
    const restarted = await restart();

    await restarted.store.dispatch(syncPurchases());
    await flushPromises();

    expect(restarted.services.billing.getPurchase().isAcknowledged).toBe(true);
  });
});

describe('syncPurchases', () => {
  test('delivers a purchase that completed after termination', async () => {
    const {billing, services, restart} = await createGatedLibrary();
    services.dispose();
    billing.setPurchaseState('purchased');
    const restarted = await restart();

    await restarted.store.dispatch(syncPurchases());

    expect(await readStoredEntitlement(restarted.services)).toMatchObject({
      unlocked: true,
    });
  });

  test('finds a purchase that is still pending', async () => {
    const {dispatch, billing, getBillingStatus} = await createGatedLibrary();
    billing.setPurchaseState('pending');

    await dispatch(syncPurchases());

    expect(getBillingStatus().hasPendingPurchase).toBe(true);
  });

  test('forgets a pending purchase that expired', async () => {
    const {dispatch, billing, getBillingStatus} = await createGatedLibrary();
    billing.setOutcome('pending');
    await dispatch(buyUnlock());
    billing.setPurchaseState('none');

    await dispatch(syncPurchases());

    expect(getBillingStatus().hasPendingPurchase).toBe(false);
  });

  test('never locks on an empty answer', async () => {
    const {dispatch, billing, getEntitlement} = await createUnlockedLibrary();
    billing.setPurchaseState('none');

    await dispatch(syncPurchases());

    expect(getEntitlement().unlocked).toBe(true);
  });

  test('never locks on a failed query', async () => {
    const {dispatch, faults, getEntitlement} = await createUnlockedLibrary();
    faults.failOnce('billing.queryPurchases');

    await dispatch(syncPurchases());

    expect(getEntitlement().unlocked).toBe(true);
  });

  test('writes nothing for a delivered purchase', async () => {
    const {dispatch, faults} = await createUnlockedLibrary();
    const expectedCount = faults.getOperationCount();

    await dispatch(syncPurchases());
    await flushPromises();

    expect(faults.getOperationCount()).toBe(expectedCount);
  });
});

describe('applyPurchaseUpdate', () => {
  test('unlocks when a pending purchase is approved', async () => {
    const {dispatch, billing, getEntitlement} = await createGatedLibrary();
    billing.setOutcome('pending');
    await dispatch(buyUnlock());
    billing.setPurchaseState('purchased');

    await dispatch(applyPurchaseUpdate(billing.getPurchase()));

    expect(getEntitlement().unlocked).toBe(true);
  });

  test('locks on revocation and returns no free sends', async () => {
    const {dispatch, billing, services} = await createUnlockedLibrary();
    billing.setPurchaseState('revoked');

    await dispatch(applyPurchaseUpdate(billing.getPurchase()));

    expect(await readStoredEntitlement(services)).toEqual(GATED_ENTITLEMENT);
  });

  test('locks while the cache still lists the revoked purchase', async () => {
    const {dispatch, billing, getEntitlement} = await createUnlockedLibrary();

    await dispatch(
      applyPurchaseUpdate({...billing.getPurchase(), state: 'revoked'}),
    );

    expect(getEntitlement().unlocked).toBe(false);
  });

  test('stays unlocked when an earlier purchase is revoked', async () => {
    const {dispatch, getEntitlement} = await createUnlockedLibrary();

    await dispatch(
      applyPurchaseUpdate({
        token: 'earlier',
        state: 'revoked',
        isAcknowledged: true,
      }),
    );

    expect(getEntitlement().unlocked).toBe(true);
  });
});
