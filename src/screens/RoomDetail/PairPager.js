import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useLayout} from '../../components/useLayout';
import {PHOTO_SLOTS} from '../../domain/schemas';
import {colors, radius, spacing} from '../../theme';
import {PairSlot} from './PairSlot';

const GAP = spacing.sm;
const SLOT_HEIGHT_RATIO = 1.2;
const MAX_WINDOW_HEIGHT_SHARE = 0.55;

function PageArrow({icon, label, onPress, style}) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.arrow, style]}>
      <View style={styles.arrowPill}>
        <Icon icon={icon} color="textStrong" />
      </View>
    </Touchable>
  );
}

/** Shows one pair at a time. A swipe or an arrow turns the page. */
export function PairPager({jobId, pairs, pairIndex, onPairIndexChange}) {
  const {t} = useTranslation();
  const layout = useLayout();
  const listRef = useRef(null);
  const [width, setWidth] = useState(0);
  const pageWidth = width + GAP;
  const height = Math.min(
    ((width || layout.width) / 2) * SLOT_HEIGHT_RATIO,
    layout.height * MAX_WINDOW_HEIGHT_SHARE,
  );

  function scrollToPair(index, {animated}) {
    listRef.current?.scrollToOffset({offset: index * pageWidth, animated});
  }

  function handleScroll({nativeEvent}) {
    // A screen that is covered by another reports an empty layout at offset 0.
    if (nativeEvent.layoutMeasurement.width > 0) {
      const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
      onPairIndexChange(Math.max(0, index));
    }
  }

  const renderPair = ({item: pair, index}) => (
    <View
      aria-hidden={index !== pairIndex}
      style={[styles.page, {width: pageWidth, height}]}>
      {PHOTO_SLOTS.map(slot => (
        <PairSlot key={slot} jobId={jobId} pair={pair} slot={slot} />
      ))}
    </View>
  );

  return (
    <View
      onLayout={({nativeEvent}) =>
        setWidth(current => nativeEvent.layout.width || current)
      }
      style={[styles.frame, {height}]}>
      {width > 0 && (
        <FlatList
          // At a new width, the old offset would point at another pair.
          key={width}
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={pairs}
          keyExtractor={pair => pair.id}
          renderItem={renderPair}
          getItemLayout={(_pairs, index) => ({
            index,
            length: pageWidth,
            offset: index * pageWidth,
          })}
          initialScrollIndex={pairIndex}
          initialNumToRender={1}
          windowSize={3}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          // The size changes when a pair is added or deleted.
          onContentSizeChange={() => scrollToPair(pairIndex, {animated: false})}
          style={{width: pageWidth}}
        />
      )}
      {pairIndex > 0 && (
        <PageArrow
          icon={ChevronLeft}
          label={t('roomDetail.pair.previous')}
          onPress={() => scrollToPair(pairIndex - 1, {animated: true})}
          style={styles.previousArrow}
        />
      )}
      {pairIndex < pairs.length - 1 && (
        <PageArrow
          icon={ChevronRight}
          label={t('roomDetail.pair.next')}
          onPress={() => scrollToPair(pairIndex + 1, {animated: true})}
          style={styles.nextArrow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  page: {flexDirection: 'row', gap: GAP, paddingRight: GAP},
  arrow: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  previousArrow: {left: 0},
  nextArrow: {right: 0},
  arrowPill: {
    padding: 6,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.photoBorder,
    backgroundColor: colors.photoOverlay,
  },
});
