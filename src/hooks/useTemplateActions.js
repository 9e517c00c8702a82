import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {deleteRoomTemplate, saveRoomTemplate} from '../actions/templates';
import {useSheets} from '../components/sheets/useSheets';
import {nameSchema} from '../domain/fieldSchemas';
import {getCopyName} from '../domain/templates';
import {useRunAction} from './useRunAction';

/** Returns the operations on a whole template. Each opens a sheet first. */
export function useTemplateActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const {confirm, promptText} = useSheets();

  /** Saves `template` under the typed name. Resolves to its identifier, or to undefined on cancel. */
  const promptName = (template, sheetProps) =>
    promptText({
      label: t('templates.name'),
      placeholder: t('templates.namePlaceholder'),
      schema: nameSchema,
      initialText: template.name,
      onSubmit: name => dispatch(saveRoomTemplate({...template, name})),
      ...sheetProps,
    });

  function openEditor(templateId) {
    if (templateId) {
      navigation.navigate('TemplateEditor', {templateId});
    }
  }

  return {
    openEditor,

    createTemplate: () =>
      promptName(
        {rooms: []},
        {
          title: t('templates.create'),
          submitLabel: t('templates.createAndAddRooms'),
        },
      ).then(openEditor),

    duplicateTemplate: ({name, rooms}) =>
      promptName(
        {name: getCopyName(name), rooms},
        {
          title: t('templates.duplicate'),
          submitLabel: t('templates.duplicateConfirm'),
        },
      ).then(openEditor),

    renameTemplate: template =>
      promptName(template, {title: t('templates.rename')}),

    async deleteTemplate({id, name}) {
      const isConfirmed = await confirm({
        title: t('templates.deleteTitle', {name}),
        message: t('templates.deleteMessage'),
        confirmLabel: t('templates.delete'),
      });
      if (isConfirmed) {
        await runAction(deleteRoomTemplate(id));
      }
    },
  };
}
