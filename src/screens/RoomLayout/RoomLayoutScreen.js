import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {saveProperty} from '../../actions/clients';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {RoomListEditor} from '../../components/listEditor/RoomListEditor';
import {useSheets} from '../../components/sheets/useSheets';
import {roomNameSchema} from '../../domain/fieldSchemas';
import {useRetainedSelector} from '../../hooks/useRetainedSelector';
import {selectProperty} from '../../store/selectors';
import {replaceItem} from '../../utils/collections';

/** Edits the saved room layout of a property. */
export function RoomLayoutScreen({route}) {
  const {propertyId} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {promptText} = useSheets();
  const {label, roomLayout} = useRetainedSelector(state =>
    selectProperty(state, propertyId),
  );

  const saveLayout = roomNames =>
    dispatch(saveProperty({id: propertyId, roomLayout: roomNames}));

  const renameRoom = index =>
    promptText({
      title: t('listEditor.renameRoom'),
      label: t('listEditor.roomName'),
      schema: roomNameSchema,
      initialText: roomLayout[index],
      onSubmit: name => saveLayout(replaceItem(roomLayout, index, name)),
    });

  return (
    <Screen>
      <Header title={t('properties.layout.title')} subtitle={label} />
      <RoomListEditor
        items={roomLayout}
        onPressItem={renameRoom}
        onChange={saveLayout}
      />
    </Screen>
  );
}
