import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { describeAlarm } from '@/alarms/describeAlarm';
import { i18n } from '@/locales/i18n';
import { openDevice } from '@/navigation/openDevice';
import type { PushMessage } from '@/platform/pushChannel';
import { getAdapters } from '@/services/adapters';
import { showToast, useToastStore, type Toast } from '@/stores/toastStore';

/** From a screen above the tabs, `navigate` would push a second tab navigator. */
function openMessagesTab(): void {
  if (router.canDismiss()) router.dismissTo('/messages');
  else router.navigate('/messages');
}

function buildAlarmNotice(message: PushMessage): Toast {
  return {
    tone: message.type === 'online' ? 'success' : 'warning',
    title: message.deviceName,
    message: describeAlarm(message, i18n.t),
    onPress: () => openDevice(message.deviceId),
  };
}

function buildSummaryNotice(newestMessage: PushMessage, alarmCount: number): Toast {
  return {
    tone: 'warning',
    title: i18n.t('messages.newAlarms', { alarmCount }),
    message: i18n.t('messages.latestAlarm', {
      deviceName: newestMessage.deviceName,
      text: describeAlarm(newestMessage, i18n.t),
    }),
    onPress: openMessagesTab,
  };
}

/** A message that arrives while a notice is visible joins it, so that none is replaced unseen. */
function createMessageHandler() {
  let notice: Toast | undefined;
  let alarmCount = 0;
  return (message: PushMessage) => {
    alarmCount = useToastStore.getState().toast === notice ? alarmCount + 1 : 1;
    notice = alarmCount === 1 ? buildAlarmNotice(message) : buildSummaryNotice(message, alarmCount);
    showToast(notice);
  };
}

/** Shows the messages of the entry's `PushChannel`, if it has one. Mounted while signed in. */
export function PushNotices() {
  const pathname = usePathname();
  // There, a notice could cover a machine's stop button and take the tap that was meant for it.
  const isOnVncScreen = useEffectEvent(() => pathname.endsWith('/vnc'));

  useEffect(() => {
    const { pushChannel } = getAdapters();
    if (!pushChannel) return;
    const showNotice = createMessageHandler();
    const unsubscribe = pushChannel.onMessage((message) => {
      if (!isOnVncScreen()) showNotice(message);
    });
    pushChannel
      .register()
      .catch((error: unknown) => console.error('Cannot register the push channel', error));
    return unsubscribe;
  }, []);
  return null;
}
