import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDeviceLanguage, i18n, type Language } from '@/locales/i18n';

interface LanguageState {
  /** Null follows the device's language. */
  languageOverride: Language | null;
}

export const useLanguageStore = create<LanguageState>()(
  persist((): LanguageState => ({ languageOverride: null }), {
    name: 'language',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

useLanguageStore.subscribe(({ languageOverride }) => {
  void i18n.changeLanguage(languageOverride ?? getDeviceLanguage());
});

export function setLanguageOverride(languageOverride: Language | null): void {
  useLanguageStore.setState({ languageOverride });
}
