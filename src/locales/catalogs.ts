import { LANGUAGES, type Language } from '@/shared/documents/user';

import { en } from './en';
import { zh } from './zh';

export const CATALOGS: Record<Language, typeof en> = { en, zh };

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first of `languageCodes` that has a catalog, or English. */
export function matchLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}
