import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme';
import {splitIntoBatches} from '../utils/collections';
import {SectionHeader} from './SectionHeader';
import {useLayout} from './useLayout';

const NO_POSITION_ANCHOR = {disabled: true};

const getItemId = item => item.id;

function toRows({groups, columnCount, getItemKey}) {
  return groups.flatMap(({title, action, items}) => [
    ...(title ? [{key: `header:${title}`, title, action}] : []),
    ...splitIntoBatches(items, columnCount).map(rowItems => ({
      key: `items:${getItemKey(rowItems[0])}`,
      items: rowItems,
    })),
  ]);
}

/**
 * A recycling list of cards under headings, with more columns on a tablet.
 * Other props go to `FlashList`.
 * @param {{title?: string, action?: object, items: any[]}[]} props.groups `action` goes to the `SectionHeader`.
 * @param {(item: any) => string} [props.getItemKey] For items without an `id`. Must keep its identity between renders.
 * @param {(title: string) => string} [props.formatTitle] Runs only for visible headings.
 * @param [props.scrollResetKey] A change scrolls to the top. Unlike a new `key`, it keeps the mounted rows.
 */
export function GroupedList({
  groups,
  getItemKey = getItemId,
  renderItem,
  formatTitle = title => title,
  isSingleColumn = false,
  scrollResetKey,
  ...listProps
}) {
  const layout = useLayout();
  const columnCount = isSingleColumn ? 1 : layout.columnCount;
  const insets = useSafeAreaInsets();
  const rows = useMemo(
    () => toRows({groups, columnCount, getItemKey}),
    [groups, columnCount, getItemKey],
  );

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToTop({animated: false});
  }, [scrollResetKey]);

  const renderRow = ({item: {title, action, items}}) =>
    title ? (
      <View style={styles.header}>
        <SectionHeader title={formatTitle(title)} action={action} />
      </View>
    ) : (
      <View style={styles.row}>
        {Array.from({length: columnCount}, (_, index) => (
          <View key={index} style={styles.cell}>
            {index < items.length && renderItem(items[index])}
          </View>
        ))}
      </View>
    );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => (row.title ? 'header' : 'items')}
      // Anchoring would hide an item that is added at the top.
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.sm,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  row: {flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm},
  cell: {flex: 1, minWidth: 0},
});
