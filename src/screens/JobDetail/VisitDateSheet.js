import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {Button} from '../../components/Button';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {useServices} from '../../hooks/useServices';

/** Closes with the chosen `yyyy-MM-dd` date, or with nothing. */
export function VisitDateSheet({initialDate, onClose}) {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const [date, setDate] = useState(initialDate);

  // Android's calendar is a dialog with its own buttons.
  if (Platform.OS === 'android') {
    return <DatePicker value={date} onChange={onClose} onDismiss={onClose} />;
  }
  return (
    <BottomSheet
      title={t('jobDetail.visitDate')}
      onDismiss={onClose}
      footer={
        <Button label={t('common.save')} onPress={() => onClose(date)} />
      }>
      <DatePicker value={date} onChange={setDate} onDismiss={onClose} />
    </BottomSheet>
  );
}
