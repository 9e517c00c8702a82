import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from './Chip';

/** Shows the first `maxCount` room names, and how many more there are. */
export function RoomChips({names, maxCount}) {
  const {t} = useTranslation();
  const hiddenCount = names.length - maxCount;
  return (
    <View style={styles.chips}>
      {names.slice(0, maxCount).map((name, index) => (
        <Chip key={index} label={name} />
      ))}
      {hiddenCount > 0 && (
        <Chip
          tone="accent"
          label={t('templates.moreRooms', {count: hiddenCount})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
