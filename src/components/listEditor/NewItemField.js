import Plus from 'lucide-react-native/icons/plus';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {IconButton} from '../IconButton';
import {TextField} from '../TextField';
import {useDiscardGuard} from '../useDiscardGuard';
import {colors, radius} from '../../theme';
import {getUserMessage} from '../../utils/UserError';

const BUTTON_WIDTH = 52;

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
      trailing={
        <IconButton
          icon={Plus}
          label={t('common.add')}
          color="onAccent"
          onPress={submitText}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_WIDTH,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
});
