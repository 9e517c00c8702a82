import BedDouble from 'lucide-react-native/icons/bed-double';
import Copy from 'lucide-react-native/icons/copy';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SprayCan from 'lucide-react-native/icons/spray-can';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import {useTranslation} from 'react-i18next';

import {OptionCard} from '../../components/OptionCard';
import {countChecklistItems} from '../../domain/templates';
import {formatDayHeading} from '../../utils/dates';
import {joinDetails} from '../../utils/joinDetails';

const NAMED_ROOM_COUNT = 2;

/** By the last part of a starter template's identifier. */
const STARTER_TEMPLATE_ICONS = new Map([
  ['regularClean', Sparkles],
  ['deepClean', SprayCan],
  ['endOfTenancy', KeyRound],
  ['holidayLetTurnover', BedDouble],
]);

function listRoomNames(rooms, t) {
  const names = rooms
    .slice(0, NAMED_ROOM_COUNT)
    .map(room => room.name)
    .join(', ');
  const count = rooms.length - NAMED_ROOM_COUNT;
  return count > 0 ? t('newJob.rooms.namesAndMore', {names, count}) : names;
}

function describeSource({key, type, visitDate, structure: {title, rooms}}, t) {
  const roomCount = t('common.roomCount', {count: rooms.length});
  switch (type) {
    case 'previousJob':
      return {
        icon: Copy,
        title: t('newJob.rooms.previousJob'),
        subtitle: joinDetails([formatDayHeading(visitDate), roomCount]),
      };
    case 'savedLayout':
      return {
        icon: House,
        title: t('newJob.rooms.savedLayout'),
        subtitle: listRoomNames(rooms, t),
      };
    case 'template': {
      const count = countChecklistItems({rooms});
      const itemCount = t('templates.itemCount', {count});
      const icon =
        STARTER_TEMPLATE_ICONS.get(key.split('-').at(-1)) ?? LayoutList;
      return {icon, title, subtitle: joinDetails([roomCount, itemCount])};
    }
    default:
      return {
        icon: SquareDashed,
        title: t('newJob.rooms.blank'),
        subtitle: t('newJob.rooms.blankMessage'),
      };
  }
}

/** @param props.source A result of `listRoomSources`. */
export function RoomSourceCard({source, ...optionProps}) {
  const {t} = useTranslation();
  return <OptionCard {...describeSource(source, t)} {...optionProps} />;
}
