import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';

export function HomeScreen({navigation}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={Camera}
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
        />
      </ScreenScrollView>
      <ActionPanel>
        <Button
          icon={Plus}
          label={t('home.newJob')}
          onPress={() => navigation.navigate('NewJob')}
        />
      </ActionPanel>
    </Screen>
  );
}
