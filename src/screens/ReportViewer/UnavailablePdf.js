import {useNavigation} from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {selectJob} from '../../store/selectors';

export function UnavailablePdf({jobId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasJob = useSelector(state => Boolean(selectJob(state, jobId)));
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={FileX}
          tone="warning"
          title={t('reportViewer.unavailable.title')}
          message={t(
            `reportViewer.unavailable.${hasJob ? 'messageWithJob' : 'message'}`,
          )}
        />
      </ScreenScrollView>
      {hasJob && (
        <ActionPanel>
          <Button
            label={t('reportViewer.unavailable.preview')}
            onPress={() => navigation.popTo('ReportPreview', {jobId})}
          />
        </ActionPanel>
      )}
    </>
  );
}
