import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {ReorderRow, ROW_GAP} from './ReorderRow';
import {useRowDrag} from './useRowDrag';

/**
 * Rows of any height that move by their handle, or by a screen reader's
 * actions. Inside a `ReorderScrollView`, a drag to the edge scrolls the screen.
 * @param {(item: any) => string} props.getItemKey Must not depend on the item's index.
 * @param {(item: any) => string} props.getItemLabel Names the handle for screen readers.
 * @param {(item: any, row: {index: number, handle: JSX.Element}) => JSX.Element} props.renderItem
 *   Must render `handle`, outside any other control.
 * @param {(fromIndex: number, toIndex: number) => void} props.onMove
 */
export function ReorderList({
  items,
  getItemKey,
  getItemLabel,
  renderItem,
  onMove,
}) {
  const {t} = useTranslation();
  const keys = items.map(getItemKey);
  const drag = useRowDrag({keys, gap: ROW_GAP, onMove: moveRow});

  function moveRow(fromIndex, toIndex) {
    onMove(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('common.reorder.moved', {
        name: getItemLabel(items[fromIndex]),
        position: toIndex + 1,
        total: items.length,
      }),
    );
  }

  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <ReorderRow
          key={keys[index]}
          index={index}
          rowCount={items.length}
          label={getItemLabel(item)}
          drag={drag}
          onMove={toIndex => moveRow(index, toIndex)}
          renderContent={handle => renderItem(item, {index, handle})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: ROW_GAP},
});
