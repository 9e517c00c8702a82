import {useTranslation} from 'react-i18next';

import {useSheets} from '../../components/sheets/useSheets';
import {roomNameSchema} from '../../domain/fieldSchemas';
import {addRoom} from '../../domain/rooms';
import {useEditJob} from '../../hooks/useEditJob';

/** Returns a function that asks for a name and appends that room. */
export function useAddRoom(jobId) {
  const {t} = useTranslation();
  const {promptText} = useSheets();
  const {submitEdit} = useEditJob(jobId);
  return () =>
    promptText({
      title: t('jobDetail.addRoom'),
      label: t('roomDetail.nameLabel'),
      submitLabel: t('common.add'),
      schema: roomNameSchema,
      onSubmit: name => submitEdit(addRoom, {name}),
    });
}
