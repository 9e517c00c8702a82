import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {NoSearchResults} from '../../components/NoSearchResults';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {useSearch} from '../../hooks/useSearch';
import {selectJobEntries} from '../../store/listSelectors';
import {HomeListHeader} from './HomeListHeader';
import {HomeTitleBar} from './HomeTitleBar';
import {JobList} from './JobList';
import {JobSearchBar} from './JobSearchBar';
import {useWelcomeSheet} from './useWelcomeSheet';

function getSearchTexts({job, client, property}) {
  return [client?.name, property?.label, property?.addressText, job.title];
}

export function HomeScreen({navigation}) {
  const {t} = useTranslation();
  const entries = useFocusedSelector(selectJobEntries);
  const {query, setQuery, results} = useSearch(entries, getSearchTexts);
  const [isSearching, setIsSearching] = useState(false);
  useWelcomeSheet();

  function closeSearch() {
    setQuery('');
    setIsSearching(false);
  }

  if (isSearching) {
    return (
      <Screen>
        <JobSearchBar
          query={query}
          onChangeQuery={setQuery}
          onClose={closeSearch}
        />
        {results.length > 0 ? (
          <JobList scrollResetKey={query} entries={results} />
        ) : (
          <NoSearchResults message={t('home.noResultsMessage')} />
        )}
      </Screen>
    );
  }

  const hasJobs = entries.length > 0;
  return (
    <Screen>
      <HomeTitleBar canSearch={hasJobs} onSearch={() => setIsSearching(true)} />
      {hasJobs ? (
        <JobList
          // The key returns the list to the top, where a new job appears.
          key={entries[0].job.id}
          entries={entries}
          header={<HomeListHeader />}
        />
      ) : (
        <ScreenScrollView isFullWidth contentContainerStyle={styles.empty}>
          <HomeListHeader />
          <EmptyState
            icon={Camera}
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
          />
        </ScreenScrollView>
      )}
      <ActionPanel>
        <Button
          icon={Plus}
          label={t('home.newJob')}
          onPress={() => navigation.navigate('NewJob')}
        />
      </ActionPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: {paddingTop: 0},
});
