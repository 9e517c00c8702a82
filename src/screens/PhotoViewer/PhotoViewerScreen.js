import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {AspectFitView} from '../../components/AspectFitView';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {LoadingState} from '../../components/LoadingState';
import {PhotoWorkspace} from '../../components/PhotoWorkspace';
import {SegmentedControl} from '../../components/SegmentedControl';
import {UnreadablePhoto} from '../../components/UnreadablePhoto';
import {
  getCaptureText,
  getPhotoKindName,
  getPhotoRoomName,
} from '../../domain/photoDescriptions';
import {getPhoto} from '../../domain/photos';
import {useDisplayUri} from '../../hooks/useLibrary';
import {usePhotoActions} from '../../hooks/usePhotoActions';
import {usePhotoSize} from '../../hooks/usePhotoSize';
import {useRetainedSelector} from '../../hooks/useRetainedSelector';
import {selectJob} from '../../store/selectors';
import {colors, sizes} from '../../theme';
import {ZoomablePhoto} from './ZoomablePhoto';

const VERSIONS = ['annotated', 'original'];

function PhotoArea({uri, label, size, isUnreadable}) {
  const {t} = useTranslation();
  if (isUnreadable) {
    return <UnreadablePhoto />;
  }
  if (!size) {
    return <LoadingState message={t('common.loading')} />;
  }
  return (
    <AspectFitView aspectRatio={size.width / size.height}>
      {(fittedSize, bounds) => (
        <ZoomablePhoto
          uri={uri}
          label={label}
          size={fittedSize}
          bounds={bounds}
        />
      )}
    </AspectFitView>
  );
}

/** Route parameters: `{jobId, target}`, where `target` holds a photo. */
export function PhotoViewerScreen({navigation, route}) {
  const {jobId, target} = route.params;
  const {t} = useTranslation();
  const getDisplayUri = useDisplayUri();
  const {annotatePhoto, replacePhoto, removePhoto} = usePhotoActions(jobId);
  // Keeps the last job that had the photo, for the animation after Remove.
  const job = useRetainedSelector(state => {
    const storedJob = selectJob(state, jobId);
    return storedJob && getPhoto(storedJob, target) && storedJob;
  });
  const photo = getPhoto(job, target);
  const [version, setVersion] = useState(VERSIONS[0]);
  const uri = version === 'original' ? photo.uri : photo.displayedUri;
  const {size, isUnreadable} = usePhotoSize(uri);
  const roomName = getPhotoRoomName(job, target);
  const kindName = getPhotoKindName(target);
  const captureText = getCaptureText(photo.metadata);

  async function removeAndClose() {
    if ((await removePhoto(target)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function openAnnotate() {
    setVersion('annotated');
    annotatePhoto(target);
  }

  const header = (
    <Header isModal title={roomName} subtitle={kindName}>
      <IconButton
        icon={Trash}
        label={t('photoViewer.remove')}
        onPress={removeAndClose}
      />
    </Header>
  );
  const controls = (
    <>
      {captureText && (
        <AppText
          variant="detail"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={sizes.maxPhotoTextFontScale}>
          {captureText}
        </AppText>
      )}
      {photo.annotatedUri && (
        <SegmentedControl
          label={t('photoViewer.version')}
          options={VERSIONS.map(value => ({
            value,
            label: t(`photoViewer.${value}`),
          }))}
          value={version}
          onChange={setVersion}
          style={styles.versions}
        />
      )}
      <ButtonRow>
        <Button
          variant={isUnreadable ? 'primary' : 'secondary'}
          icon={RefreshCw}
          label={t('photoViewer.replace')}
          onPress={() => replacePhoto(target)}
        />
        {!isUnreadable && (
          <Button
            icon={Pencil}
            label={t('photoViewer.annotate')}
            onPress={openAnnotate}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <PhotoWorkspace header={header} controls={controls}>
      <PhotoArea
        key={photo.uri}
        uri={getDisplayUri(uri)}
        label={`${roomName}, ${kindName}`}
        size={size}
        isUnreadable={isUnreadable}
      />
    </PhotoWorkspace>
  );
}

const styles = StyleSheet.create({
  versions: {backgroundColor: colors.background},
});
