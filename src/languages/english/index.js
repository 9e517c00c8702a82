import {common, dates, errors, limits, validation} from './common';
import {recovery, storage} from './storage';
import {starterContent} from './starterContent';

export const english = {
  common,
  dates,
  errors,
  limits,
  recovery,
  starterContent,
  storage,
  validation,
};
