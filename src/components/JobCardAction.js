import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';

import {countFilledSlots, getNextStep} from '../domain/progress';
import {Button} from './Button';

function getAction(job, {onOpen, onTakePhotos, onPreview, onRepeat}) {
  if (job.status === 'sent') {
    return {icon: Repeat, labelKey: 'repeat', onPress: onRepeat};
  }
  if (job.rooms.length === 0) {
    return {icon: Plus, labelKey: 'addRooms', onPress: onOpen};
  }
  const step = getNextStep(job);
  if (step === 'preview') {
    return {icon: FileText, labelKey: 'preview', onPress: onPreview};
  }
  const isStarted = countFilledSlots(job.photoPairs, step) > 0;
  return {
    icon: Camera,
    labelKey: `${isStarted ? 'continue' : 'start'}.${step}`,
    onPress: jobId => onTakePhotos(jobId, step),
  };
}

/** The next step of an unfinished job, or Repeat. `hint` names the job for screen readers. */
export function JobCardAction({job, hint, ...handlers}) {
  const {t} = useTranslation();
  const {icon, labelKey, onPress} = getAction(job, handlers);
  return (
    <Button
      variant="tonal"
      isCompact
      icon={icon}
      label={t(`jobCard.${labelKey}`)}
      accessibilityHint={hint}
      onPress={() => onPress(job.id)}
    />
  );
}
