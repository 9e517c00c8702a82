import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {english} from './english';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: english}},
  initAsync: false,
  // React Native renders text verbatim, and the report escapes its own HTML.
  interpolation: {escapeValue: false},
});

/** Translates outside components; components use `useTranslation`. */
export const t = i18next.t;
