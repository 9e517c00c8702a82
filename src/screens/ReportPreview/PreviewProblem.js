import {useTranslation} from 'react-i18next';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';

/** The screen when no report can be shown. Other props go to `EmptyState`. */
export function PreviewProblem({actionLabel, onAction, ...emptyStateProps}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <Header title={t('reportPreview.title')} />
      <ScreenScrollView>
        <EmptyState {...emptyStateProps} />
      </ScreenScrollView>
      <ActionPanel>
        <Button label={actionLabel} onPress={onAction} />
      </ActionPanel>
    </Screen>
  );
}
