import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';

/** @param {{label: string, onPress: Function}} [props.action] Any props of `Button`. */
export function SectionHeader({title, action, style}) {
  return (
    <View style={[styles.header, style]}>
      <AppText
        role="heading"
        variant="label"
        color="textStrong"
        style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Button variant="text" isCompact style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignContent: 'center',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: {flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm},
  action: {flexShrink: 1, justifyContent: 'flex-end', paddingHorizontal: 0},
});
