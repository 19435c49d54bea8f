// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { CATALOGS } from './catalogs';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof CATALOGS.en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: CATALOGS.en }, zh: { translation: CATALOGS.zh } },
  lng: 'en',
  initAsync: false,
  // React Native renders strings as plain text.
  interpolation: { escapeValue: false },
});
