import {useNavigation} from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  selectRepeatedReport,
  selectReportNumber,
} from '../../actions/reports/sendSelectors';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useLayout} from '../../components/useLayout';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {useRetainedRecord} from '../../hooks/useRetainedSelector';
import {useServices} from '../../hooks/useServices';
import {formatByteCount} from '../../utils/formatByteCount';
import {getUserMessage} from '../../utils/UserError';
import {FormatControls} from './FormatControls';
import {PreviewLayout} from './PreviewLayout';
import {PreviewNotices} from './PreviewNotices';
import {PreviewProblem} from './PreviewProblem';
import {ProgressCard} from './ProgressCard';
import {SendActions} from './SendActions';
import {useImageCache} from './useImageCache';
import {useReportPreview} from './useReportPreview';
import {useSendReport} from './useSendReport';

/** The system may end the web view's process while the mail app is in front. */
const MAX_VIEW_RELOAD_COUNT = 2;

/** @param props.source The result of `selectReportSource` for a job with rooms. */
export function ReportPreview({source, format, onFormatChange, onRetry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {HtmlView} = useServices();
  const imageCache = useImageCache();
  const options = {jobId: source.records.job.id, ...format};
  const {startSend, cancelSend, phase} = useSendReport({
    ...options,
    imageCache,
  });
  const currentNumber = useFocusedSelector(state =>
    selectReportNumber(state, options),
  );
  // The counter moves on during a send, while the pages keep their number.
  const reportNumber = useRetainedRecord(
    phase === 'idle' ? currentNumber : null,
  );
  const repeatedReport = useFocusedSelector(state =>
    selectRepeatedReport(state, options),
  );
  const {preview, progress, error, unreadableUris} = useReportPreview({
    source,
    imageCache,
    reportNumber,
    ...format,
  });
  // With large text the format controls would leave no space for the pages.
  const {hasLargeText} = useLayout();
  const [isFormatExpanded, setIsFormatExpanded] = useState(false);
  const [viewErrors, setViewErrors] = useState([]);
  const viewError = viewErrors[MAX_VIEW_RELOAD_COUNT];

  if (error || viewError) {
    return (
      <PreviewProblem
        icon={FileX}
        tone="danger"
        title={t('reportPreview.failedTitle')}
        message={getUserMessage(error ?? viewError)}
        actionLabel={t('common.tryAgain')}
        onAction={onRetry}
      />
    );
  }

  const summary =
    preview &&
    t('reportPreview.summary', {
      count: preview.pageCount,
      size: formatByteCount(preview.estimatedBytes),
    });
  const pages = (
    <>
      {preview && (
        <HtmlView
          key={viewErrors.length}
          path={preview.htmlPath}
          accessibilityLabel={t('reportPreview.pages')}
          onError={newError => setViewErrors([...viewErrors, newError])}
          style={styles.pages}
        />
      )}
      {!preview && phase === 'idle' && (
        <ProgressCard
          title={t('reportPreview.preparing')}
          progress={progress}
          onCancel={navigation.goBack}
        />
      )}
    </>
  );
  return (
    <Screen>
      <Header title={t('reportPreview.title')} subtitle={summary}>
        {hasLargeText && (
          <IconButton
            icon={SlidersHorizontal}
            label={t('reportPreview.format')}
            aria-expanded={isFormatExpanded}
            onPress={() => setIsFormatExpanded(!isFormatExpanded)}
          />
        )}
      </Header>
      <PreviewLayout
        controls={
          <>
            {(!hasLargeText || isFormatExpanded) && (
              <FormatControls format={format} onChange={onFormatChange} />
            )}
            <PreviewNotices source={source} unreadableUris={unreadableUris} />
          </>
        }
        pages={pages}
        actions={
          <SendActions
            isRepeated={Boolean(repeatedReport)}
            isDisabled={!preview || phase !== 'idle'}
            onSend={startSend}
          />
        }
      />
      {phase === 'creating' && (
        <ProgressCard
          title={t('reportPreview.creatingPdf')}
          onCancel={cancelSend}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pages: {flex: 1},
});
