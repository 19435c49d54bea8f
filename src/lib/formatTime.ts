import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';

import { CATALOGS } from '@/locales/catalogs';
import type { Language } from '@/shared/documents/user';

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, zh: zhCN };

export type TimeFormatter = ReturnType<typeof createTimeFormatter>;

/** Every time is in milliseconds since the Unix epoch, and is shown in the phone's time zone. */
export function createTimeFormatter(language: Language) {
  const locale = DATE_LOCALES[language];
  const { today, yesterday } = CATALOGS[language].common;
  const formatDate = (time: number) => format(time, 'PP', { locale });
  const formatTime = (time: number) => format(time, 'HH:mm', { locale });

  return {
    formatDate,
    formatTime,
    formatDateTime: (time: number) => `${formatDate(time)} ${formatTime(time)}`,
    formatDuration: (durationMs: number) => formatDistanceStrict(durationMs, 0, { locale }),
    formatRelativeTime: (time: number, now: number) =>
      formatDistanceStrict(time, now, { locale, addSuffix: true }),
    formatDay(time: number, now: number): string {
      const ageInDays = differenceInCalendarDays(now, time);
      if (ageInDays === 0) return today;
      return ageInDays === 1 ? yesterday : formatDate(time);
    },
  };
}
