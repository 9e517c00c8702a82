import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {FREE_SEND_LIMIT, getSendAccess} from '../../domain/entitlement';
import {selectEntitlement} from '../../store/selectors';
import {formatDate} from '../../utils/dates';

/** Says what the next send costs; nothing once the app is unlocked. */
function AccessNotice({isRepeated}) {
  const {t} = useTranslation();
  const entitlement = useSelector(selectEntitlement);
  const access = getSendAccess(entitlement, new Date());
  if (access === 'unlocked' && !isRepeated) {
    return null;
  }
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {t(`reportPreview.access.${isRepeated ? 'resend' : access}`, {
        usedCount: entitlement.freeSendsUsed,
        limit: FREE_SEND_LIMIT,
        date:
          access === 'trial' &&
          formatDate(entitlement.legacyTrialEndsAt, 'long'),
      })}
    </AppText>
  );
}

/** @param props.onSend Takes the channel, `mail` or `share`. */
export function SendActions({isRepeated, isDisabled, onSend}) {
  const {t} = useTranslation();
  return (
    <>
      <AccessNotice isRepeated={isRepeated} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Share}
          label={t('reportPreview.share')}
          isDisabled={isDisabled}
          onPress={() => onSend('share')}
        />
        <Button
          icon={Send}
          label={t('reportPreview.send')}
          isDisabled={isDisabled}
          onPress={() => onSend('mail')}
        />
      </ButtonRow>
    </>
  );
}
