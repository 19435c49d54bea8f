import { useLocales } from 'expo-localization';
import { create } from 'zustand';

import { matchLanguage } from '@/locales/catalogs';
import { savedPreferences, type Preferences } from '@/services/storage/savedPreferences';
import type { Language } from '@/shared/documents/user';

export const usePreferenceStore = create<Preferences>(() => ({
  appearance: 'system',
  language: 'system',
  deviceSortOrder: 'name',
}));

export async function loadPreferences(): Promise<void> {
  usePreferenceStore.setState((await savedPreferences.load()) ?? {});
}

export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferenceStore.setState(changes);
  await savedPreferences.save(usePreferenceStore.getState());
}

/** Returns the language that the user chose, or else the phone's. */
export function useLanguage(): Language {
  const systemLanguage = matchLanguage(useLocales().map((locale) => locale.languageCode));
  const language = usePreferenceStore((state) => state.language);
  return language === 'system' ? systemLanguage : language;
}
