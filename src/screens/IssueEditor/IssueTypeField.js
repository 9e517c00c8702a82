import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ISSUE_TYPE_APPEARANCE} from '../../components/issueTypeAppearance';
import {useLayout} from '../../components/useLayout';
import {ISSUE_TYPES} from '../../domain/schemas';
import {colors, sizes, spacing, tones} from '../../theme';

export function IssueTypeField({value, onChange}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={t('issueEditor.type')}
      style={styles.grid}>
      {ISSUE_TYPES.map(type => {
        const {icon, tone} = ISSUE_TYPE_APPEARANCE[type];
        const isSelected = type === value;
        return (
          <View key={type} style={hasLargeText ? styles.fullCell : styles.cell}>
            <Card
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[styles.option, isSelected && styles.selectedOption]}>
              <Icon icon={icon} color={tones[tone].color} />
              <AppText variant="label" style={styles.label}>
                {t(`common.issueType.${type}`)}
              </AppText>
              {isSelected && (
                <Icon icon={CircleCheck} color="accent" size={18} />
              )}
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, flexBasis: '40%'},
  fullCell: {width: '100%'},
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.selectedSurface,
  },
  label: {flex: 1, minWidth: 0},
});
