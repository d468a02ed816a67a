// Hermes has no Intl.PluralRules, without which i18next applies the English rule to French.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as fr from './fr';

export type Language = 'en' | 'fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const resources: Record<Language, typeof en> = { en, fr };

function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && languageCode in resources;
}

/** Returns the first of the device's preferred languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  // React renders values as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}
