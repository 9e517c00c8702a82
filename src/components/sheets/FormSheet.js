import {valibotResolver} from '@hookform/resolvers/valibot';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getUserMessage} from '../../utils/UserError';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {FormFieldList} from '../FormFieldList';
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
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: Object.fromEntries(
      fields.map(({name}) => [name, initialValues?.[name] ?? '']),
    ),
  });
  const {isDirty} = form.formState;
  const [firstField, ...otherFields] = fields;

  const {handlePress: submitForm} = usePendingPress(
    form.handleSubmit(async values => {
      try {
        onClose(await onSubmit(values));
      } catch (error) {
        setSubmitError(error);
      }
    }),
  );

  async function confirmDismissal() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={confirmDismissal}
      footer={
        <>
          {submitError && (
            <Banner tone="danger" message={getUserMessage(submitError)} />
          )}
          <Button
            label={submitLabel ?? t('common.save')}
            onPress={submitForm}
          />
        </>
      }>
      <FormFieldList
        form={form}
        fields={[{autoFocus: true, ...firstField}, ...otherFields]}
        onSubmit={submitForm}
      />
    </BottomSheet>
  );
}
