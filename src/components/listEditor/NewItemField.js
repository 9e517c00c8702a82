import Plus from 'lucide-react-native/icons/plus';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../IconButton';
import {TextField} from '../TextField';
import {useDiscardGuard} from '../useDiscardGuard';
import {colors, radius, spacing} from '../../theme';
import {getUserMessage} from '../../utils/UserError';

const FIELD_HEIGHT = 52;

/**
 * Adds one item after another while the keyboard stays open.
 * @param {(text: string) => Promise} props.onAdd Rejects when the text is invalid.
 */
export function NewItemField({label, onAdd}) {
  const {t} = useTranslation();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  function changeText(changedText) {
    setText(changedText);
    setError(null);
  }

  function submitText() {
    inputRef.current.focus();
    if (!hasText) {
      return;
    }
    // Clearing after the write would erase the first characters of the next item.
    changeText('');
    onAdd(text).catch(addError => {
      setText(text);
      setError(addError);
    });
  }

  return (
    <View style={styles.row}>
      <TextField
        ref={inputRef}
        label={label}
        isLabelHidden
        placeholder={label}
        value={text}
        onChangeText={changeText}
        errorMessage={error && getUserMessage(error)}
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={hasText ? submitText : () => inputRef.current.blur()}
        style={styles.field}
      />
      <IconButton
        icon={Plus}
        label={t('common.add')}
        color="onAccent"
        onPress={submitText}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  field: {flex: 1, minWidth: 0},
  button: {
    width: FIELD_HEIGHT,
    height: FIELD_HEIGHT,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
});
