import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getOrderedPairs, hasAnyPhoto} from '../domain/photoPairs';
import {getPhoto} from '../domain/photos';
import {PHOTO_SLOTS} from '../domain/schemas';
import {radius, spacing} from '../theme';
import {Photo} from './Photo';
import {PhotoLabel} from './PhotoLabel';
import {PhotoSlot} from './PhotoSlot';
import {useLayout} from './useLayout';

/** Returns the stored Before and After URIs of the first complete pair, else of the first with a photo. */
function getLeadPhotoUris(job) {
  const pairs = getOrderedPairs(job);
  const leadPair =
    pairs.find(pair => pair.beforeUri && pair.afterUri) ??
    pairs.find(hasAnyPhoto);
  return PHOTO_SLOTS.map(
    slot => getPhoto(job, {pairId: leadPair?.id, slot})?.displayedUri,
  );
}

/** One pair of a job: two labelled photos when `isLarge`, else a split thumbnail. */
export function JobCardPhotos({job, isLarge, getDisplayUri}) {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const uris = getLeadPhotoUris(job).map(uri => uri && getDisplayUri(uri));

  if (isLarge) {
    return (
      <View aria-hidden style={[styles.pair, isWide && styles.widePair]}>
        {PHOTO_SLOTS.map((slot, index) => (
          <View key={slot} style={styles.half}>
            <PhotoSlot uri={uris[index]} style={styles.half} />
            <PhotoLabel text={t(`common.slot.${slot}`)} />
          </View>
        ))}
      </View>
    );
  }
  if (!uris.some(Boolean)) {
    return <PhotoSlot style={styles.thumbnail} />;
  }
  return (
    <View aria-hidden style={[styles.thumbnail, styles.splitThumbnail]}>
      {uris.map(
        (uri, index) =>
          uri && <Photo key={index} uri={uri} style={styles.half} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: spacing.xs, height: 116},
  widePair: {height: 176},
  half: {flex: 1},
  thumbnail: {width: 76, height: 68},
  splitThumbnail: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
});
