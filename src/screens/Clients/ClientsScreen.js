import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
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
import {getClientSearchTexts} from '../../domain/clients';
import {useClientForms} from '../../hooks/useClientForms';
import {useSearch} from '../../hooks/useSearch';
import {selectClientsByName} from '../../store/listSelectors';
import {spacing} from '../../theme';
import {ClientRow} from './ClientRow';

export function ClientsScreen({navigation}) {
  const {t} = useTranslation();
  const {openClientForm} = useClientForms();
  const clients = useSelector(selectClientsByName);
  const {query, setQuery, results} = useSearch(clients, getClientSearchTexts);
  const hasClients = clients.length > 0;

  const openClient = clientId =>
    navigation.navigate('ClientDetail', {clientId});

  async function addClient() {
    const clientId = await openClientForm({
      name: results.length === 0 ? query.trim() : '',
    });
    if (clientId) {
      setQuery('');
      openClient(clientId);
    }
  }

  return (
    <Screen>
      <Header
        title={t('clients.title')}
        subtitle={hasClients && t('clients.count', {count: clients.length})}
      />
      {hasClients ? (
        <>
          <SearchField
            label={t('clients.search')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          {results.length === 0 ? (
            <NoSearchResults message={t('clients.noResultsMessage')} />
          ) : (
            <GroupedList
              scrollResetKey={query}
              groups={[{items: results}]}
              renderItem={client => (
                <ClientRow
                  client={client}
                  onPress={() => openClient(client.id)}
                />
              )}
            />
          )}
        </>
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={UsersRound}
            title={t('clients.emptyTitle')}
            message={t('clients.emptyMessage')}
          />
        </ScreenScrollView>
      )}
      <ActionPanel>
        <Button
          icon={UserPlus}
          label={t('clientForms.newClient')}
          onPress={addClient}
        />
      </ActionPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
