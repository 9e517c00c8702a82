import {addDays} from 'date-fns/addDays';
import {
  FREE_SEND_LIMIT,
  INITIAL_ENTITLEMENT,
} from '../../src/domain/entitlement';

const REMAINING_TRIAL_DAYS = 5;

/** The panel's controls for the fake store; `PANEL_CONTROLS` describes the fields. */
export const BILLING_CONTROLS = [
  {
    label: 'Lock the app with',
    options: {
      'No change': null,
      '0 of 3 used': {freeSendsUsed: 0},
      '3 of 3 used': {freeSendsUsed: FREE_SEND_LIMIT},
      'An active trial': {
        legacyTrialEndsAt: addDays(
          new Date(),
          REMAINING_TRIAL_DAYS,
        ).toISOString(),
      },
    },
    async apply({billing, keyValueStorage}, fields) {
      if (fields) {
        billing.setPurchaseState('none');
        await keyValueStorage.setMany({
          entitlement: JSON.stringify({...INITIAL_ENTITLEMENT, ...fields}),
        });
      }
    },
    restartsApp: true,
  },
  {
    label: 'Price',
    options: {
      '£14.99': '£14.99',
      '$17.99': '$17.99',
      'Rp 299.000,00': 'Rp 299.000,00',
      'Not for sale': null,
    },
    apply: ({billing}, price) => billing.setPrice(price),
  },
  {
    label: 'Buying',
    options: {
      'Opens the sheet': null,
      Succeeds: 'purchased',
      Cancelled: 'cancelled',
      'Needs approval': 'pending',
      'Refused (iOS)': 'declined',
      'Refused (Play)': 'billingUnavailable',
    },
    apply: ({billing}, outcome) => billing.setOutcome(outcome),
  },
  {
    label: 'Purchase',
    options: {
      None: 'none',
      'Other install': 'otherInstall',
      Pending: 'pending',
      Approved: 'purchased',
      Refunded: 'revoked',
    },
    apply: ({billing}, state) => billing.setPurchaseState(state),
    getValue: ({billing}) => billing.getPurchase().state,
  },
  {
    label: 'Store answers',
    options: {'At once': 0, 'After 3 s': 3000, 'After 20 s': 20000},
    apply({faults}, delayMs) {
      faults.setDelay('billing.getProduct', delayMs);
      faults.setDelay('billing.restore', delayMs);
    },
  },
  {
    label: 'Offline',
    apply: ({billing}, isOn) => billing.setOnline(!isOn),
  },
].map(control => ({group: 'Store', ...control}));
