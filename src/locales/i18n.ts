import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof zh };
  }
}

export const i18n = i18next.use(initReactI18next);

void i18n.init({
  lng: 'zh',
  fallbackLng: 'zh',
  resources: { zh: { translation: zh } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
