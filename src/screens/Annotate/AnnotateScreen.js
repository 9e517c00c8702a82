import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {resizeJobPhotos} from '../../actions/photoResizing';
import {Header} from '../../components/Header';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {UnreadablePhoto} from '../../components/UnreadablePhoto';
import {getPhoto} from '../../domain/photos';
import {useDisplayUri} from '../../hooks/useLibrary';
import {usePhotoSize} from '../../hooks/usePhotoSize';
import {selectJob, selectJobAnnotation} from '../../store/selectors';
import {AnnotationEditor} from './AnnotationEditor';

const NO_SHAPES = [];

/** Route parameters: `{jobId, target}`. */
export function AnnotateScreen({route}) {
  const {jobId, target} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const getDisplayUri = useDisplayUri();
  const uri = useSelector(
    state => getPhoto(selectJob(state, jobId), target)?.uri,
  );
  const annotation = useSelector(state =>
    selectJobAnnotation(state, jobId, uri),
  );

  // Marks are drawn on the resized photo, which is upright and has its final size.
  const [isResized, setIsResized] = useState(false);
  useEffect(() => {
    dispatch(resizeJobPhotos(jobId)).then(() => setIsResized(true));
  }, [dispatch, jobId]);
  const {size, isUnreadable} = usePhotoSize(isResized ? uri : null);

  if (uri && size) {
    return (
      <AnnotationEditor
        jobId={jobId}
        target={target}
        uri={getDisplayUri(uri)}
        photoSize={size}
        savedShapes={annotation?.shapes ?? NO_SHAPES}
      />
    );
  }
  return (
    <Screen background="cameraBackground">
      <Header isModal title={t('annotate.title')} />
      {isUnreadable || !uri ? (
        <UnreadablePhoto />
      ) : (
        <LoadingState message={t('annotate.loading')} />
      )}
    </Screen>
  );
}
