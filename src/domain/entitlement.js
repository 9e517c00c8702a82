export const FREE_SEND_LIMIT = 3;

export const INITIAL_ENTITLEMENT = {
  unlocked: false,
  freeSendsUsed: 0,
  legacyTrialEndsAt: null,
  lastRestoreAt: null,
};

/**
 * Returns what covers the next new report.
 * @param {Date} now
 * @returns {'unlocked' | 'trial' | 'free' | 'gated'}
 */
export function getSendAccess(entitlement, now) {
  if (entitlement.unlocked) {
    return 'unlocked';
  }
  const {legacyTrialEndsAt, freeSendsUsed} = entitlement;
  if (legacyTrialEndsAt && now < new Date(legacyTrialEndsAt)) {
    return 'trial';
  }
  return freeSendsUsed < FREE_SEND_LIMIT ? 'free' : 'gated';
}
