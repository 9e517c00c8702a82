import {act, render} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';

import {
  ACKNOWLEDGEMENT_RETRY_INTERVAL_MS,
  PurchaseLifecycle,
} from '../../src/app/PurchaseLifecycle';
import {usePurchaseUpdates} from '../../src/app/usePurchaseUpdates';
import {buyUnlock} from '../../src/actions/purchases';
import {createGatedLibrary} from '../support/purchases';

/** Has the structure of `App`; without `store`, no library is open. */
function Harness({billing, store}) {
  const purchaseUpdates = usePurchaseUpdates(billing);
  return (
    store && (
      <Provider store={store}>
        <PurchaseLifecycle {...purchaseUpdates} />
      </Provider>
    )
  );
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener()),
  );
}

async function renderLifecycle() {
  const library = await createGatedLibrary();
  const {billing, store} = library;
  const {rerender} = render(<Harness billing={billing} store={store} />);
  await advanceTime(0);
  return {
    ...library,
    async setLibraryOpen(isOpen) {
      rerender(<Harness billing={billing} store={isOpen ? store : null} />);
      await advanceTime(0);
    },
    setPurchaseState: state => act(async () => billing.setPurchaseState(state)),
  };
}

test('acknowledges once a failed write succeeds', async () => {
  const {dispatch, billing, faults} = await renderLifecycle();
  faults.setDiskFull(true);
  await act(() => dispatch(buyUnlock()));
  await advanceTime(3 * ACKNOWLEDGEMENT_RETRY_INTERVAL_MS);
  expect(billing.getPurchase().isAcknowledged).toBe(false);

  faults.setDiskFull(false);
  await advanceTime(ACKNOWLEDGEMENT_RETRY_INTERVAL_MS);

  expect(billing.getPurchase().isAcknowledged).toBe(true);
});

test('retries a failed acknowledgement until it succeeds', async () => {
  const {dispatch, billing, faults} = await renderLifecycle();
  const acknowledgePurchase = jest.spyOn(billing, 'acknowledgePurchase');
  faults.failOnce('billing.acknowledgePurchase');
  await act(() => dispatch(buyUnlock()));

  await advanceTime(ACKNOWLEDGEMENT_RETRY_INTERVAL_MS);
  await advanceTime(5 * ACKNOWLEDGEMENT_RETRY_INTERVAL_MS);

  expect(acknowledgePurchase).toHaveBeenCalledTimes(2);
});

test('queries ownership on returning to the foreground', async () => {
  const {billing, getEntitlement} = await renderLifecycle();
  await setAppState('background');
  billing.setPurchaseState('otherInstall');
  await billing.restore();

  await setAppState('active');

  expect(getEntitlement().unlocked).toBe(true);
});

test('applies an approval that arrived while no library was open', async () => {
  const {faults, getEntitlement, setLibraryOpen, setPurchaseState} =
    await renderLifecycle();
  await setLibraryOpen(false);
  await setPurchaseState('purchased');
  faults.failOnce('billing.queryPurchases');

  await setLibraryOpen(true);

  expect(getEntitlement().unlocked).toBe(true);
});

test('applies queued events in order', async () => {
  const {getEntitlement, setLibraryOpen, setPurchaseState} =
    await renderLifecycle();
  await setLibraryOpen(false);
  await setPurchaseState('purchased');
  await setPurchaseState('revoked');

  await setLibraryOpen(true);

  expect(getEntitlement().unlocked).toBe(false);
});

test('applies a refund that arrived while no library was open', async () => {
  const {getEntitlement, setLibraryOpen, setPurchaseState} =
    await renderLifecycle();
  await setPurchaseState('purchased');
  await setLibraryOpen(false);
  await setPurchaseState('revoked');

  await setLibraryOpen(true);

  expect(getEntitlement().unlocked).toBe(false);
});
