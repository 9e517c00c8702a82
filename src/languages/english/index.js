import {common, dates, errors, limits, validation} from './common';
import {home} from './home';
import {recovery, storage} from './storage';
import {starterContent} from './starterContent';

export const english = {
  common,
  dates,
  errors,
  home,
  limits,
  recovery,
  starterContent,
  storage,
  validation,
};
