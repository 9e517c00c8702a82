import FileCheck from 'lucide-react-native/icons/file-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {useLayout} from '../../components/useLayout';
import {formatReportName} from '../../report/message';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/joinDetails';

export function ReportRow({report, onPress}) {
  const {t} = useTranslation();
  const {isNarrow, hasLargeText} = useLayout();
  // Otherwise the recipient's address needs the icon's space.
  const hasIcon = !isNarrow && !hasLargeText;
  const {clientName, propertyLabel, recipientEmail, sentAt} = report;
  const delivery = recipientEmail
    ? t('reportHistory.sentTo', {recipient: recipientEmail})
    : t('reportHistory.sent');
  const details = [
    formatReportName(report.reportNumber),
    sentAt && formatDate(sentAt, 'shortWithTime'),
  ];
  return (
    <ListRow
      icon={hasIcon ? FileCheck : undefined}
      tone="accent"
      title={propertyLabel || t('report.name')}
      subtitle={clientName}
      onPress={onPress}
      style={styles.row}>
      <AppText variant="detail" color="textMuted">
        {delivery}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.details}>
        {joinDetails(details)}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1},
  details: {marginTop: 2},
});
