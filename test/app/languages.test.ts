import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales, type Locale } from 'expo-localization';

import * as en from '@/locales/en';
import englishPermissions from '@/locales/en/permissions.json';
import * as fr from '@/locales/fr';
import frenchPermissions from '@/locales/fr/permissions.json';
import { getDeviceLanguage, getLanguage } from '@/locales/i18n';
import { useLanguageStore } from '@/store/language';

function listVariableNames(texts: object): object {
  const entries = Object.entries(texts).map(([key, value]) => [
    key,
    typeof value === 'string'
      ? new Set(value.match(/(?<={{)(?!count\b)\w+/g))
      : listVariableNames(value),
  ]);
  return Object.fromEntries(entries);
}

test.each([
  [['fr', 'en'], 'fr'],
  [['br', 'fr'], 'fr'],
  [['de'], 'en'],
])('device languages %j give %s', (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValueOnce(locales as [Locale]);

  expect(getDeviceLanguage()).toBe(expectedLanguage);
});

test("a stored choice of language overrides the device's", async () => {
  await AsyncStorage.setItem('language', '{"state":{"languageOverride":"fr"},"version":1}');

  await useLanguageStore.persist.rehydrate();

  expect(getLanguage()).toBe('fr');
});

test('every French text uses the variables of its English text', () => {
  expect(listVariableNames(fr)).toEqual(listVariableNames(en));
});

test('every permission prompt has a French text', () => {
  expect(Object.keys(frenchPermissions.ios)).toEqual(Object.keys(englishPermissions.ios));
});

test('a French zero is singular on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');

  let text = '';
  jest.isolateModules(() => {
    const { i18n } = jest.requireActual<typeof import('@/locales/i18n')>('@/locales/i18n');
    text = i18n.t('cart:viewCart', { count: 0, lng: 'fr' });
  });

  Object.assign(Intl, { PluralRules });
  expect(text).toMatch(/0 article$/);
});
