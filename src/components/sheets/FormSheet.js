import {valibotResolver} from '@hookform/resolvers/valibot';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getUserMessage} from '../../utils/UserError';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {FormField} from '../FormField';
import {usePendingPress} from '../usePendingPress';
import {BottomSheet} from './BottomSheet';
import {useConfirmDiscard} from './useConfirmDiscard';

/**
 * A sheet of text fields. It closes with the result of `onSubmit`; when that
 * rejects, it shows the error and keeps the typed text.
 * @param {{name: string, label: string}[]} props.fields Props of each `FormField`.
 * @param props.schema A valibot object schema.
 * @param {(values: object) => any} props.onSubmit
 */
export function FormSheet({
  title,
  fields,
  schema,
  initialValues,
  submitLabel,
  onSubmit,
  onClose,
}) {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [submitError, setSubmitError] = useState(null);
  const {control, handleSubmit, setFocus, formState} = useForm({
    resolver: valibotResolver(schema),
    defaultValues: Object.fromEntries(
      fields.map(({name}) => [name, initialValues?.[name] ?? '']),
    ),
  });
  const {isDirty} = formState;

  const {handlePress: submit} = usePendingPress(
    handleSubmit(async values => {
      try {
        onClose(await onSubmit(values));
      } catch (error) {
        setSubmitError(error);
      }
    }),
  );

  async function dismiss() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  function getReturnKeyProps(index) {
    const nextField = fields[index + 1];
    return {
      enterKeyHint: nextField ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: nextField ? () => setFocus(nextField.name) : submit,
    };
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={dismiss}
      footer={
        <>
          {submitError && (
            <Banner tone="danger" message={getUserMessage(submitError)} />
          )}
          <Button label={submitLabel ?? t('common.save')} onPress={submit} />
        </>
      }>
      {fields.map((field, index) => (
        <FormField
          key={field.name}
          control={control}
          autoFocus={index === 0}
          {...(field.multiline ? null : getReturnKeyProps(index))}
          {...field}
        />
      ))}
    </BottomSheet>
  );
}
