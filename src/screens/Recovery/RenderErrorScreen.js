import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';

export function RenderErrorScreen({onRecover}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('recovery.renderErrorTitle')}
          message={t('recovery.renderErrorMessage')}
        />
      </ScreenScrollView>
      <ActionPanel>
        <Button label={t('recovery.renderErrorAction')} onPress={onRecover} />
      </ActionPanel>
    </Screen>
  );
}
