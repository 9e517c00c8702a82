import FileCheck from 'lucide-react-native/icons/file-check';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {Header} from '../../components/Header';
import {NoSearchResults} from '../../components/NoSearchResults';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SearchField} from '../../components/SearchField';
import {useSearch} from '../../hooks/useSearch';
import {formatReportName} from '../../report/message';
import {selectSortedReports} from '../../store/reportSelectors';
import {selectJob} from '../../store/selectors';
import {spacing} from '../../theme';
import {groupBy} from '../../utils/collections';
import {formatDayHeading, toCalendarDate} from '../../utils/dates';
import {ReportRow} from './ReportRow';

const MIN_SEARCHABLE_COUNT = 6;

const getSearchTexts = report => [
  report.clientName,
  report.propertyLabel,
  report.recipientEmail,
  formatReportName(report.reportNumber),
];

const UNDATED = 'undated';

function groupByDay(reports) {
  const groups = groupBy(reports, ({sentAt}) =>
    sentAt ? toCalendarDate(sentAt) : UNDATED,
  );
  return Array.from(groups, ([title, items]) => ({title, items}));
}

/** Lists every sent report, or those of `route.params.jobId`. */
export function ReportHistoryScreen({navigation, route}) {
  const {t} = useTranslation();
  const jobId = route.params?.jobId;
  const job = useSelector(state => jobId && selectJob(state, jobId));
  const allReports = useSelector(selectSortedReports);
  const reports = useMemo(
    () =>
      jobId ? allReports.filter(report => report.jobId === jobId) : allReports,
    [allReports, jobId],
  );
  const {query, setQuery, results} = useSearch(reports, getSearchTexts);
  const groups = useMemo(() => groupByDay(results), [results]);

  function renderContent() {
    if (reports.length === 0) {
      return (
        <>
          <ScreenScrollView>
            <EmptyState
              icon={FileCheck}
              title={t('reportHistory.empty.title')}
              message={t('reportHistory.empty.message')}
            />
          </ScreenScrollView>
          <ActionPanel>
            <Button
              label={t(`reportHistory.empty.${job ? 'preview' : 'home'}`)}
              onPress={() =>
                job
                  ? navigation.replace('ReportPreview', {jobId})
                  : navigation.popToTop()
              }
            />
          </ActionPanel>
        </>
      );
    }
    if (results.length === 0) {
      return <NoSearchResults message={t('reportHistory.noMatch')} />;
    }
    return (
      <GroupedList
        groups={groups}

        formatTitle={date =>
          date === UNDATED ? t('reportHistory.undated') : formatDayHeading(date)
        }
        scrollResetKey={query}
        renderItem={report => (
          <ReportRow
            report={report}
            onPress={() =>
              navigation.navigate('ReportViewer', {reportId: report.id})
            }
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('reportHistory.title')} subtitle={job?.title} />
      {(reports.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField
          label={t('reportHistory.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});
