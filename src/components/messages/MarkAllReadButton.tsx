import { useTranslation } from 'react-i18next';

import type { FeedAlarm } from '@/alarms/alarmFeed';
import { isUnread } from '@/alarms/readState';
import { markAlarmsReadUntil } from '@/services/alarms/alarmReads';
import { useReadState } from '@/stores/alarmStore';
import { requestConfirmation } from '@/stores/confirmationStore';
import { getUserId } from '@/stores/sessionStore';
import { showErrorToast } from '@/stores/toastStore';

import { IconButton } from '../IconButton';

interface Props {
  /** The alarms that the screen shows, newest first. */
  alarms: FeedAlarm[];
  isFilteredByType: boolean;
}

export function MarkAllReadButton({ alarms, isFilteredByType }: Props) {
  const { t } = useTranslation();
  const readState = useReadState();
  const [newestAlarm] = alarms;

  async function markAllRead() {
    if (!newestAlarm) return;
    const isConfirmed =
      !isFilteredByType ||
      (await requestConfirmation({
        title: t('messages.markAllTypes.title'),
        message: t('messages.markAllTypes.message'),
        confirmLabel: t('messages.markRead'),
      }));
    if (isConfirmed) await markAlarmsReadUntil(getUserId(), newestAlarm);
  }

  return (
    <IconButton
      icon="checkmark-done-outline"
      label={t('messages.markAllRead')}
      disabled={!alarms.some((alarm) => isUnread(alarm, readState))}
      requiresServer
      onPress={() => markAllRead().catch(showErrorToast)}
    />
  );
}
