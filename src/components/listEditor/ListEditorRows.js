import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import {useContext, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';
import {ReorderList} from '../reorder/ReorderList';
import {ReorderScrollContext} from '../reorder/ReorderScrollView';
import {sizes, spacing} from '../../theme';

/** Items have no identifier, so a row's key is its text and the occurrence number of that text. */
function toRows(texts) {
  const occurrenceCounts = new Map();
  return texts.map(text => {
    const occurrence = (occurrenceCounts.get(text) ?? 0) + 1;
    occurrenceCounts.set(text, occurrence);
    return {key: `${occurrence}:${text}`, text};
  });
}

function Row({text, detail, handle, onPress, onRemove}) {
  const {t} = useTranslation();
  return (
    <Card style={styles.row}>
      {handle}
      <Touchable onPress={onPress} style={styles.content}>
        <AppText variant={detail ? 'bodyStrong' : 'body'}>{text}</AppText>
        {detail && (
          <View style={styles.detail}>
            <AppText variant="detail" color="accentText" style={styles.shrink}>
              {detail}
            </AppText>
            <Icon icon={ChevronRight} color="accentText" size={16} />
          </View>
        )}
      </Touchable>
      <IconButton
        icon={X}
        label={t('listEditor.remove', {text})}
        color="textMuted"
        onPress={onRemove}
      />
    </Card>
  );
}

/** The rows of a `ListEditor`. Scrolls to a row that is appended. */
export function ListEditorRows({texts, details, onPress, onRemove, onMove}) {
  const scroller = useContext(ReorderScrollContext);
  const rows = toRows(texts);
  const previousRowsRef = useRef(rows);

  function handleLayout() {
    const previousRows = previousRowsRef.current;
    previousRowsRef.current = rows;
    const isAppended =
      rows.length > previousRows.length &&
      rows.at(-1).key !== previousRows.at(-1).key;
    if (isAppended) {
      scroller.scrollToEnd();
    }
  }

  return (
    <View onLayout={handleLayout}>
      <ReorderList
        items={rows}
        getItemKey={row => row.key}
        getItemLabel={row => row.text}
        onMove={onMove}
        renderItem={(row, {index, handle}) => (
          <Row
            text={row.text}
            detail={details?.[index]}
            handle={handle}
            onPress={() => onPress(index)}
            onRemove={() => onRemove(index)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', padding: 0},
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.mainButton,
    paddingVertical: spacing.md,
  },
  detail: {flexDirection: 'row', alignItems: 'center', gap: 2},
  shrink: {flexShrink: 1},
});
