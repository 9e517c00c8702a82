import Pencil from 'lucide-react-native/icons/pencil';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconButton} from './IconButton';

/** A card that shows a record in full, with a button that edits it. */
export function SummaryCard({leading, title, editLabel, onEdit, children}) {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        {leading}
        <AppText
          role="heading"
          variant="title"
          color="textStrong"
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
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1, minWidth: 0},
});
