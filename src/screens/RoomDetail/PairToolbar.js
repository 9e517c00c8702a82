import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {useSheets} from '../../components/sheets/useSheets';
import {Touchable} from '../../components/Touchable';
import {labelSchema} from '../../domain/fieldSchemas';
import {deletePhotoPairs, setPairLabel} from '../../domain/photoPairs';
import {PHOTO_SLOTS} from '../../domain/schemas';
import {useEditJob} from '../../hooks/useEditJob';
import {usePhotoActions} from '../../hooks/usePhotoActions';
import {spacing} from '../../theme';

/** @param {string} props.position Such as "Pair 1 of 2". */
export function PairToolbar({jobId, pair, position, onAddPair}) {
  const {t} = useTranslation();
  const {confirm, openMenu, promptText} = useSheets();
  const {applyEdit, submitEdit} = useEditJob(jobId);
  const {removePhoto} = usePhotoActions(jobId);
  const filledSlots = PHOTO_SLOTS.filter(slot => pair[`${slot}Uri`]);
  const labelAction = t(
    pair.label ? 'roomDetail.pair.editLabel' : 'roomDetail.pair.addLabel',
  );

  const promptLabel = () =>
    promptText({
      title: labelAction,
      label: t('roomDetail.pair.label'),
      placeholder: t('roomDetail.pair.labelPlaceholder'),
      schema: labelSchema,
      initialText: pair.label,
      onSubmit: label => submitEdit(setPairLabel, {pairId: pair.id, label}),
    });

  async function deletePair() {
    const isConfirmed =
      filledSlots.length === 0 ||
      (await confirm({
        title: t('roomDetail.pair.deleteTitle'),
        message: t('roomDetail.pair.deleteMessage', {
          count: filledSlots.length,
        }),
        confirmLabel: t('roomDetail.pair.delete'),
      }));
    if (isConfirmed) {
      applyEdit(deletePhotoPairs, {pairIds: [pair.id]});
    }
  }

  const openPairMenu = () =>
    openMenu({
      title: pair.label || position,
      items: [
        {label: labelAction, icon: Tag, onPress: promptLabel},
        ...filledSlots.map(slot => ({
          label: t('roomDetail.slot.remove', {slot: t(`common.slot.${slot}`)}),
          icon: ImageMinus,
          isDestructive: true,
          onPress: () => removePhoto({pairId: pair.id, slot}),
        })),
        {
          label: t('roomDetail.pair.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: deletePair,
        },
      ],
    });

  return (
    <View style={styles.toolbar}>
      <Touchable onPress={promptLabel} style={styles.label}>
        <AppText
          variant="label"
          color={pair.label ? 'text' : 'textMuted'}
          numberOfLines={2}>
          {pair.label || labelAction}
        </AppText>
        <AppText variant="caption" color="textMuted" aria-live="polite">
          {position}
        </AppText>
      </Touchable>
      <Button
        variant="text"
        isCompact
        icon={Plus}
        label={t('roomDetail.pair.add')}
        onPress={onAddPair}
        style={styles.addButton}
      />
      <IconButton
        icon={EllipsisVertical}
        color="textMuted"
        label={t('roomDetail.pair.actions')}
        onPress={openPairMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  label: {flex: 1, justifyContent: 'center'},
  addButton: {maxWidth: '45%', gap: spacing.xs, paddingRight: 0},
});
