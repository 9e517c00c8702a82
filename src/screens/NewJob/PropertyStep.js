import {useNavigation} from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import HousePlus from 'lucide-react-native/icons/house-plus';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useClientForms} from '../../hooks/useClientForms';
import {selectClientProperties} from '../../store/listSelectors';
import {selectClient} from '../../store/selectors';
import {readableColumn, spacing} from '../../theme';
import {ChoiceRow} from './ChoiceRow';
import {StepHeading} from './StepHeading';

export function PropertyStep({clientId, selectedId, onSelect}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openPropertyForm} = useClientForms();
  const client = useSelector(state => selectClient(state, clientId));
  const properties = useSelector(state =>
    selectClientProperties(state, clientId),
  );
  const isEmpty = properties.length === 0;

  function chooseProperty(propertyId) {
    onSelect(propertyId);
    navigation.navigate('RoomsStep');
  }

  async function addProperty() {
    const propertyId = await openPropertyForm({clientId});
    if (propertyId) {
      chooseProperty(propertyId);
    }
  }

  // A client without properties leaves nothing to choose.
  const addFirstProperty = useEffectEvent(() => isEmpty && addProperty());
  useEffect(() => {
    addFirstProperty();
  }, []);

  const heading = (
    <StepHeading title={t('newJob.property.title')} subtitle={client.name} />
  );
  return (
    <>
      {isEmpty ? (
        <ScreenScrollView>
          {heading}
          <EmptyState
            icon={House}
            title={t('clients.noPropertiesTitle')}
            message={t('clients.noPropertiesMessage')}
          />
        </ScreenScrollView>
      ) : (
        <View style={styles.column}>
          <GroupedList
            isSingleColumn
            groups={[{items: properties}]}
            ListHeaderComponent={heading}
            ListHeaderComponentStyle={styles.heading}
            renderItem={property => (
              <ChoiceRow
                icon={House}
                title={property.label}
                subtitle={property.addressText}
                isSelected={property.id === selectedId}
                onPress={() => chooseProperty(property.id)}
              />
            )}
          />
        </View>
      )}
      <ActionPanel>
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon={HousePlus}
          label={t('clientForms.newProperty')}
          onPress={addProperty}
        />
      </ActionPanel>
    </>
  );
}

const styles = StyleSheet.create({
  column: {...readableColumn, flex: 1},
  heading: {paddingTop: spacing.xs, paddingBottom: spacing.md},
});
