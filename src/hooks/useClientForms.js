import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as v from 'valibot';

import {saveClient, saveProperty} from '../actions/clients';
import {useSheets} from '../components/sheets/useSheets';
import {clientSchema, propertySchema} from '../domain/schemas';

const propertyFormSchema = v.omit(propertySchema, ['roomLayout']);

/** Autofill would offer the cleaner's own details, not the client's. */
const CLIENT_DETAIL_FIELD = {isOptional: true, autoComplete: 'off'};

/**
 * Returns functions that open a form sheet and resolve to the identifier of the
 * saved record, or to undefined when the sheet is dismissed. A record with an
 * `id` is edited; one without only supplies initial values.
 */
export function useClientForms() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {openForm} = useSheets();

  function openClientForm(client) {
    return openForm({
      title: t(client?.id ? 'clientForms.editClient' : 'clientForms.newClient'),
      schema: clientSchema,
      initialValues: client,
      fields: [
        {name: 'name', kind: 'name', label: t('clientForms.name')},
        {
          name: 'email',
          kind: 'email',
          label: t('clientForms.email'),
          ...CLIENT_DETAIL_FIELD,
        },
        {
          name: 'phone',
          kind: 'phone',
          label: t('clientForms.phone'),
          ...CLIENT_DETAIL_FIELD,
        },
      ],
      onSubmit: values => dispatch(saveClient({id: client?.id, ...values})),
    });
  }

  function openPropertyForm({property, clientId = property.clientId}) {
    return openForm({
      title: t(
        property?.id ? 'clientForms.editProperty' : 'clientForms.newProperty',
      ),
      schema: propertyFormSchema,
      initialValues: property,
      fields: [
        {
          name: 'label',
          kind: 'name',
          label: t('clientForms.propertyLabel'),
          placeholder: t('clientForms.propertyLabelExample'),
          suggestions: property
            ? []
            : t('clientForms.propertyLabelSuggestions', {returnObjects: true}),
        },
        {
          name: 'addressText',
          kind: 'address',
          label: t('clientForms.address'),
          multiline: true,
          ...CLIENT_DETAIL_FIELD,
        },
      ],
      onSubmit: values =>
        dispatch(saveProperty({id: property?.id, clientId, ...values})),
    });
  }

  return {openClientForm, openPropertyForm};
}
