import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {deleteReport} from '../../actions/reports/storedReports';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {useSheets} from '../../components/sheets/useSheets';
import {showToast} from '../../components/toast';
import {useRetainedSelector} from '../../hooks/useRetainedSelector';
import {useRunAction} from '../../hooks/useRunAction';
import {useServices} from '../../hooks/useServices';
import {formatReportName} from '../../report/message';
import {selectReport} from '../../store/reportSelectors';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/joinDetails';
import {ShareAgainPanel} from './ShareAgainPanel';
import {UnavailablePdf} from './UnavailablePdf';
import {useStoredPdf} from './useStoredPdf';

const MAX_PAGE_WIDTH = 840;

export function ReportViewerScreen({navigation, route}) {
  const {t} = useTranslation();
  const {PdfView} = useServices();
  const {confirm} = useSheets();
  const runAction = useRunAction();
  const {reportId} = route.params;
  const report = useRetainedSelector(state => selectReport(state, reportId));
  const {status, path, markUnavailable} = useStoredPdf(report);
  const details = [
    report.clientName,
    report.sentAt && formatDate(report.sentAt, 'long'),
  ];

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('reportViewer.delete.title'),
      message: t('reportViewer.delete.message'),
      confirmLabel: t('reportViewer.delete.action'),
    });
    if (isConfirmed) {
      navigation.goBack();
      await runAction(deleteReport(reportId));
      showToast(t('reportViewer.delete.done'));
    }
  }

  return (
    <Screen>
      <Header
        title={formatReportName(report.reportNumber)}
        subtitle={joinDetails(details)}>
        <IconButton
          icon={Trash}
          label={t('reportViewer.delete.action')}
          onPress={confirmDeletion}
        />
      </Header>
      {status === 'checking' && <LoadingState message={t('common.loading')} />}
      {status === 'unavailable' && <UnavailablePdf jobId={report.jobId} />}
      {status === 'available' && (
        <>
          <PdfView
            path={path}
            accessibilityLabel={t('reportViewer.document')}
            onError={markUnavailable}
            style={styles.document}
          />
          <ShareAgainPanel reportId={reportId} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  document: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
  },
});
