import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useStore} from 'react-redux';

import {saveLibraryPhoto} from '../../actions/libraryPhotos';
import {saveCameraPhoto} from '../../actions/photos';
import {showToast} from '../../components/toast';
import {getPhotoRoomName} from '../../domain/photoDescriptions';
import {addPhotoPair} from '../../domain/photoPairs';
import {getPhotoOwner} from '../../domain/photos';
import {useEditJob} from '../../hooks/useEditJob';
import {usePickLibraryPhotos} from '../../hooks/usePickLibraryPhotos';
import {selectJob} from '../../store/selectors';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {getUserMessage} from '../../utils/UserError';
import {
  failShot,
  finishShot,
  getCurrentTarget,
  INITIAL_SESSION,
  skipTarget,
  startShot,
} from './captureSession';

/**
 * Assigns each shot its slot at the moment of the tap, then captures and stores
 * the shots in that order.
 * @param {{slot?: string, target?: object}} scope Every empty slot of a kind, or one target.
 */
export function useCaptureSession(job, scope) {
  const {t} = useTranslation();
  const store = useStore();
  const dispatch = useDispatch();
  const {applyEdit} = useEditJob(job.id);
  const pickLibraryPhotos = usePickLibraryPhotos();
  const [enqueueShot] = useState(createTaskQueue);
  const [session, setSession] = useState(INITIAL_SESSION);
  // Two taps can arrive between renders, so handlers read the ref and the store.
  const sessionRef = useRef(session);
  const jobId = job.id;

  function updateSession(transformSession) {
    sessionRef.current = transformSession(sessionRef.current);
    setSession(sessionRef.current);
  }

  function setSessionFields(fields) {
    updateSession(current => ({...current, ...fields}));
  }

  /** Wraps `handler` so that it receives the current target, and does nothing without one. */
  const withTarget =
    handler =>
    (...args) => {
      const latestJob = selectJob(store.getState(), jobId);
      const target = getCurrentTarget(latestJob, sessionRef.current, scope);
      return target ? handler(target, ...args) : undefined;
    };

  async function runShot(target, savePhoto) {
    const isRetake = sessionRef.current.isRetaking;
    updateSession(current => startShot(current, target));
    try {
      await enqueueShot(savePhoto);
      updateSession(finishShot);
    } catch (error) {
      updateSession(current => failShot(current, {target, isRetake}));
      const name = getPhotoRoomName(job, target);
      const reason = getUserMessage(error);
      showToast(t('camera.saveFailed', {name, reason}), {type: 'error'});
    }
  }

  function takePhoto(target, camera) {
    runShot(target, async () => {
      const path = await camera.capturePhoto();
      await dispatch(saveCameraPhoto({jobId, target, path}));
    });
  }

  /** @param {Function} [onUseCamera] Offered when the library is denied. */
  async function pickPhoto(target, onUseCamera) {
    const [photo] = await pickLibraryPhotos({onUseCamera});
    if (photo) {
      runShot(target, () =>
        dispatch(saveLibraryPhoto({jobId, target, path: photo.path})),
      );
    }
  }

  /** Appends a pair to the room of `target`. */
  function addPair(target) {
    const {roomId} = getPhotoOwner(job, target);
    setSessionFields({isRetaking: false});
    applyEdit(addPhotoPair, {roomId});
  }

  const currentTarget = getCurrentTarget(job, session, scope);
  const isEnding = session.isClosing || !currentTarget;
  const hasPendingShots = session.pendingCount > 0;
  return {
    currentTarget,
    lastTarget: session.lastTarget,
    isRetaking: session.isRetaking,
    isEnding,
    hasPendingShots,
    isFinished: isEnding && !hasPendingShots,
    takePhoto: withTarget(takePhoto),
    pickPhoto: withTarget(pickPhoto),
    skip: withTarget(target =>
      updateSession(current => skipTarget(current, target)),
    ),
    addPair,
    toggleRetake: () => setSessionFields({isRetaking: !session.isRetaking}),
    close: () => setSessionFields({isClosing: true}),
  };
}
