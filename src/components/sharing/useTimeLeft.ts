import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from '@/lib/useTimeFormatter';

import { useServerTime } from '../useServerTime';

const CLOCK_INTERVAL_MS = 1000;

/** Describes how long a share still lasts, by the server's clock. */
export function useTimeLeft(expiresAt: number | null): string {
  const { t } = useTranslation();
  const { formatDuration } = useTimeFormatter();
  const now = useServerTime(CLOCK_INTERVAL_MS);
  if (expiresAt === null) return t('sharing.expiry.never');
  if (expiresAt <= now) return t('sharing.expiry.ended');
  return t('sharing.expiry.timeLeft', { duration: formatDuration(expiresAt - now) });
}
