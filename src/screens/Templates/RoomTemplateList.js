import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ActionPanel} from '../../components/ActionPanel';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {RoomChips} from '../../components/RoomChips';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useSheets} from '../../components/sheets/useSheets';
import {countChecklistItems} from '../../domain/templates';
import {useTemplateActions} from '../../hooks/useTemplateActions';
import {selectRoomTemplates} from '../../store/templateSelectors';
import {ActionCard} from './ActionCard';

const MAX_ROOM_CHIP_COUNT = 6;

function TemplateCard({template, onPress, onOpenMenu}) {
  const {t} = useTranslation();
  const {name, rooms} = template;
  const size = t('templates.size', {
    rooms: t('common.roomCount', {count: rooms.length}),
    items: t('templates.itemCount', {count: countChecklistItems(template)}),
  });
  return (
    <ActionCard
      onPress={onPress}
      action={{
        icon: Ellipsis,
        label: t('templates.actionsFor', {name}),
        onPress: onOpenMenu,
      }}>
      <View style={styles.titles}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {rooms.length === 0 ? t('templates.noRooms') : size}
        </AppText>
      </View>
      {rooms.length > 0 && (
        <RoomChips
          names={rooms.map(room => room.name)}
          maxCount={MAX_ROOM_CHIP_COUNT}
        />
      )}
    </ActionCard>
  );
}

export function RoomTemplateList() {
  const {t} = useTranslation();
  const {openMenu} = useSheets();
  const actions = useTemplateActions();
  const templates = useSelector(selectRoomTemplates);

  const openTemplateMenu = template =>
    openMenu({
      title: template.name,
      items: [
        {
          icon: Pencil,
          label: t('templates.rename'),
          onPress: () => actions.renameTemplate(template),
        },
        {
          icon: Copy,
          label: t('templates.duplicate'),
          onPress: () => actions.duplicateTemplate(template),
        },
        {
          icon: Trash,
          label: t('templates.delete'),
          isDestructive: true,
          onPress: () => actions.deleteTemplate(template),
        },
      ],
    });

  return (
    <>
      {templates.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={LayoutList}
            title={t('templates.emptyTitle')}
            message={t('templates.emptyMessage')}
          />
        </ScreenScrollView>
      ) : (
        <GroupedList
          groups={[{items: templates}]}
          renderItem={template => (
            <TemplateCard
              template={template}
              onPress={() => actions.openEditor(template.id)}
              onOpenMenu={() => openTemplateMenu(template)}
            />
          )}
        />
      )}
      <ActionPanel>
        <Button
          icon={Plus}
          label={t('templates.create')}
          onPress={actions.createTemplate}
        />
      </ActionPanel>
    </>
  );
}

const styles = StyleSheet.create({
  titles: {gap: 2},
});
