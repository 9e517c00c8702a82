import {getSendAccess, INITIAL_ENTITLEMENT} from '../../src/domain/entitlement';

const legacyTrialEndsAt = '2027-01-18T12:00:00.000Z';

const getAccess = (fields, timestamp = legacyTrialEndsAt) =>
  getSendAccess({...INITIAL_ENTITLEMENT, ...fields}, new Date(timestamp));

test.each([
  [0, 'free'],
  [2, 'free'],
  [3, 'gated'],
])('after %i free sends, access is %s', (freeSendsUsed, expectedAccess) => {
  expect(getAccess({freeSendsUsed})).toBe(expectedAccess);
});

test('the trial covers its last millisecond', () => {
  expect(
    getAccess(
      {freeSendsUsed: 3, legacyTrialEndsAt},
      '2027-01-18T11:59:59.999Z',
    ),
  ).toBe('trial');
});

test('the trial has expired at legacyTrialEndsAt', () => {
  expect(getAccess({freeSendsUsed: 3, legacyTrialEndsAt})).toBe('gated');
});

test('free sends remain after the trial', () => {
  expect(getAccess({legacyTrialEndsAt})).toBe('free');
});

test('the unlock takes precedence over an active trial', () => {
  expect(
    getAccess({unlocked: true, legacyTrialEndsAt}, '2027-01-12T00:00:00Z'),
  ).toBe('unlocked');
});
