import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {useLayout} from '../../components/useLayout';
import {spacing} from '../../theme';
import {ColorPicker} from './ColorPicker';
import {ToolPicker} from './ToolPicker';

/** Below this window height, Save shares a row with the colours to leave room for the photo. */
const MIN_STACKED_HEIGHT = 700;

export function AnnotationControls({
  tool,
  color,
  isSaving,
  onToolChange,
  onColorChange,
  onSave,
}) {
  const {t} = useTranslation();
  const {height, isLandscape, hasLargeText} = useLayout();
  const isCompact =
    height < MIN_STACKED_HEIGHT && !isLandscape && !hasLargeText;
  return (
    <>
      <ToolPicker value={tool} onChange={onToolChange} />
      <View style={[styles.group, isCompact && styles.row]}>
        <ColorPicker value={color} onChange={onColorChange} />
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={onSave}
          style={isCompact && styles.compactButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  compactButton: {flexGrow: 2, minWidth: 88},
});
