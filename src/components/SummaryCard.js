import Pencil from 'lucide-react-native/icons/pencil';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconButton} from './IconButton';
import {useLayout} from './useLayout';

/** A card that shows a record in full, with a button that edits it. */
export function SummaryCard({leading, title, editLabel, onEdit, children}) {
  const {isNarrow} = useLayout();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        {!isNarrow && leading}
        <AppText
          role="heading"
          variant="title"
          color="textStrong"
          maxFontSizeMultiplier={sizes.maxHeadingFontScale}
          style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={Pencil} label={editLabel} isFilled onPress={onEdit} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  titleRow: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  title: {flex: 1, minWidth: 0, alignSelf: 'center'},
});
