import House from 'lucide-react-native/icons/house';
import HousePlus from 'lucide-react-native/icons/house-plus';
import {useMemo} from 'react';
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
import {readableColumn, spacing} from '../../theme';
import {ChoiceRow} from './ChoiceRow';
import {StepHeading} from './StepHeading';

const getPropertyId = property => property.id;

export function PropertyStep({client, selectedId, onChoose}) {
  const {t} = useTranslation();
  const {openPropertyForm} = useClientForms();
  const properties = useSelector(state =>
    selectClientProperties(state, client.id),
  );
  const groups = useMemo(() => [{items: properties}], [properties]);
  const isEmpty = properties.length === 0;

  async function addProperty() {
    const propertyId = await openPropertyForm({clientId: client.id});
    if (propertyId) {
      onChoose(propertyId);
    }
  }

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
            title={t('newJob.property.emptyTitle')}
            message={t('newJob.property.emptyMessage')}
          />
        </ScreenScrollView>
      ) : (
        <View style={styles.column}>
          <GroupedList
            isSingleColumn
            groups={groups}
            getItemKey={getPropertyId}
            ListHeaderComponent={heading}
            ListHeaderComponentStyle={styles.heading}
            renderItem={property => (
              <ChoiceRow
                icon={House}
                title={property.label}
                subtitle={property.addressText}
                isSelected={property.id === selectedId}
                onPress={() => onChoose(property.id)}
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
