import type { Timestamp } from 'firebase-admin/firestore';

import type { Alarm, AlarmType } from '@/shared/documents/alarm';
import type { Language } from '@/shared/documents/user';

type Catalog = Record<AlarmType, (fields: { panel: string; time: string; text: string }) => string>;

const CATALOGS: Record<Language, Catalog> = {
  en: {
    online: ({ panel, time }) => `Panelhand: ${panel} came online at ${time}.`,
    offline: ({ panel, time }) => `Panelhand: ${panel} went offline at ${time}.`,
    custom: ({ panel, time, text }) => `Panelhand: ${panel} raised an alarm at ${time}: ${text}`,
  },
  zh: {
    online: ({ panel, time }) => `【Panelhand】${panel} 已于 ${time} 上线。`,
    offline: ({ panel, time }) => `【Panelhand】${panel} 已于 ${time} 离线。`,
    custom: ({ panel, time, text }) => `【Panelhand】${panel} 于 ${time} 发出报警：${text}`,
  },
};

/** The message states the alarm's time, since a retry can arrive after a later alarm. */
export function formatAlarmMessage(language: Language, alarm: Alarm<Timestamp>): string {
  const { type, deviceName, serial, raisedAt, text } = alarm;
  const time = raisedAt.toDate().toLocaleTimeString('en-GB', { timeZone: 'UTC' });
  return CATALOGS[language][type]({
    panel: `${deviceName} (${serial})`,
    time: `${time} UTC`,
    text,
  });
}
