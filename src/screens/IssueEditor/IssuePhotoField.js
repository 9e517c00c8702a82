import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {IconButton} from '../../components/IconButton';
import {Photo} from '../../components/Photo';
import {PhotoLabel} from '../../components/PhotoLabel';
import {useSheets} from '../../components/sheets/useSheets';
import {Touchable} from '../../components/Touchable';
import {useLayout} from '../../components/useLayout';
import {getPhoto} from '../../domain/photos';
import {useDisplayUri} from '../../hooks/useLibrary';
import {usePhotoActions} from '../../hooks/usePhotoActions';
import {colors, radius, spacing} from '../../theme';
import {usePhotoSources} from './usePhotoSources';

function SelectedPhoto({job, target, onReplace, onRemove}) {
  const {t} = useTranslation();
  const getDisplayUri = useDisplayUri();
  const {annotatePhoto, viewPhoto} = usePhotoActions(job.id);
  return (
    <>
      <View>
        <Touchable
          aria-label={t('issueEditor.photo.view')}
          onPress={() => viewPhoto(target)}>
          <Photo
            uri={getDisplayUri(getPhoto(job, target).displayedUri)}
            resizeMode="contain"
            style={styles.photo}
          />
        </Touchable>
        {target.slot && <PhotoLabel text={t(`common.slot.${target.slot}`)} />}
        <IconButton
          icon={X}
          label={t('issueEditor.photo.remove')}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          icon={Pencil}
          label={t('issueEditor.photo.annotate')}
          onPress={() => annotatePhoto(target)}
        />
        <Button
          variant="secondary"
          isCompact
          icon={RefreshCw}
          label={t('issueEditor.photo.replace')}
          onPress={onReplace}
        />
      </ButtonRow>
    </>
  );
}

/** @param props.form The result of `useIssueForm`. */
export function IssuePhotoField({job, form}) {
  const {t} = useTranslation();
  const {openMenu} = useSheets();
  const {hasLargeText} = useLayout();
  const sources = usePhotoSources(job, form);

  const chooseSource = () =>
    openMenu({title: t('photos.replace.title'), items: sources});

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('issueEditor.photo.title')}</AppText>
      {form.photoTarget ? (
        <SelectedPhoto
          job={job}
          target={form.photoTarget}
          onReplace={chooseSource}
          onRemove={form.clearPhoto}
        />
      ) : (
        <View style={[styles.sources, !hasLargeText && styles.row]}>
          {sources.map(source => (
            <Button
              key={source.label}
              variant="secondary"
              isCompact
              style={!hasLargeText && styles.tile}
              {...source}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  sources: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  tile: {
    flex: 1,
    flexDirection: 'column',
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
  },
  photo: {
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.photoOverlay,
  },
});
