import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {shareStoredReport} from '../../actions/reports/storedReports';
import {ActionPanel} from '../../components/ActionPanel';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {showToast} from '../../components/toast';
import {useRunAction} from '../../hooks/useRunAction';

export function ShareAgainPanel({reportId}) {
  const {t} = useTranslation();
  const runAction = useRunAction();
  const [isSharing, setIsSharing] = useState(false);

  async function shareReport(channel) {
    setIsSharing(true);
    const result = await runAction(shareStoredReport({reportId, channel}));
    setIsSharing(false);
    if (result?.outcome === 'completed') {
      showToast(t(`reportPreview.sent.${result.channel}`));
    }
  }

  return (
    <ActionPanel>
      <AppText variant="caption" color="textMuted" align="center">
        {t('reportViewer.freeNotice')}
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Mail}
          label={t('reportViewer.mail')}
          isDisabled={isSharing}
          onPress={() => shareReport('mail')}
        />
        <Button
          icon={Share}
          label={t('reportViewer.share')}
          isDisabled={isSharing}
          onPress={() => shareReport('share')}
        />
      </ButtonRow>
    </ActionPanel>
  );
}
