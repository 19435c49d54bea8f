import { useTranslation } from 'react-i18next';

import type { LocalDevice } from '@/lan/localDevice';
import { useTimeFormatter } from '@/lib/useTimeFormatter';

import { useServerTime } from '../useServerTime';

const REFRESH_INTERVAL_MS = 60_000;

export function useLastSeenLabel({ lastSeen }: LocalDevice): string {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useTimeFormatter();
  const now = useServerTime(REFRESH_INTERVAL_MS);
  return lastSeen === null
    ? t('local.never')
    : `${formatDay(lastSeen, now)} ${formatTime(lastSeen)}`;
}
