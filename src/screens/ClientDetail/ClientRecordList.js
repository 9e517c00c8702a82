import {useNavigation} from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {JobCard} from '../../components/JobCard';
import {ListRow} from '../../components/ListRow';
import {useJobCardProps} from '../../hooks/useJobCardProps';
import {spacing} from '../../theme';
import {groupBy, indexById} from '../../utils/collections';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/joinDetails';

const getEntryKey = ({job, property}) =>
  job ? `job:${job.id}` : `property:${property.id}`;

function PropertyRow({property, jobCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const roomCount = property.roomLayout.length;
  const counts = [
    roomCount > 0 && t('common.roomCount', {count: roomCount}),
    jobCount > 0
      ? t('common.jobCount', {count: jobCount})
      : t('home.emptyTitle'),
  ];
  return (
    <ListRow
      icon={House}
      title={property.label}
      subtitle={property.addressText}
      onPress={() =>
        navigation.navigate('PropertyDetail', {propertyId: property.id})
      }
      style={styles.row}>
      <AppText variant="caption" color="accentText" style={styles.counts}>
        {joinDetails(counts)}
      </AppText>
    </ListRow>
  );
}

/** A client's properties, then the jobs at all of them, in one recycling list. */
export function ClientRecordList({header, properties, jobs}) {
  const {t} = useTranslation();
  const cardProps = useJobCardProps();
  const propertiesById = indexById(properties);
  const jobsByPropertyId = groupBy(jobs, job => job.propertyId);
  const groups = [
    {items: properties.map(property => ({property}))},
    {title: t('clients.jobs'), items: jobs.map(job => ({job}))},
  ].filter(group => group.items.length > 0);

  const renderEntry = ({job, property}) =>
    job ? (
      <JobCard
        job={job}
        title={propertiesById[job.propertyId]?.label ?? job.title}
        subtitle={formatDate(job.visitDate, 'long')}
        {...cardProps}
      />
    ) : (
      <PropertyRow
        property={property}
        jobCount={jobsByPropertyId.get(property.id)?.length ?? 0}
      />
    );

  return (
    <GroupedList
      groups={groups}
      getItemKey={getEntryKey}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={House}
          title={t('clients.noPropertiesTitle')}
          message={t('clients.noPropertiesMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1},
  counts: {marginTop: spacing.xs},
});
