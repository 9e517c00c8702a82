import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {deleteClient} from '../../actions/clients';
import {ActionPanel} from '../../components/ActionPanel';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {DetailLine} from '../../components/DetailLine';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SummaryCard} from '../../components/SummaryCard';
import {useClientForms} from '../../hooks/useClientForms';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {useRecordMenu} from '../../hooks/useRecordMenu';
import {useRetainedSelector} from '../../hooks/useRetainedSelector';
import {
  selectClientJobs,
  selectClientProperties,
} from '../../store/listSelectors';
import {selectClient} from '../../store/selectors';
import {spacing} from '../../theme';
import {ClientRecordList} from './ClientRecordList';

export function ClientDetailScreen({navigation, route}) {
  const {clientId} = route.params;
  const {t} = useTranslation();
  const {openClientForm, openPropertyForm} = useClientForms();
  const client = useRetainedSelector(state => selectClient(state, clientId));
  const properties = useFocusedSelector(state =>
    selectClientProperties(state, clientId),
  );
  const jobs = useFocusedSelector(state => selectClientJobs(state, clientId));
  const hasProperties = properties.length > 0;

  const editClient = () => openClientForm(client);
  const addProperty = () => openPropertyForm({clientId});
  const openMenu = useRecordMenu({
    name: client.name,
    editLabel: t('clientForms.editClient'),
    onEdit: editClient,
    deleteLabel: t('clients.delete'),
    deleteAction: deleteClient(clientId),
    dependents: {properties, jobs},
  });

  function startJob() {
    const propertyId = properties.length === 1 ? properties[0].id : undefined;
    navigation.navigate('NewJob', {clientId, propertyId});
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <SummaryCard
        leading={<Avatar name={client.name} />}
        title={client.name}
        editLabel={t('clientForms.editClient')}
        onEdit={editClient}>
        <DetailLine
          icon={Mail}
          value={client.email}
          placeholder={t('clients.noEmail')}
        />
        <DetailLine
          icon={Phone}
          value={client.phone}
          placeholder={t('clients.noPhone')}
        />
      </SummaryCard>
      {hasProperties && (
        <SectionHeader
          title={t('clients.properties')}
          action={{
            icon: Plus,
            label: t('clients.addProperty'),
            onPress: addProperty,
          }}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <Header title={t('clients.detailTitle')}>
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={openMenu}
        />
      </Header>
      <ClientRecordList
        header={listHeader}
        properties={properties}
        jobs={jobs}
      />
      <ActionPanel>
        {hasProperties ? (
          <Button icon={Plus} label={t('home.newJob')} onPress={startJob} />
        ) : (
          <Button
            icon={HousePlus}
            label={t('clients.addProperty')}
            onPress={addProperty}
          />
        )}
      </ActionPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
