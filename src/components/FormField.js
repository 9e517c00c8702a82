import {useController} from 'react-hook-form';

import {TextField} from './TextField';

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
export function FormField({control, name, ...textFieldProps}) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
