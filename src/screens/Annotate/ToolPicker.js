import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Signature from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {SHAPE_TYPES} from '../../domain/annotations';
import {colors, radius, spacing} from '../../theme';

const ICONS = {arrow: MoveUpRight, circle: Circle, line: Signature, text: Type};
const MAX_LABEL_FONT_SCALE = 1.5;

export function ToolPicker({value, onChange}) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('annotate.tool')} style={styles.row}>
      {SHAPE_TYPES.map(type => {
        const isSelected = type === value;
        const color = isSelected ? 'accentText' : 'text';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.tool, isSelected && styles.selectedTool]}>
            <Icon icon={ICONS[type]} color={color} />
            <AppText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {t(`annotate.tools.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  selectedTool: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
});
