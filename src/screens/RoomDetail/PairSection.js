import Plus from 'lucide-react-native/icons/plus';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {MAX_COUNT_PER_JOB} from '../../domain/limits';
import {addPhotoPair, getRoomPairs} from '../../domain/photoPairs';
import {PHOTO_SLOTS} from '../../domain/schemas';
import {useEditJob} from '../../hooks/useEditJob';
import {spacing} from '../../theme';
import {PairPager} from './PairPager';
import {PairToolbar} from './PairToolbar';
import {SlotButtons} from './SlotButtons';

function findEmptySlot(pair) {
  return PHOTO_SLOTS.find(slot => !pair[`${slot}Uri`]);
}

/**
 * The room's pairs, opened at the first that misses a photo. The buttons act on
 * the visible pair. Memoized, so that a tick or a saved note does not render it.
 * @param {object[]} props.photoPairs The pairs of the whole job.
 */
export const PairSection = memo(function PairSection({
  jobId,
  roomId,
  photoPairs,
}) {
  const {t} = useTranslation();
  const {applyEdit} = useEditJob(jobId);
  const pairs = getRoomPairs({photoPairs}, roomId);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(0, pairs.findIndex(findEmptySlot)),
  );
  const pairIndex = Math.min(selectedIndex, pairs.length - 1);
  const pair = pairs[pairIndex];

  function addPair() {
    if (photoPairs.length < MAX_COUNT_PER_JOB.photoPairs) {
      setSelectedIndex(pairs.length);
    }
    applyEdit(addPhotoPair, {roomId});
  }

  if (!pair) {
    return (
      <Card style={styles.empty}>
        <AppText color="textMuted" align="center">
          {t('roomDetail.pair.none')}
        </AppText>
        <Button
          variant="tonal"
          icon={Plus}
          label={t('roomDetail.pair.add')}
          onPress={addPair}
        />
      </Card>
    );
  }
  return (
    <View style={styles.section}>
      <PairPager
        jobId={jobId}
        pairs={pairs}
        pairIndex={pairIndex}
        onPairIndexChange={setSelectedIndex}
      />
      <View style={styles.buttons}>
        {PHOTO_SLOTS.map(slot => (
          <SlotButtons
            key={slot}
            jobId={jobId}
            pair={pair}
            slot={slot}
            isMainAction={slot === findEmptySlot(pair)}
          />
        ))}
      </View>
      <PairToolbar
        jobId={jobId}
        pair={pair}
        position={t('roomDetail.pair.position', {
          position: pairIndex + 1,
          total: pairs.length,
        })}
        onAddPair={addPair}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  empty: {gap: spacing.md, marginBottom: spacing.sm},
});
