import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';

import {Chip} from './Chip';

const STATUS_PROPS = {
  draft: {tone: 'warning'},
  ready: {tone: 'info'},
  sent: {tone: 'accent', icon: Check},
};

export function StatusChip({status}) {
  const {t} = useTranslation();
  return (
    <Chip label={t(`common.status.${status}`)} {...STATUS_PROPS[status]} />
  );
}
