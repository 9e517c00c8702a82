import {useNavigation} from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {deleteJob} from '../../actions/jobs';
import {useSheets} from '../../components/sheets/useSheets';
import {nameSchema} from '../../domain/fieldSchemas';
import {setJobDetails} from '../../domain/jobs';
import {listOriginalPhotoUris} from '../../domain/photos';
import {useEditJob} from '../../hooks/useEditJob';
import {useRunAction} from '../../hooks/useRunAction';
import {formatDate} from '../../utils/dates';
import {useReuseMenuItems} from './useReuseMenuItems';
import {VisitDateSheet} from './VisitDateSheet';

/** Returns a function that opens the menu of the job. */
export function useJobMenu(job, property) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const {confirm, openMenu, openSheet, promptText} = useSheets();
  const {applyEdit, submitEdit} = useEditJob(job.id);
  const reuseItems = useReuseMenuItems(job, property);

  function promptTitle() {
    promptText({
      title: t('jobDetail.editTitle'),
      label: t('jobDetail.titleLabel'),
      schema: nameSchema,
      initialText: job.title,
      onSubmit: title => submitEdit(setJobDetails, {title}),
    });
  }

  async function promptVisitDate() {
    const visitDate = await openSheet(VisitDateSheet, {
      initialDate: job.visitDate,
    });
    if (visitDate) {
      applyEdit(setJobDetails, {visitDate});
    }
  }

  async function confirmJobDeletion() {
    const isConfirmed = await confirm({
      title: t('jobDetail.deleteJob.title'),
      message: t('jobDetail.deleteJob.message', {
        count: listOriginalPhotoUris(job).length,
      }),
      confirmLabel: t('jobDetail.deleteJob.action'),
    });
    if (isConfirmed) {
      navigation.goBack();
      runAction(deleteJob(job.id));
    }
  }

  return () =>
    openMenu({
      title: job.title,
      message: t('jobDetail.subtitle', {
        property: property.label,
        date: formatDate(job.visitDate, 'long'),
      }),
      items: [
        {label: t('jobDetail.editTitle'), icon: Pencil, onPress: promptTitle},
        {
          label: t('jobDetail.changeDate'),
          icon: Calendar,
          onPress: promptVisitDate,
        },
        ...reuseItems,
        {
          label: t('jobDetail.deleteJob.action'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmJobDeletion,
        },
      ],
    });
}
