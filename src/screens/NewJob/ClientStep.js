import {useNavigation} from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ActionPanel} from '../../components/ActionPanel';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {NoSearchResults} from '../../components/NoSearchResults';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SearchField} from '../../components/SearchField';
import {useLayout} from '../../components/useLayout';
import {getClientSearchTexts} from '../../domain/clients';
import {useClientForms} from '../../hooks/useClientForms';
import {useSearch} from '../../hooks/useSearch';
import {
  selectClientsByName,
  selectLatestJobByClient,
} from '../../store/listSelectors';
import {readableColumn, spacing} from '../../theme';
import {formatDayHeading} from '../../utils/dates';
import {ChoiceRow} from './ChoiceRow';
import {groupRecentClients} from './groupRecentClients';
import {StepHeading} from './StepHeading';

export function ClientStep({selectedId, onSelect}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openClientForm} = useClientForms();
  const {hasLargeText} = useLayout();
  const clients = useSelector(selectClientsByName);
  const latestJobs = useSelector(selectLatestJobByClient);
  const {query, setQuery, results} = useSearch(clients, getClientSearchTexts);
  const groups = useMemo(
    () => groupRecentClients(results, latestJobs),
    [results, latestJobs],
  );

  function chooseClient(clientId) {
    onSelect(clientId);
    navigation.navigate('PropertyStep');
  }

  async function addClient() {
    const clientId = await openClientForm({name: query.trim()});
    if (clientId) {
      chooseClient(clientId);
    }
  }

  function describeClient(client) {
    const latestJob = latestJobs.get(client.id);
    return latestJob
      ? t('newJob.client.lastVisit', {
          date: formatDayHeading(latestJob.visitDate),
        })
      : (client.email ?? client.phone);
  }

  const heading = <StepHeading title={t('newJob.client.title')} />;
  return (
    <>
      {clients.length === 0 ? (
        <ScreenScrollView>
          {heading}
          <EmptyState
            icon={UserRound}
            title={t('clients.emptyTitle')}
            message={t('clients.emptyMessage')}
          />
        </ScreenScrollView>
      ) : (
        <View style={styles.column}>
          <View style={styles.top}>
            {/* The heading does not scroll, so it yields to the keyboard and to large text. */}
            {query === '' && !hasLargeText && heading}
            <SearchField
              label={t('clients.search')}
              value={query}
              onChangeText={setQuery}
              style={styles.search}
            />
          </View>
          {results.length === 0 ? (
            <NoSearchResults message={t('newJob.client.noResultsMessage')} />
          ) : (
            <GroupedList
              scrollResetKey={query}
              isSingleColumn
              groups={groups}
              renderItem={client => (
                <ChoiceRow
                  leading={<Avatar name={client.name} />}
                  title={client.name}
                  subtitle={describeClient(client)}
                  isSelected={client.id === selectedId}
                  onPress={() => chooseClient(client.id)}
                />
              )}
            />
          )}
        </View>
      )}
      <ActionPanel>
        <Button
          variant={results.length === 0 ? 'primary' : 'secondary'}
          icon={UserPlus}
          label={t('clientForms.newClient')}
          onPress={addClient}
        />
      </ActionPanel>
    </>
  );
}

const styles = StyleSheet.create({
  column: {...readableColumn, flex: 1},
  top: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  search: {marginTop: spacing.md},
});
