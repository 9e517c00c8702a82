import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../theme';

/**
 * A pressable card with a second control in its corner.
 * @param props.action Props of `IconButton`.
 */
export function ActionCard({onPress, action, children}) {
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        {children}
      </Touchable>
      <IconButton color="textMuted" style={styles.action} {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexDirection: 'row', padding: 0},
  content: {flex: 1, gap: spacing.sm, padding: spacing.md, paddingRight: 0},
  action: {alignSelf: 'flex-start', marginTop: spacing.xs},
});
