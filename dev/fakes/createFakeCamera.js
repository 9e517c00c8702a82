import fs from 'node:fs';
import {getSamplePhotoPath} from '../sampleData/sampleImages';
import {SCENE_NAMES} from '../sampleScenes';
import {Access} from './faultInjector';

/** The order of a visit: every room untidy, then every room clean. */
export const CAMERA_SCENES = [false, true].flatMap(isClean =>
  SCENE_NAMES.map(sceneName => ({sceneName, isClean})),
);

/** The hardware behind the preview's `CameraView`. */
export function createFakeCamera({sandbox, injector}) {
  const listeners = new Set();
  let state = {sceneIndex: 0, isAvailable: true, hasTorch: true};

  const getState = () => ({...state, scene: CAMERA_SCENES[state.sceneIndex]});

  function updateState(changes) {
    state = {...state, ...changes};
    listeners.forEach(listener => listener(getState()));
  }

  async function capturePhoto({orientation = 'portrait'} = {}) {
    const {scene, sceneIndex} = getState();
    updateState({sceneIndex: (sceneIndex + 1) % CAMERA_SCENES.length});
    const photoPath = await getSamplePhotoPath({...scene, orientation});
    return sandbox.writeCacheFile('.jpg', fs.readFileSync(photoPath));
  }

  return {
    capturePhoto: injector.defineOperation(
      'camera.capturePhoto',
      Access.WRITE,
      capturePhoto,
    ),
    /** Calls `listener` now and on each change; returns its unsubscriber. */
    subscribe(listener) {
      listeners.add(listener);
      listener(getState());
      return () => listeners.delete(listener);
    },
    getState,
    setSceneIndex: sceneIndex => updateState({sceneIndex}),
    setAvailable: isAvailable => updateState({isAvailable}),
    setHasTorch: hasTorch => updateState({hasTorch}),
  };
}
