import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {ProgressBar} from '../ProgressBar';
import {BottomSheet} from './BottomSheet';

/**
 * Runs `importPhotos({signal, onProgress})`, which must not reject, and closes
 * with its result. Dismissing the sheet aborts `signal`.
 */
export function PhotoImportSheet({photoCount, importPhotos, onClose}) {
  const {t} = useTranslation();
  const [abortController] = useState(() => new AbortController());
  const [completedCount, setCompletedCount] = useState(0);
  const [isStopping, setIsStopping] = useState(false);

  const runImport = useEffectEvent(async () => {
    const {signal} = abortController;
    onClose(await importPhotos({signal, onProgress: setCompletedCount}));
  });
  useEffect(() => {
    runImport();
  }, []);

  function stopImport() {
    abortController.abort();
    setIsStopping(true);
  }

  const progressText = t('photos.import.progress', {
    number: Math.min(completedCount + 1, photoCount),
    total: photoCount,
  });
  return (
    <BottomSheet
      title={t('photos.import.title', {count: photoCount})}
      onDismiss={stopImport}
      footer={
        <Button
          variant="secondary"
          label={t('photos.import.stop')}
          isLoading={isStopping}
          onPress={stopImport}
        />
      }>
      <AppText color="textMuted">{progressText}</AppText>
      <ProgressBar
        label={progressText}
        fraction={completedCount / photoCount}
      />
    </BottomSheet>
  );
}
