import {addDays} from 'date-fns/addDays';
import {STORE_TIMEOUT_MS} from '../../../src/actions/storeTimeout';
import {GATED_ENTITLEMENT} from '../../sampleData/sampleRecords';
import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';
import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';

const SLOW_STORE_MS = STORE_TIMEOUT_MS + 1000;

const TRIAL = {legacyTrialEndsAt: addDays(new Date(), 5).toISOString()};

const delayOperation =
  name =>
  ({faults}) =>
    faults.setDelay(`billing.${name}`, SLOW_STORE_MS);
const selectOutcome =
  outcome =>
  ({billing}) =>
    billing.setOutcome(outcome);
const setBillingOffline = ({billing}) => billing.setOnline(false);

/** `configure` sets up the fakes; `press` names a button; `text` is awaited last. */
const defineScenario =
  routeName =>
  ([name, {entitlement = GATED_ENTITLEMENT, configure, press, text}]) => ({
    name,
    async seed(services) {
      const {saveRecords} = await seedEmptyLibrary(services);
      await saveRecords({entitlement});
      configure?.(services);
    },
    async run({page, navigate}) {
      await navigate(routeName);
      if (press) {
        await page.getByRole('button', {name: press}).click();
      }
      await page
        .getByText(text)
        .evaluate(element => element.scrollIntoView({block: 'nearest'}));
    },
  });

const UNLOCK_STATES = {
  'unlock-gated': {text: 'Buy for'},
  'unlock-free-reports-left': {
    entitlement: {freeSendsUsed: 1},
    text: 'Buy for',
  },
  'unlock-trial': {entitlement: TRIAL, text: 'Buy for'},
  'unlock-loading': {
    configure: delayOperation('getProduct'),
    text: 'Getting the price',
  },
  'unlock-offline': {
    configure: setBillingOffline,
    text: 'Connect to the internet',
  },
  'unlock-timeout': {
    configure: delayOperation('restore'),
    press: 'Restore purchases',
    text: 'Connect to the internet',
  },
  'unlock-buying': {
    configure: ({billing, faults}) => {
      billing.setOutcome('cancelled');
      delayOperation('purchase')({faults});
    },
    press: 'Buy for',
    text: 'Waiting for the store',
  },
  'unlock-cancelled': {
    configure: selectOutcome('cancelled'),
    press: 'Buy for',
    text: 'Purchase cancelled',
  },
  'unlock-refused': {
    configure: selectOutcome('billingUnavailable'),
    press: 'Buy for',
    text: 'Google Play',
  },
  'unlock-pending': {
    configure: selectOutcome('pending'),
    press: 'Buy for',
    text: 'Waiting for approval',
  },
  'unlock-nothing-to-restore': {
    press: 'Restore purchases',
    text: 'Nothing to restore',
  },
  'unlock-unlocked': {entitlement: {unlocked: true}, text: 'all set'},
};

const SETTINGS_STATES = {
  'settings-purchase-trial': {entitlement: TRIAL, text: 'Bought on another'},
  'settings-purchase-offline': {
    configure: setBillingOffline,
    press: 'Restore purchases',
    text: 'Connect to the internet',
  },
  'settings-purchase-restored': {
    configure: ({billing}) => billing.setPurchaseState('otherInstall'),
    press: 'Restore purchases',
    text: 'Your purchase is restored',
  },
};

export const scenarios = [
  ...Object.entries(UNLOCK_STATES).map(defineScenario('Unlock')),
  ...Object.entries(SETTINGS_STATES).map(defineScenario('Settings')),
  {
    name: 'unlock-returned-to-report',
    async seed(services) {
      const seeded = await seedSampleLibrary(services);
      await seeded.saveRecords({entitlement: GATED_ENTITLEMENT});
      services.billing.setOutcome('purchased');
      return seeded;
    },
    async run({page, navigate, seeded}) {
      const sendButton = page.getByRole('button', {name: 'Send to client'});
      await navigate('ReportPreview', {jobId: seeded.jobs.ready.id});
      await sendButton.click();
      await page.getByRole('button', {name: 'Buy for'}).click();
      await sendButton.waitFor();
    },
  },
];
