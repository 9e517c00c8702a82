import {common, dates, errors, limits, validation} from './common';
import {home} from './home';
import {annotate, camera, photos, photoViewer} from './photos';
import {recovery, storage} from './storage';
import {starterContent} from './starterContent';

export const english = {
  annotate,
  camera,
  common,
  dates,
  errors,
  home,
  limits,
  photos,
  photoViewer,
  recovery,
  starterContent,
  storage,
  validation,
};
