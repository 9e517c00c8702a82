import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Illustration} from '../../components/Illustration';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {useSendAccess} from '../../hooks/useSendAccess';
import {formatReportNumber} from '../../report/message';
import {spacing} from '../../theme';

/** Confirms a completed send. Closes with `home`, `view` or nothing. */
export function SentSheet({channel, report, onClose}) {
  const {t} = useTranslation();
  const {access, summary} = useSendAccess();
  return (
    <BottomSheet
      title={t(`reportPreview.sent.${channel}`)}
      onDismiss={onClose}
      footer={
        <>
          <Button
            label={t('reportPreview.sent.home')}
            onPress={() => onClose('home')}
          />
          <Button
            variant="secondary"
            label={t('reportPreview.sent.view')}
            onPress={() => onClose('view')}
          />
        </>
      }>
      <View style={styles.content}>
        <Illustration icon={CircleCheck} />
        <AppText align="center">
          {t('reportPreview.sent.message', {
            number: formatReportNumber(report.reportNumber),
            clientName: report.clientName,
          })}
        </AppText>
        {access !== 'unlocked' && <Chip label={summary} />}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: spacing.md},
});
