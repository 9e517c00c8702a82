import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {saveRoomTemplate} from '../../actions/templates';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {RoomListEditor} from '../../components/listEditor/RoomListEditor';
import {useRetainedSelector} from '../../hooks/useRetainedSelector';
import {useTemplateActions} from '../../hooks/useTemplateActions';
import {selectRoomTemplate} from '../../store/templateSelectors';

export function TemplateEditorScreen({navigation, route}) {
  const {templateId} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {renameTemplate} = useTemplateActions();
  const template = useRetainedSelector(state =>
    selectRoomTemplate(state, templateId),
  );

  return (
    <Screen>
      <Header
        title={template.name}
        subtitle={t('common.roomCount', {count: template.rooms.length})}>
        <IconButton
          icon={Pencil}
          label={t('templates.rename')}
          onPress={() => renameTemplate(template)}
        />
      </Header>
      <RoomListEditor
        items={template.rooms}
        getItemText={room => room.name}
        getItemDetail={room =>
          t('templates.itemCount', {count: room.checklist.length})
        }
        createItem={name => ({name, checklist: []})}
        onPressItem={roomIndex =>
          navigation.navigate('TemplateRoom', {templateId, roomIndex})
        }
        onChange={rooms => dispatch(saveRoomTemplate({...template, rooms}))}
      />
    </Screen>
  );
}
