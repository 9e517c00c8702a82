import {backup} from './backup';
import {common, dates, errors, limits, validation} from './common';
import {clientForms} from './clientForms';
import {clients, properties} from './clients';
import {home, jobCard, welcome} from './home';
import {issueEditor} from './issueEditor';
import {jobDetail} from './jobDetail';
import {newJob} from './newJob';
import {businessProfile, licences, settings} from './settings';
import {annotate, camera, photos, photoViewer} from './photos';
import {report, reportHistory, reportPreview, reportViewer} from './report';
import {recovery, storage} from './storage';
import {roomDetail} from './roomDetail';
import {starterContent} from './starterContent';
import {unlock} from './unlock';
import {commonNotes, listEditor, templates} from './templates';

export const english = {
  annotate,
  backup,
  camera,
  clients,
  common,
  commonNotes,
  dates,
  errors,
  home,
  businessProfile,
  clientForms,
  issueEditor,
  jobCard,
  jobDetail,
  licences,
  newJob,
  settings,
  welcome,
  limits,
  listEditor,
  photos,
  photoViewer,
  properties,
  recovery,
  roomDetail,
  report,
  reportHistory,
  reportPreview,
  reportViewer,
  starterContent,
  storage,
  unlock,
  templates,
  validation,
};
