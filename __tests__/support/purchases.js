import {GATED_ENTITLEMENT} from '../../dev/sampleData/sampleRecords';
import {commitChanges} from '../../src/actions/commitChanges';
import {createTestLibrary} from './createTestLibrary';

afterEach(() => jest.useRealTimers());

/** Opens a library whose free sends are used up, then starts fake timers. */
export async function createGatedLibrary() {
  const library = await createTestLibrary();
  const {store, services} = library;
  await store.dispatch(commitChanges({entitlement: GATED_ENTITLEMENT}));
  jest.useFakeTimers();
  return {
    ...library,
    dispatch: store.dispatch,
    billing: services.billing,
    faults: services.faults,
    getEntitlement: () => store.getState().entitlement,
    getBillingStatus: () => store.getState().billingStatus,
  };
}

export async function readStoredEntitlement({keyValueStorage}) {
  const {entitlement} = await keyValueStorage.getMany(['entitlement']);
  return JSON.parse(entitlement);
}

/** Lets work that no thunk awaits, such as the acknowledgement, finish. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);
