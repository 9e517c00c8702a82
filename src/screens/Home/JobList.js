import {useMemo} from 'react';

import {GroupedList} from '../../components/GroupedList';
import {JobCard} from '../../components/JobCard';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useJobCardProps} from '../../hooks/useJobCardProps';
import {groupBy} from '../../utils/collections';
import {formatDayHeading} from '../../utils/dates';

const getJobId = entry => entry.job.id;

function groupByVisitDate(entries) {
  return Array.from(
    groupBy(entries, entry => entry.job.visitDate),
    ([title, items]) => ({title, items}),
  );
}

/** @param {{job, client, property}[]} props.entries Newest first. */
export function JobList({entries, header}) {
  const cardProps = useJobCardProps();
  const groups = useMemo(() => groupByVisitDate(entries), [entries]);
  // Renders again on return to the foreground, when "Today" may be another date.
  useIsAppActive();

  return (
    <GroupedList
      groups={groups}
      getItemKey={getJobId}
      formatTitle={formatDayHeading}
      ListHeaderComponent={header}
      renderItem={({job, client, property}) => (
        <JobCard
          job={job}
          title={client?.name ?? job.title}
          subtitle={property?.label ?? ''}
          {...cardProps}
        />
      )}
    />
  );
}
