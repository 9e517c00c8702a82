import {common, dates, errors, limits, validation} from './common';
import {clientForms} from './clientForms';
import {home, jobCard, welcome} from './home';
import {newJob} from './newJob';
import {businessProfile, licences, settings} from './settings';
import {annotate, camera, photos, photoViewer} from './photos';
import {recovery, storage} from './storage';
import {starterContent} from './starterContent';
import {unlock} from './unlock';

export const english = {
  annotate,
  camera,
  common,
  dates,
  errors,
  home,
  businessProfile,
  clientForms,
  jobCard,
  licences,
  newJob,
  settings,
  welcome,
  limits,
  photos,
  photoViewer,
  recovery,
  starterContent,
  storage,
  unlock,
  validation,
};
