import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import House from 'lucide-react-native/icons/house';
import LayoutList from 'lucide-react-native/icons/layout-list';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {saveProperty} from '../../actions/clients';
import {copyJobStructure} from '../../actions/jobs';
import {saveRoomTemplate} from '../../actions/templates';
import {useSheets} from '../../components/sheets/useSheets';
import {showToast} from '../../components/toast';
import {nameSchema} from '../../domain/fieldSchemas';
import {getJobStructure} from '../../domain/jobs';
import {useRunAction} from '../../hooks/useRunAction';

/** Returns the menu items that reuse the job's rooms: none for a job without rooms. */
export function useReuseMenuItems(job, property) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const {confirm, promptText} = useSheets();

  async function copyStructure() {
    const jobId = await runAction(copyJobStructure(job.id));
    if (jobId) {
      navigation.replace('JobDetail', {jobId});
      showToast(t('jobDetail.copied'));
    }
  }

  async function saveLayout() {
    const isConfirmed =
      property.roomLayout.length === 0 ||
      (await confirm({
        title: t('jobDetail.saveLayout.title'),
        message: t('jobDetail.saveLayout.message', {
          property: property.label,
          rooms: t('common.roomCount', {count: property.roomLayout.length}),
        }),
        confirmLabel: t('jobDetail.saveLayout.confirm'),
        isDestructive: false,
      }));
    if (!isConfirmed) {
      return;
    }
    const roomLayout = job.rooms.map(room => room.name);
    if (await runAction(saveProperty({id: property.id, roomLayout}))) {
      showToast(t('jobDetail.saveLayout.saved', {property: property.label}));
    }
  }

  async function saveTemplate() {
    const {rooms} = getJobStructure(job);
    const templateId = await promptText({
      title: t('jobDetail.saveTemplate.action'),
      label: t('jobDetail.saveTemplate.label'),
      schema: nameSchema,
      initialText: job.title,
      onSubmit: name => dispatch(saveRoomTemplate({name, rooms})),
    });
    if (templateId) {
      showToast(t('jobDetail.saveTemplate.saved'));
    }
  }

  if (job.rooms.length === 0) {
    return [];
  }
  return [
    {label: t('jobDetail.copyStructure'), icon: Copy, onPress: copyStructure},
    {label: t('jobDetail.saveLayout.action'), icon: House, onPress: saveLayout},
    {
      label: t('jobDetail.saveTemplate.action'),
      icon: LayoutList,
      onPress: saveTemplate,
    },
  ];
}
