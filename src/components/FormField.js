import {useController} from 'react-hook-form';

import {SuggestionChips} from './SuggestionChips';
import {TextField} from './TextField';

/**
 * A `TextField` bound to the field `name` of a react-hook-form `control`.
 * @param {string[]} [props.suggestions] Values that one press fills in.
 */
export function FormField({control, name, suggestions, ...textFieldProps}) {
  const {field, fieldState} = useController({control, name});
  return (
    <>
      <TextField
        ref={field.ref}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        errorMessage={fieldState.error?.message}
        {...textFieldProps}
      />
      {suggestions?.length > 0 && (
        <SuggestionChips
          suggestions={suggestions}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
