import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {OptionCard} from '../../components/OptionCard';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {useSheets} from '../../components/sheets/useSheets';
import {colors, spacing} from '../../theme';

/** Closes with the chosen one of `options`. */
function RoomSheet({options, selectedOption, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('issueEditor.room')} onDismiss={onClose}>
      <View role="radiogroup" style={styles.options}>
        {options.map(option => (
          <OptionCard
            key={option.id ?? ''}
            title={option.name}
            isSelected={option === selectedOption}
            onPress={() => onClose(option)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

/** `roomId` is null for an issue of the whole property. */
export function RoomField({job, roomId, onChange}) {
  const {t} = useTranslation();
  const {openSheet} = useSheets();
  const options = [{id: null, name: t('issueEditor.noRoom')}, ...job.rooms];
  const selectedOption = options.find(option => option.id === roomId);

  async function chooseRoom() {
    const option = await openSheet(RoomSheet, {options, selectedOption});
    if (option) {
      onChange(option.id);
    }
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('issueEditor.room')}</AppText>
      <ListRow
        title={selectedOption.name}
        aria-label={t('issueEditor.roomLabel', {name: selectedOption.name})}
        trailing={<Icon icon={ChevronDown} color="textMuted" />}
        onPress={chooseRoom}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  control: {minHeight: 52, borderColor: colors.controlBorder},
  options: {gap: spacing.sm},
});
