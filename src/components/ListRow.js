import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {useLayout} from './useLayout';

/**
 * A card with a title and a subtitle.
 * @param props.leading Shown instead of the tile of `icon`.
 * @param props.trailing Shown instead of the chevron of a pressable row.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textMuted" />,
  style,
  children,
  ...cardProps
}) {
  const {hasLargeText} = useLayout();
  const maxLineCount = hasLargeText ? 4 : 2;
  return (
    <Card onPress={onPress} style={[styles.row, style]} {...cardProps}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="detail"
            color="textMuted"
            numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1, minWidth: 0},
});
