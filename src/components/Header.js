import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useLayout} from './useLayout';

/**
 * @param {boolean} props.isModal Shows Close instead of Back.
 * @param props.children Controls at the trailing edge.
 */
export function Header({title, subtitle, isModal = false, onBack, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasLargeText} = useLayout();
  const textProps = {
    align: 'center',
    maxFontSizeMultiplier: sizes.maxHeadingFontScale,
  };
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="title"
            color="textStrong"
            numberOfLines={hasLargeText ? 2 : 1}
            {...textProps}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            {...textProps}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: {flex: 1, minWidth: 0},
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    minWidth: sizes.touchTarget,
  },
});
