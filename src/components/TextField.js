import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useContext, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {colors, fonts, radius, sizes, spacing, typography} from '../theme';
import {AppText} from './AppText';
import {FieldRevealContext} from './FormScrollView';
import {Icon} from './Icon';
import {useLayout} from './useLayout';

const UNCORRECTED = {autoCapitalize: 'none', autoCorrect: false};

/** The keyboard and autofill settings of each kind of text. */
const INPUT_KINDS = {
  text: {autoCapitalize: 'sentences'},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {...UNCORRECTED, inputMode: 'email', autoComplete: 'email'},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  website: {...UNCORRECTED, inputMode: 'url', autoComplete: 'url'},
  address: {
    autoCapitalize: 'words',
    autoCorrect: false,
    autoComplete: 'street-address',
  },
};

/**
 * A labelled input with its error beneath. Other props go to `TextInput`.
 * It never truncates: a text that is too long gets an error from its schema.
 * @param {keyof typeof INPUT_KINDS} props.kind
 * @param {boolean} props.isLabelHidden Keeps `label` for screen readers only.
 * @param props.trailing A control beside the input, stretched to its height.
 */
export function TextField({
  label,
  kind = 'text',
  errorMessage,
  isOptional,
  isLabelHidden,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef(null);
  const fieldReveal = useContext(FieldRevealContext);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    fieldReveal?.setFocusedFrame(frameRef.current);
    return () => fieldReveal?.setFocusedFrame(null);
  }, [fieldReveal, isFocused]);

  return (
    <View
      ref={frameRef}
      collapsable={false}
      onLayout={fieldReveal?.revealFocusedFrame}
      style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.rowText}>
            {label}
          </AppText>
          {isOptional && (
            <AppText variant="caption" color="textMuted">
              {t('common.optional')}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.inputRow}>
        <TextInput
          aria-label={label}
          // iOS has no live regions, so the error is also read with the field.
          accessibilityHint={errorMessage || undefined}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={sizes.maxFontScale}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputProps.multiline && hasLargeText && styles.largeMultilineInput,
            isFocused && styles.focusedInput,
            Boolean(errorMessage) && styles.invalidInput,
          ]}
          {...INPUT_KINDS[kind]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(errorMessage) && (
        <View role="alert" aria-live="polite" style={styles.labelRow}>
          <Icon icon={CircleAlert} color="dangerText" size={16} />
          <AppText variant="detail" color="dangerText" style={styles.rowText}>
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  rowText: {flex: 1},
  inputRow: {flexDirection: 'row', gap: spacing.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.textStrong,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
  multilineInput: {minHeight: 104, maxHeight: 200, textAlignVertical: 'top'},
  largeMultilineInput: {minHeight: 150},
  focusedInput: {borderColor: colors.accent},
  invalidInput: {borderColor: colors.dangerText},
});
