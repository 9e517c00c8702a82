import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {FREE_SEND_LIMIT, getSendAccess} from '../domain/entitlement';
import {selectEntitlement} from '../store/selectors';
import {formatDate} from '../utils/dates';

/** Returns the result of `getSendAccess` and the texts that describe it. */
export function useSendAccess() {
  const {t} = useTranslation();
  const entitlement = useSelector(selectEntitlement);
  const {freeSendsUsed, legacyTrialEndsAt} = entitlement;
  const access = getSendAccess(entitlement, new Date());
  const freeSendsSummary = t('unlock.freeReportsUsed', {
    used: freeSendsUsed,
    limit: FREE_SEND_LIMIT,
  });

  function getSummary() {
    if (access === 'unlocked') {
      return t('unlock.unlocked');
    }
    if (access === 'trial') {
      const date = formatDate(legacyTrialEndsAt, 'long');
      return t('unlock.trialActive', {date});
    }
    return freeSendsSummary;
  }

  return {access, summary: getSummary(), freeSendsUsed, freeSendsSummary};
}
