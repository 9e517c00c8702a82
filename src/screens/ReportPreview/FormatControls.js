import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useLayout} from '../../components/useLayout';
import {LAYOUTS, PAPERS} from '../../domain/schemas';
import {spacing} from '../../theme';

const CHOICES = {paper: PAPERS, layout: LAYOUTS};

/** @param {{paper: string, layout: string}} props.format */
export function FormatControls({format, onChange}) {
  const {t} = useTranslation();
  const {isWide, isLandscape, isShort, hasLargeText} = useLayout();
  const hasVisibleLabels = isWide && isLandscape && !isShort;
  const isStacked = hasVisibleLabels || hasLargeText;
  return (
    <View style={[styles.controls, !isStacked && styles.row]}>
      {Object.entries(CHOICES).map(([name, values]) => (
        <Fragment key={name}>
          {hasVisibleLabels && (
            <AppText variant="label">{t(`reportPreview.${name}`)}</AppText>
          )}
          <SegmentedControl
            label={t(`reportPreview.${name}`)}
            options={values.map(value => ({
              value,
              label: t(`common.${name}.${value}`),
            }))}
            value={format[name]}
            onChange={value => onChange({...format, [name]: value})}
            style={styles[name]}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  paper: {flexGrow: 1},
  layout: {flexGrow: 2, flexShrink: 1},
});
