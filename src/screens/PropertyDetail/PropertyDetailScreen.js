import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {deleteProperty} from '../../actions/clients';
import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {JobCard} from '../../components/JobCard';
import {Screen} from '../../components/Screen';
import {useClientForms} from '../../hooks/useClientForms';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {useJobCardProps} from '../../hooks/useJobCardProps';
import {useRecordMenu} from '../../hooks/useRecordMenu';
import {useRetainedSelector} from '../../hooks/useRetainedSelector';
import {selectPropertyJobs} from '../../store/listSelectors';
import {selectClient, selectProperty} from '../../store/selectors';
import {formatDate} from '../../utils/dates';
import {PropertySummary} from './PropertySummary';

export function PropertyDetailScreen({navigation, route}) {
  const {propertyId} = route.params;
  const {t} = useTranslation();
  const {openPropertyForm} = useClientForms();
  const cardProps = useJobCardProps();
  const property = useRetainedSelector(state =>
    selectProperty(state, propertyId),
  );
  const {clientId} = property;
  const client = useRetainedSelector(state => selectClient(state, clientId));
  const jobs = useFocusedSelector(state =>
    selectPropertyJobs(state, propertyId),
  );

  const editProperty = () => openPropertyForm({property});
  const openMenu = useRecordMenu({
    name: property.label,
    editLabel: t('clientForms.editProperty'),
    onEdit: editProperty,
    deleteLabel: t('properties.delete'),
    deleteAction: deleteProperty(propertyId),
    dependents: {jobs},
  });

  return (
    <Screen>
      <Header title={t('properties.detailTitle')} subtitle={client.name}>
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={openMenu}
        />
      </Header>
      <GroupedList
        groups={
          jobs.length > 0
            ? [{title: t('common.jobCount', {count: jobs.length}), items: jobs}]
            : []
        }
        renderItem={job => (
          <JobCard
            job={job}
            title={job.title}
            subtitle={formatDate(job.visitDate, 'long')}
            {...cardProps}
          />
        )}
        ListHeaderComponent={
          <PropertySummary
            property={property}
            onEdit={editProperty}
            onEditLayout={() => navigation.navigate('RoomLayout', {propertyId})}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon={Camera}
            title={t('properties.noJobsTitle')}
            message={t('properties.noJobsMessage')}
          />
        }
      />
      <ActionPanel>
        <Button
          icon={Plus}
          label={t('home.newJob')}
          onPress={() => navigation.navigate('NewJob', {clientId, propertyId})}
        />
      </ActionPanel>
    </Screen>
  );
}
