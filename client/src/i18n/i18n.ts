import 'intl-pluralrules';
import type { Language } from '@chalet/core/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ar } from './messages/ar';
import { en } from './messages/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const DEVICE_LANGUAGE: Language = getLocales()[0].languageCode === 'en' ? 'en' : 'ar';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: DEVICE_LANGUAGE,
  resources: { ar: { translation: ar }, en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
