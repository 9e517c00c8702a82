import {useNavigation} from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {IssueRow} from '../../components/IssueRow';
import {getRoomSummaries} from '../../domain/roomSummaries';
import {getRoom} from '../../domain/rooms';
import {useIssueRowProps} from '../../hooks/useIssueRowProps';
import {spacing} from '../../theme';
import {JobSummary} from './JobSummary';
import {RoomCard} from './RoomCard';
import {SentReportsRow} from './SentReportsRow';

const ADD_ROOM_ITEM = {key: 'addRoom'};

function getItemKey(item) {
  return item.key;
}

/** The scrolling body of Job detail: progress, rooms and issues. */
export function JobContent({job, onAddRoom, onReorder}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getIssueRowProps = useIssueRowProps(job);
  const hasRooms = job.rooms.length > 0;

  const roomGroup = {
    title: t('jobDetail.rooms'),
    action: {
      label: t(job.rooms.length > 1 ? 'jobDetail.reorder' : 'common.edit'),
      onPress: onReorder,
    },
    items: [
      ...getRoomSummaries(job).map(summary => ({
        key: `room:${summary.room.id}`,
        summary,
      })),
      ADD_ROOM_ITEM,
    ],
  };
  const issueGroup = {
    title: t('issueEditor.issues'),
    action: {
      label: t('issueEditor.add'),
      icon: Plus,
      onPress: () => navigation.navigate('IssueEditor', {jobId: job.id}),
    },
    items: job.issues.map(issue => ({key: `issue:${issue.id}`, issue})),
  };

  function renderItem({summary, issue}) {
    if (summary) {
      return <RoomCard {...summary} />;
    }
    if (issue) {
      return (
        <IssueRow
          {...getIssueRowProps(issue)}
          roomName={getRoom(job, issue.roomId)?.name}
          style={styles.cell}
        />
      );
    }
    return (
      <Button
        variant="tonal"
        icon={Plus}
        label={t('jobDetail.addRoom')}
        onPress={onAddRoom}
        style={styles.cell}
      />
    );
  }

  return (
    <GroupedList
      groups={hasRooms ? [roomGroup, issueGroup] : [issueGroup]}
      getItemKey={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          <JobSummary job={job} />
          <SentReportsRow jobId={job.id} />
          {!hasRooms && (
            <EmptyState
              icon={DoorOpen}
              title={t('jobDetail.emptyTitle')}
              message={t('jobDetail.emptyMessage')}
            />
          )}
        </View>
      }
      ListFooterComponent={
        job.issues.length === 0 ? (
          <AppText variant="detail" color="textMuted">
            {t('jobDetail.noIssues')}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingVertical: spacing.xs},
  cell: {flexGrow: 1},
});
