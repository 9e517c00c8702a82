import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {saveCommonNote} from '../actions/templates';
import {useSheets} from '../components/sheets/useSheets';
import {commonNoteSchema} from '../domain/schemas';
import {selectNoteCategories} from '../store/templateSelectors';

/**
 * Returns `openNoteForm(note)`, which resolves to the identifier of the saved
 * note. A `note` without `id` holds the initial values of a new one.
 */
export function useCommonNoteForm() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {openForm} = useSheets();
  const categories = useSelector(selectNoteCategories);

  return note =>
    openForm({
      title: t(note?.id ? 'commonNotes.edit' : 'commonNotes.create'),
      schema: commonNoteSchema,
      initialValues: note,
      fields: [
        {
          name: 'text',
          label: t('commonNotes.text'),
          placeholder: t('commonNotes.textPlaceholder'),
          multiline: true,
        },
        {
          name: 'category',
          label: t('commonNotes.category'),
          isOptional: true,
          suggestions: categories,
        },
      ],
      onSubmit: values => dispatch(saveCommonNote({id: note?.id, ...values})),
    });
}
