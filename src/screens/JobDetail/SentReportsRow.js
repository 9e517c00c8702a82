import {useNavigation} from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ListRow} from '../../components/ListRow';
import {selectSortedReports} from '../../store/reportSelectors';

/** Leads to the job's report history. Renders nothing until a report has been sent. */
export function SentReportsRow({jobId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reports = useSelector(selectSortedReports);
  if (!reports.some(report => report.jobId === jobId)) {
    return null;
  }
  return (
    <ListRow
      icon={FileCheck}
      title={t('jobDetail.sentReports')}
      subtitle={t('jobDetail.sentReportsHint')}
      onPress={() => navigation.navigate('ReportHistory', {jobId})}
    />
  );
}
