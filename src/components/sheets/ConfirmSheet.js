import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {BottomSheet} from './BottomSheet';

/** Closes with true or false. A destructive `message` says what will be lost. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onClose,
}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={title}
      onDismiss={() => onClose(false)}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onClose(false)}
          />
        </>
      }>
      <AppText color="textMuted">{message}</AppText>
    </BottomSheet>
  );
}
