import {useMemo} from 'react';

import {GroupedList} from '../../components/GroupedList';
import {JobCard} from '../../components/JobCard';
import {useLayout} from '../../components/useLayout';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useJobCardProps} from '../../hooks/useJobCardProps';
import {groupBy} from '../../utils/collections';
import {formatDate, formatDayHeading} from '../../utils/dates';

const BY_DAY = {
  getGroupKey: ({job}) => job.visitDate,
  formatTitle: formatDayHeading,
  getCaption: () => null,
};

/** A day rarely has enough jobs to fill several columns, so each card states its own day. */
const BY_MONTH = {
  getGroupKey: ({job}) => job.visitDate.slice(0, 'yyyy-MM'.length),
  formatTitle: month => formatDate(month, 'month'),
  getCaption: job => formatDayHeading(job.visitDate),
};

const getJobId = entry => entry.job.id;

/** @param {{job, client, property}[]} props.entries Newest first. */
export function JobList({entries, header, scrollResetKey}) {
  const cardProps = useJobCardProps();
  const {isWide} = useLayout();
  const {getGroupKey, formatTitle, getCaption} = isWide ? BY_MONTH : BY_DAY;
  const groups = useMemo(
    () =>
      Array.from(groupBy(entries, getGroupKey), ([title, items]) => ({
        title,
        items,
      })),
    [entries, getGroupKey],
  );
  // Renders again on return to the foreground, when "Today" may be another date.
  useIsAppActive();

  return (
    <GroupedList
      groups={groups}
      getItemKey={getJobId}
      formatTitle={formatTitle}
      scrollResetKey={scrollResetKey}
      ListHeaderComponent={header}
      renderItem={({job, client, property}) => (
        <JobCard
          job={job}
          title={client?.name ?? job.title}
          subtitle={property?.label ?? ''}
          caption={getCaption(job)}
          {...cardProps}
        />
      )}
    />
  );
}
