import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import {Banner} from './Banner';

const APPEARANCES = {
  unlocked: {tone: 'accent', icon: CircleCheck},
  alreadyUnlocked: {tone: 'accent', icon: CircleCheck},
  pending: {tone: 'info', icon: Hourglass},
  notOwned: {tone: 'info'},
  cancelled: {tone: 'info'},
  offline: {tone: 'warning', icon: WifiOff},
  refused: {tone: 'danger'},
};

function getMessage(t, {status, storeMessage, reason}) {
  if (status !== 'refused') {
    return t(`unlock.outcome.${status}`);
  }
  return (
    storeMessage || t([`unlock.refusal.${reason}`, 'unlock.refusal.ERROR'])
  );
}

/**
 * Describes the outcome of a purchase or a restore.
 * @param {Function} props.onRetry Offered when the store was unreachable.
 */
export function BillingNotice({outcome, onRetry}) {
  const {t} = useTranslation();
  const message = getMessage(t, outcome);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Banner
      {...APPEARANCES[outcome.status]}
      message={message}
      action={
        outcome.status === 'offline' && {
          label: t('common.tryAgain'),
          onPress: onRetry,
        }
      }
    />
  );
}
