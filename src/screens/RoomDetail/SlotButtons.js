import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {useLayout} from '../../components/useLayout';
import {usePhotoActions} from '../../hooks/usePhotoActions';
import {spacing} from '../../theme';

/** Below this width, a slot's button has room for its label but not for its icon too. */
const BUTTON_ICON_WIDTH = 375;

/** Camera and Library for an empty slot; Replace and Annotate for a filled one. */
export function SlotButtons({jobId, pair, slot, isMainAction}) {
  const {t} = useTranslation();
  const {width, hasLargeText} = useLayout();
  const {annotatePhoto, pickPhoto, replacePhoto, takePhoto} =
    usePhotoActions(jobId);
  const target = {pairId: pair.id, slot};
  const getLabel = name =>
    t(`roomDetail.slot.${name}Label`, {slot: t(`common.slot.${slot}`)});

  const [first, second] = pair[`${slot}Uri`]
    ? [
        {name: 'replace', icon: RefreshCw, runAction: replacePhoto},
        {name: 'annotate', icon: Pencil, runAction: annotatePhoto},
      ]
    : [
        {name: 'camera', icon: Camera, runAction: takePhoto},
        {name: 'library', icon: Images, runAction: pickPhoto},
      ];

  return (
    <View style={[styles.buttons, !hasLargeText && styles.row]}>
      <Button
        isCompact
        variant={isMainAction ? 'primary' : 'secondary'}
        icon={width >= BUTTON_ICON_WIDTH && !hasLargeText && first.icon}
        label={t(`roomDetail.slot.${first.name}`)}
        aria-label={getLabel(first.name)}
        onPress={() => first.runAction(target)}
        style={styles.firstButton}
      />
      <IconButton
        isFilled
        icon={second.icon}
        label={getLabel(second.name)}
        onPress={() => second.runAction(target)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flex: 1, gap: 6},
  row: {flexDirection: 'row'},
  firstButton: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
});
