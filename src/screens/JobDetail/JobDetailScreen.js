import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {
  useRetainedRecord,
  useRetainedSelector,
} from '../../hooks/useRetainedSelector';
import {selectClient, selectJob, selectProperty} from '../../store/selectors';
import {formatDate} from '../../utils/dates';
import {JobContent} from './JobContent';
import {NextStepPanel} from './NextStepPanel';
import {RoomOrderEditor} from './RoomOrderEditor';
import {useAddRoom} from './useAddRoom';
import {useJobMenu} from './useJobMenu';

export function JobDetailScreen({route}) {
  const {t} = useTranslation();
  const {jobId} = route.params;
  const job = useRetainedRecord(
    useFocusedSelector(state => selectJob(state, jobId)),
  );
  const client = useRetainedSelector(state =>
    selectClient(state, job.clientId),
  );
  const property = useRetainedSelector(state =>
    selectProperty(state, job.propertyId),
  );
  const [isReordering, setIsReordering] = useState(false);
  const openJobMenu = useJobMenu(job, property);
  const promptNewRoom = useAddRoom(jobId);

  if (isReordering) {
    return <RoomOrderEditor job={job} onDone={() => setIsReordering(false)} />;
  }
  return (
    <Screen>
      <Header
        title={client.name}
        subtitle={t('jobDetail.subtitle', {
          property: property.label,
          date: formatDate(job.visitDate, 'short'),
        })}>
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={openJobMenu}
        />
      </Header>
      <JobContent
        job={job}
        onAddRoom={promptNewRoom}
        onReorder={() => setIsReordering(true)}
      />
      <NextStepPanel job={job} onAddRoom={promptNewRoom} />
    </Screen>
  );
}
