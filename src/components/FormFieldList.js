import {FormField} from './FormField';

/**
 * The text fields of a react-hook-form `form`. The return key moves to the next field.
 * @param {{name: string, label: string}[]} props.fields Props of each `FormField`.
 * @param {Function} [props.onSubmit] Called by the return key of the last field, which otherwise hides the keyboard.
 */
export function FormFieldList({form, fields, onSubmit}) {
  function getReturnKeyProps(nextField) {
    const onSubmitEditing = nextField
      ? () => form.setFocus(nextField.name)
      : onSubmit;
    return {
      enterKeyHint: nextField ? 'next' : 'done',
      submitBehavior: onSubmitEditing ? 'submit' : 'blurAndSubmit',
      onSubmitEditing,
    };
  }

  return fields.map((field, index) => (
    <FormField
      key={field.name}
      control={form.control}
      {...(!field.multiline && getReturnKeyProps(fields[index + 1]))}
      {...field}
    />
  ));
}
