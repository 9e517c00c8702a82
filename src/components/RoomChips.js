import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from './Chip';

/** Shows at most `maxCount` chips. When `names` has more, the last chip counts the hidden ones. */
export function RoomChips({names, maxCount}) {
  const {t} = useTranslation();
  const shownCount = names.length > maxCount ? maxCount - 1 : names.length;
  const hiddenCount = names.length - shownCount;
  return (
    <View style={styles.chips}>
      {names.slice(0, shownCount).map((name, index) => (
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
