import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {EmptyState} from '../../components/EmptyState';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {showErrorToast} from '../../components/toast';
import {useServices} from '../../hooks/useServices';

/** Replaces the viewfinder when the camera is denied or absent; the library fills the same slots. */
export function CameraRefusal({access, session, isContinuous}) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const reason = access.status === 'unavailable' ? 'unavailable' : 'denied';
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t(`camera.${reason}.title`)}
          message={t(`camera.${reason}.message`)}
        />
      </ScreenScrollView>
      <ActionPanel>
        <Button
          icon={Images}
          label={t('camera.chooseFromLibrary')}
          isLoading={session.isEnding}
          onPress={session.pickPhoto}
        />
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => permissions.openSettings().catch(showErrorToast)}
          />
          {reason === 'unavailable' && (
            <Button
              isCompact
              variant="secondary"
              label={t('common.tryAgain')}
              onPress={access.recheckStatus}
            />
          )}
          {isContinuous && (
            <Button
              isCompact
              variant="secondary"
              label={t('camera.skip')}
              onPress={session.skip}
            />
          )}
        </ButtonRow>
      </ActionPanel>
    </>
  );
}
