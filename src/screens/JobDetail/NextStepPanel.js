import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useLayout} from '../../components/useLayout';
import {countFilledSlots, getNextStep} from '../../domain/progress';

export function NextStepPanel({job, onAddRoom}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isNarrow} = useLayout();
  const nextStep = getNextStep(job);
  const previewLabel = t('jobDetail.nextStep.preview');
  const openPreview = () =>
    navigation.navigate('ReportPreview', {jobId: job.id});
  const openCamera = slot =>
    navigation.navigate('Camera', {jobId: job.id, slot});
  const hasSkippedBefore =
    nextStep === 'before' && countFilledSlots(job.photoPairs, 'before') > 0;

  if (job.rooms.length === 0) {
    return (
      <ActionPanel>
        <Button
          icon={Plus}
          label={t('jobDetail.addRoom')}
          onPress={onAddRoom}
        />
      </ActionPanel>
    );
  }
  if (nextStep === 'preview') {
    return (
      <ActionPanel>
        <Button icon={FileText} label={previewLabel} onPress={openPreview} />
      </ActionPanel>
    );
  }
  return (
    <ActionPanel>
      <ButtonRow>
        {hasSkippedBefore && (
          <Button
            variant="secondary"
            label={t('jobDetail.skipToAfter')}
            onPress={() => openCamera('after')}
          />
        )}
        <Button
          variant="secondary"
          aria-label={previewLabel}
          label={isNarrow ? t('jobDetail.previewShort') : previewLabel}
          onPress={openPreview}
        />
        <Button
          icon={Camera}
          label={t(`jobDetail.nextStep.${nextStep}`)}
          onPress={() => openCamera(nextStep)}
        />
      </ButtonRow>
    </ActionPanel>
  );
}
