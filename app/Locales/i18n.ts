import { createInstance } from 'i18next';

import { ENGLISH_RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

export const i18n = createInstance();

void i18n.init({
  // Hermes has no Intl.PluralRules. i18next then applies the English rule (`_one`, `_other`), so
  // another language needs a polyfill.
  lng: 'en',
  defaultNS: 'common',
  resources: { en: ENGLISH_RESOURCES },
  initAsync: false,
  // React Native renders text literally, so HTML escaping would corrupt it.
  interpolation: { escapeValue: false },
});
