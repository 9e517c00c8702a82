import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {DetailLine} from '../../components/DetailLine';
import {IconTile} from '../../components/IconTile';
import {RoomChips} from '../../components/RoomChips';
import {SectionHeader} from '../../components/SectionHeader';
import {SummaryCard} from '../../components/SummaryCard';
import {spacing} from '../../theme';

const MAX_ROOM_CHIP_COUNT = 12;

export function PropertySummary({property, onEdit, onEditLayout}) {
  const {t} = useTranslation();
  return (
    <View style={styles.summary}>
      <SummaryCard
        leading={<IconTile icon={House} />}
        title={property.label}
        editLabel={t('clientForms.editProperty')}
        onEdit={onEdit}>
        <DetailLine
          icon={MapPin}
          value={property.addressText}
          placeholder={t('properties.noAddress')}
        />
      </SummaryCard>
      <View style={styles.layout}>
        <SectionHeader
          title={t('properties.layout.title')}
          action={{label: t('properties.layout.edit'), onPress: onEditLayout}}
        />
        {property.roomLayout.length > 0 ? (
          <RoomChips
            names={property.roomLayout}
            maxCount={MAX_ROOM_CHIP_COUNT}
          />
        ) : (
          <AppText variant="detail" color="textMuted">
            {t('properties.layout.none')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md},
  layout: {gap: spacing.md},
});
