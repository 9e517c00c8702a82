import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {commitChanges} from '../../src/actions/commitChanges';
import {STORE_TIMEOUT_MS} from '../../src/actions/storeTimeout';
import {PurchaseOffer} from '../../src/screens/Unlock/PurchaseOffer';
import {createGatedLibrary} from '../support/purchases';

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderOffer(configure) {
  const library = await createGatedLibrary();
  configure?.(library);
  render(
    <Provider store={library.store}>
      <PurchaseOffer />
    </Provider>,
  );
  await advanceTime(0);
  return library;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime(0);
}

const delayLookup = ({faults}) =>
  faults.setDelay('billing.getProduct', 2 * STORE_TIMEOUT_MS);

test('shows the count of free reports during a trial too', async () => {
  const entitlement = {legacyTrialEndsAt: '2999-01-01T00:00:00.000Z'};

  await renderOffer(({dispatch}) => dispatch(commitChanges({entitlement})));

  expect(screen.getByText(/^Trial active until/)).toBeOnTheScreen();
  expect(screen.getByText('3 of 3 free reports used')).toBeOnTheScreen();
});

test('shows the offline message when the price times out', async () => {
  await renderOffer(delayLookup);

  await advanceTime(STORE_TIMEOUT_MS);

  expect(
    screen.getByText('Connect to the internet to reach the store.'),
  ).toBeOnTheScreen();
});

test('keeps the outcome of Restore when an earlier lookup times out', async () => {
  await renderOffer(delayLookup);
  await pressButton('Restore purchases');

  await advanceTime(STORE_TIMEOUT_MS);

  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test('opens no sheet after the screen has closed', async () => {
  const {billing, faults} = await renderOffer();
  faults.setDelay('billing.getProduct', 1000);
  await pressButton('Buy for £14.99');

  screen.unmount();
  await advanceTime(1000);

  expect(billing.getSheetCount()).toBe(0);
});

test('words a refusal whose reason has no text of its own', async () => {
  const {faults} = await renderOffer();
  faults.failOnce('billing.purchase', {
    code: 'refused',
    reason: 'DEVELOPER_ERROR',
  });

  await pressButton('Buy for £14.99');

  expect(screen.getByText(/^The store couldn’t finish/)).toBeOnTheScreen();
});
