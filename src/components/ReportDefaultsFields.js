import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {LAYOUTS, PAPERS} from '../domain/schemas';
import {AppText} from './AppText';
import {SegmentedControl} from './SegmentedControl';

const FIELDS = [
  {name: 'defaultPaper', choices: PAPERS, choicesKey: 'common.paper'},
  {name: 'defaultLayout', choices: LAYOUTS, choicesKey: 'common.layout'},
];

/**
 * The default paper size and layout of a business profile.
 * @param {(name: 'defaultPaper' | 'defaultLayout', value: string) => void} props.onChange
 */
export function ReportDefaultsFields({values, onChange}) {
  const {t} = useTranslation();
  return FIELDS.map(({name, choices, choicesKey}) => {
    const label = t(`businessProfile.${name}`);
    return (
      <View key={name} style={styles.field}>
        <AppText variant="label">{label}</AppText>
        <SegmentedControl
          label={label}
          options={choices.map(value => ({
            value,
            label: t(`${choicesKey}.${value}`),
          }))}
          value={values[name]}
          onChange={value => onChange(name, value)}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
