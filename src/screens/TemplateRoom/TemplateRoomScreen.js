import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {saveRoomTemplate} from '../../actions/templates';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ListEditor} from '../../components/listEditor/ListEditor';
import {useSheets} from '../../components/sheets/useSheets';
import {checklistTextSchema, roomNameSchema} from '../../domain/fieldSchemas';
import {useRetainedSelector} from '../../hooks/useRetainedSelector';
import {selectRoomTemplate} from '../../store/templateSelectors';
import {replaceItem} from '../../utils/collections';

/** Edits the name and default checklist of one room of a template. */
export function TemplateRoomScreen({route}) {
  const {templateId, roomIndex} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {promptText} = useSheets();
  const template = useRetainedSelector(state =>
    selectRoomTemplate(state, templateId),
  );
  const room = useRetainedSelector(() => template.rooms[roomIndex]);

  function saveRoom(fields) {
    const rooms = replaceItem(template.rooms, roomIndex, {...room, ...fields});
    return dispatch(saveRoomTemplate({...template, rooms}));
  }

  const renameRoom = () =>
    promptText({
      title: t('listEditor.renameRoom'),
      label: t('listEditor.roomName'),
      schema: roomNameSchema,
      initialText: room.name,
      onSubmit: name => saveRoom({name}),
    });

  const editItem = index =>
    promptText({
      title: t('templates.checklist.edit'),
      label: t('templates.checklist.label'),
      schema: checklistTextSchema,
      initialText: room.checklist[index],
      onSubmit: text =>
        saveRoom({checklist: replaceItem(room.checklist, index, text)}),
    });

  return (
    <Screen>
      <Header title={room.name} subtitle={template.name}>
        <IconButton
          icon={Pencil}
          label={t('listEditor.renameRoom')}
          onPress={renameRoom}
        />
      </Header>
      <ListEditor
        title={t('templates.checklist.title')}
        addLabel={t('templates.checklist.add')}
        getRemovedMessage={count => t('templates.checklist.removed', {count})}
        emptyState={{
          icon: ListChecks,
          title: t('templates.checklist.emptyTitle'),
          message: t('templates.checklist.emptyMessage'),
        }}
        items={room.checklist}
        onPressItem={editItem}
        onChange={checklist => saveRoom({checklist})}
      />
    </Screen>
  );
}
