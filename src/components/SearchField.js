import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {colors, fonts, radius, sizes, spacing, typography} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

export function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={sizes.maxFontScale}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textStrong,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
});
