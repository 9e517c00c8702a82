import DoorOpen from 'lucide-react-native/icons/door-open';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {selectReportSource} from '../../actions/reports/sendSelectors';
import {useBusinessProfile} from '../../hooks/useBusinessProfile';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {selectLastReport} from '../../store/reportSelectors';
import {PreviewProblem} from './PreviewProblem';
import {ReportPreview} from './ReportPreview';

/** A job that was sent before opens as it was sent, so that sending it again is free. */
function useReportFormat(jobId) {
  const store = useStore();
  const {defaultPaper, defaultLayout} = useBusinessProfile();
  const [chosenFormat, setFormat] = useState(() =>
    selectLastReport(store.getState(), jobId),
  );
  const format = {
    paper: chosenFormat?.paper ?? defaultPaper,
    layout: chosenFormat?.layout ?? defaultLayout,
  };
  return [format, setFormat];
}

export function ReportPreviewScreen({navigation, route}) {
  const {t} = useTranslation();
  const {jobId} = route.params;
  const source = useFocusedSelector(state => selectReportSource(state, jobId));
  const [format, setFormat] = useReportFormat(jobId);
  const [attemptIndex, setAttemptIndex] = useState(0);

  if (!source) {
    return null;
  }
  if (source.content.rooms.length === 0) {
    return (
      <PreviewProblem
        icon={DoorOpen}
        title={t('reportPreview.noRooms.title')}
        message={t('reportPreview.noRooms.message')}
        actionLabel={t('reportPreview.noRooms.action')}
        onAction={() => navigation.popTo('JobDetail', {jobId})}
      />
    );
  }
  return (
    <ReportPreview
      key={attemptIndex}
      source={source}
      format={format}
      onFormatChange={setFormat}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}
