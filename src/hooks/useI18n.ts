import type { i18n } from 'i18next';
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createI18n } from '../i18n/i18n';
import { chooseLanguage } from '../i18n/language';
import type { SettingsStore } from '../store/settings';

/** Texts in the language that the user chose, or in the device's until they do. */
export function useI18n(settings: SettingsStore, deviceLanguage: string): i18n {
  const language = useStore(settings, state => chooseLanguage(state.language, deviceLanguage));
  const [instance] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    if (language !== instance.language) {
      void instance.changeLanguage(language);
    }
  }, [instance, language]);
  return instance;
}
