import { useTranslation } from 'react-i18next';

import { matchLanguage } from '@/locales/catalogs';

import { createTimeFormatter } from './formatTime';

export function useTimeFormatter() {
  const { i18n } = useTranslation();
  return createTimeFormatter(matchLanguage([i18n.language]));
}
