// Every string in the app is a typed key. Screens read them with useTranslation; rules, which have
// no React, import `t` from here.
import { createInstance } from 'i18next';

import { en } from './en';
import { formatNumber } from './numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing is ever rendered as HTML.
  interpolation: { escapeValue: false },
});

// The built-in format follows the language, but number marks belong to the region.
i18n.services.formatter?.add('number', (value: number) => formatNumber(value));

export const t = i18n.t;
