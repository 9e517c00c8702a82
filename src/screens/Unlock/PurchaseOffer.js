import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ActionPanel} from '../../components/ActionPanel';
import {BillingNotice} from '../../components/BillingNotice';
import {Button} from '../../components/Button';
import {useLayout} from '../../components/useLayout';
import {useBillingRequest} from '../../hooks/useBillingRequest';
import {selectBillingStatus} from '../../store/selectors';
import {UnlockSummary} from './UnlockSummary';

function getBuyLabel(t, {runningName, price}) {
  if (runningName === 'buy') {
    return t('unlock.buying');
  }
  if (price) {
    return t('unlock.buyForPrice', {price});
  }
  return t(runningName === 'load' ? 'unlock.loadingPrice' : 'unlock.buy');
}

function getVisibleOutcome(outcome, hasPendingPurchase) {
  if (outcome && outcome.status !== 'loaded') {
    return outcome;
  }
  return hasPendingPurchase ? {status: 'pending'} : null;
}

/** Buy stays available while a purchase is pending: iOS never reports a declined approval. */
export function PurchaseOffer() {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const {price, hasPendingPurchase} = useSelector(selectBillingStatus);
  const {runningName, outcome, startRequest, retryRequest} =
    useBillingRequest();

  useEffect(() => {
    startRequest('load');
  }, [startRequest]);

  const isBuying = runningName === 'buy';
  const isRestoring = runningName === 'restore';
  const visibleOutcome = getVisibleOutcome(outcome, hasPendingPurchase);
  const notice = visibleOutcome && (
    <BillingNotice outcome={visibleOutcome} onRetry={retryRequest} />
  );

  // In large text, a notice in the panel could push the buttons off the screen.
  return (
    <>
      <UnlockSummary notice={hasLargeText && notice} />
      <ActionPanel>
        {!hasLargeText && notice}
        <Button
          label={getBuyLabel(t, {runningName, price})}
          isLoading={isBuying || (runningName === 'load' && !price)}
          isDisabled={isRestoring}
          onPress={() => startRequest('buy')}
        />
        <Button
          variant="secondary"
          label={t(isRestoring ? 'unlock.restoring' : 'unlock.restore')}
          isLoading={isRestoring}
          isDisabled={isBuying}
          onPress={() => startRequest('restore')}
        />
      </ActionPanel>
    </>
  );
}
