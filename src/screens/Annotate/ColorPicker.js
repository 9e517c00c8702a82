import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Touchable} from '../../components/Touchable';
import {SHAPE_COLORS} from '../../domain/annotations';
import {colors, markColors, radius} from '../../theme';

export function ColorPicker({value, onChange}) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('annotate.color')} style={styles.row}>
      {SHAPE_COLORS.map(color => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`annotate.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.ring, color === value && styles.selectedRing]}>
          <View
            style={[styles.swatch, {backgroundColor: markColors[color].mark}]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.textStrong},
  swatch: {width: 34, height: 34, borderRadius: radius.full},
});
