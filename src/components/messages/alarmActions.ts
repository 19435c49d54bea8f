import { chunk } from 'es-toolkit';

import type { FeedAlarm } from '@/alarms/alarmFeed';
import { i18n } from '@/locales/i18n';
import { markAlarmsRead } from '@/services/alarms/alarmReads';
import { callApi } from '@/services/firebase/callApi';
import { MAX_ALARMS_PER_CALL } from '@/shared/api/alarmOperations';
import { getUserId } from '@/stores/sessionStore';
import { showErrorToast, showSuccessToast, showToast } from '@/stores/toastStore';

/** Does not wait for the server, and shows a failure as a toast. */
export function markRead(alarms: FeedAlarm[]): void {
  markAlarmsRead(getUserId(), alarms).catch(showErrorToast);
}

/** Acknowledges the alarm for everyone, and marks it as read for this user. */
export async function acknowledgeAlarm(alarm: FeedAlarm): Promise<void> {
  const { isFirst } = await callApi('acknowledgeAlarm', { alarmId: alarm.id });
  markRead([alarm]);
  if (isFirst) showSuccessToast(i18n.t('messages.acknowledged'));
  else showToast({ tone: 'warning', message: i18n.t('messages.alreadyAcknowledged') });
}

export async function acknowledgeAlarms(alarms: FeedAlarm[]): Promise<void> {
  for (const alarmChunk of chunk(alarms, MAX_ALARMS_PER_CALL)) {
    await callApi('acknowledgeAlarms', { alarmIds: alarmChunk.map((alarm) => alarm.id) });
  }
  markRead(alarms);
  showSuccessToast(i18n.t('messages.acknowledged'));
}
