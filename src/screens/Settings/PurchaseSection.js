import {useNavigation} from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useSelector} from 'react-redux';

import {BillingNotice} from '../../components/BillingNotice';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useBillingRequest} from '../../hooks/useBillingRequest';
import {useSendAccess} from '../../hooks/useSendAccess';
import {selectBillingStatus, selectEntitlement} from '../../store/selectors';
import {colors} from '../../theme';
import {formatDate} from '../../utils/dates';

function AccessRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {access, summary} = useSendAccess();
  const {hasPendingPurchase} = useSelector(selectBillingStatus);
  const rowProps =
    access === 'unlocked'
      ? {
          icon: BadgeCheck,
          tone: 'accent',
          title: summary,
          subtitle: t('unlock.unlockedDetail'),
        }
      : {
          icon: InfinityIcon,
          title: t('unlock.settings.offer'),
          subtitle: hasPendingPurchase ? t('unlock.settings.pending') : summary,
        };
  return (
    <ListRow {...rowProps} onPress={() => navigation.navigate('Unlock')} />
  );
}

function RestoreRow() {
  const {t} = useTranslation();
  const {unlocked, lastRestoreAt} = useSelector(selectEntitlement);
  const {runningName, outcome, startRequest, retryRequest} =
    useBillingRequest();
  const isRestoring = runningName === 'restore';
  // "Nothing to restore" and "Waiting for approval" would contradict the row above.
  const isAlreadyUnlocked =
    unlocked && ['notOwned', 'pending'].includes(outcome?.status);

  function getSubtitle() {
    if (isRestoring) {
      return t('unlock.restoring');
    }
    return lastRestoreAt
      ? t('unlock.settings.lastRestore', {
          date: formatDate(lastRestoreAt, 'long'),
        })
      : t('unlock.settings.restoreHint');
  }

  // The notice comes first: below the row, it could be off the screen.
  return (
    <>
      {outcome && (
        <BillingNotice
          outcome={isAlreadyUnlocked ? {status: 'alreadyUnlocked'} : outcome}
          onRetry={retryRequest}
        />
      )}
      <ListRow
        icon={RotateCcw}
        title={t('unlock.restore')}
        subtitle={getSubtitle()}
        trailing={
          isRestoring && <ActivityIndicator aria-hidden color={colors.accent} />
        }
        aria-busy={isRestoring}
        onPress={() => !isRestoring && startRequest('restore')}
      />
    </>
  );
}

export function PurchaseSection() {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('unlock.settings.title')} />
      <AccessRow />
      <RestoreRow />
    </>
  );
}
