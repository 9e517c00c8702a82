import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {useLayout} from '../../components/useLayout';
import {PHOTO_SLOTS} from '../../domain/schemas';
import {spacing} from '../../theme';
import {joinNonBreakingDetails} from '../../utils/joinDetails';
import {SlotThumbnail} from './SlotThumbnail';

/** Takes one result of `getRoomSummaries` as its props, so it renders only when its room changes. */
export const RoomCard = memo(function RoomCard({
  room,
  pair,
  pairCount,
  missingBeforeCount,
  missingAfterCount,
  itemCount,
  doneCount,
  issueCount,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isWide, hasLargeText} = useLayout();
  const isStacked = isWide || hasLargeText;
  const missingCounts = {before: missingBeforeCount, after: missingAfterCount};
  const details = [
    itemCount > 0 &&
      t('jobDetail.tickCount', {done: doneCount, total: itemCount}),
    pairCount > 1 && t('jobDetail.pairCount', {count: pairCount}),
    room.note && t('jobDetail.noteCount', {count: 1}),
    issueCount > 0 && t('jobDetail.issueCount', {count: issueCount}),
  ].filter(Boolean);
  const openRoom = () =>
    navigation.navigate('RoomDetail', {jobId: room.jobId, roomId: room.id});

  return (
    <Card style={[styles.card, !isStacked && styles.rowCard]}>
      <Touchable
        onPress={openRoom}
        style={[styles.text, !isStacked && styles.rowText]}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {room.name}
        </AppText>
        {details.length > 0 && (
          <AppText variant="detail" color="textMuted">
            {joinNonBreakingDetails(details)}
          </AppText>
        )}
      </Touchable>
      {pair && (
        <View
          style={[styles.thumbnails, isStacked && styles.stackedThumbnails]}>
          {PHOTO_SLOTS.map(slot => (
            <SlotThumbnail
              key={slot}
              room={room}
              pair={pair}
              slot={slot}
              missingCount={missingCounts[slot]}
              isLarge={isStacked}
              onOpenRoom={openRoom}
            />
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, padding: 0},
  rowCard: {flexDirection: 'row'},
  text: {flexGrow: 1, justifyContent: 'center', padding: spacing.md},
  rowText: {flexBasis: 0},
  thumbnails: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingRight: spacing.md,
  },
  stackedThumbnails: {
    gap: spacing.sm,
    paddingTop: 0,
    paddingBottom: spacing.md,
    paddingLeft: spacing.md,
  },
});
