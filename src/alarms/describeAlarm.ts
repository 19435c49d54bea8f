import type { TFunction } from 'i18next';

import type { Alarm } from '@/shared/documents/alarm';

import { countDevices, type AlarmGroup } from './foldAlarms';

export function describeAlarm({ type, text }: Pick<Alarm, 'type' | 'text'>, t: TFunction): string {
  return type === 'custom' ? text : t(`messages.events.${type}`);
}

export function describeGroup(group: AlarmGroup, t: TFunction): { title: string; summary: string } {
  const { kind, newest, alarms } = group;
  const deviceCount = countDevices(group);
  return {
    title: deviceCount === 1 ? newest.deviceName : t('messages.panelCount', { deviceCount }),
    summary:
      kind === 'flapping'
        ? t('messages.flapping', { alarmCount: alarms.length })
        : describeAlarm(newest, t),
  };
}
