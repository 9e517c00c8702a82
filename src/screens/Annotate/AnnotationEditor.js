import {useNavigation} from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {saveAnnotation} from '../../actions/annotations';
import {AppText} from '../../components/AppText';
import {AspectFitView} from '../../components/AspectFitView';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {PhotoWorkspace} from '../../components/PhotoWorkspace';
import {useSheets} from '../../components/sheets/useSheets';
import {showErrorToast} from '../../components/toast';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {SHAPE_COLORS, SHAPE_TYPES} from '../../domain/annotations';
import {nameSchema} from '../../domain/fieldSchemas';
import {sizes, spacing} from '../../theme';
import {AnnotationControls} from './AnnotationControls';
import {DrawingCanvas} from './DrawingCanvas';
import {PhotoFlattener} from './PhotoFlattener';
import {useShapeHistory} from './useShapeHistory';

/** @param {string} props.uri The display URI of the original photo. */
export function AnnotationEditor({jobId, target, uri, photoSize, savedShapes}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {promptText} = useSheets();
  const {shapes, setShapes, undo, canUndo, hasChanges} =
    useShapeHistory(savedShapes);
  const allowLeaving = useDiscardGuard(hasChanges);
  const [tool, setTool] = useState(SHAPE_TYPES[0]);
  const [color, setColor] = useState(SHAPE_COLORS[0]);
  const [isSaving, setIsSaving] = useState(false);

  function changeShapes(nextShapes) {
    try {
      setShapes(nextShapes);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function placeLabel(point) {
    promptText({
      title: t('annotate.labelTitle'),
      label: t('annotate.labelField'),
      placeholder: t('annotate.labelPlaceholder'),
      submitLabel: t('common.add'),
      schema: nameSchema,
      onSubmit: text =>
        setShapes([...shapes, {type: 'text', color, points: [point], text}]),
    });
  }

  function failSave(error) {
    setIsSaving(false);
    showErrorToast(error);
  }

  async function storeShapes(flattenedPath) {
    // The user may have discarded the changes while the copy was being made.
    if (!navigation.isFocused()) {
      return;
    }
    try {
      await dispatch(saveAnnotation({jobId, target, shapes, flattenedPath}));
    } catch (error) {
      failSave(error);
      return;
    }
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function saveShapes() {
    if (!hasChanges) {
      navigation.goBack();
      return;
    }
    setIsSaving(true);
    if (shapes.length === 0) {
      storeShapes();
    }
  }

  const header = (
    <Header isModal title={t('annotate.title')}>
      <IconButton
        icon={Undo2}
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={undo}
      />
      <Button
        isCompact
        variant="text"
        label={t('annotate.clear')}
        isDisabled={shapes.length === 0}
        onPress={() => setShapes([])}
      />
    </Header>
  );
  const controls = (
    <AnnotationControls
      tool={tool}
      color={color}
      isSaving={isSaving}
      onToolChange={setTool}
      onColorChange={setColor}
      onSave={saveShapes}
    />
  );
  return (
    <View style={[styles.fill, isSaving && styles.locked]}>
      {isSaving && shapes.length > 0 && (
        <PhotoFlattener
          uri={uri}
          shapes={shapes}
          photoSize={photoSize}
          onCapture={storeShapes}
          onError={failSave}
        />
      )}
      <PhotoWorkspace header={header} controls={controls}>
        <AspectFitView aspectRatio={photoSize.width / photoSize.height}>
          {size => (
            <DrawingCanvas
              uri={uri}
              photoSize={photoSize}
              size={size}
              shapes={shapes}
              tool={tool}
              color={color}
              onChange={changeShapes}
              onPlaceLabel={placeLabel}
            />
          )}
        </AspectFitView>
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={sizes.maxPhotoTextFontScale}
          style={styles.hint}>
          {t(`annotate.hints.${tool}`)}
        </AppText>
      </PhotoWorkspace>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  locked: {pointerEvents: 'none'},
  hint: {padding: spacing.sm},
});
