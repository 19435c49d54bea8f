import { useTranslation } from 'react-i18next';

import { describeGroup } from '@/alarms/describeAlarm';
import type { AlarmGroup } from '@/alarms/foldAlarms';
import { filterUnread } from '@/alarms/readState';
import { useReadState } from '@/stores/alarmStore';
import { showErrorToast } from '@/stores/toastStore';

import { MenuSheet, type MenuItem } from '../overlay/MenuSheet';
import { acknowledgeAlarms, markRead } from './alarmActions';

interface Props {
  /** The group as the user saw it. An alarm that joins it later is not acknowledged unseen. */
  group: AlarmGroup;
  isOpen: boolean;
  onClose: () => void;
}

export function AlarmGroupSheet({ group, ...props }: Props) {
  const { t } = useTranslation();
  const { title, summary } = describeGroup(group, t);
  const unreadAlarms = filterUnread(group.alarms, useReadState());
  const unacknowledgedAlarms = group.alarms.filter((alarm) => !alarm.acknowledgement);
  const items: MenuItem[] = [
    {
      label: t('messages.acknowledgeAll'),
      icon: 'checkmark-circle-outline',
      disabled: unacknowledgedAlarms.length === 0,
      requiresServer: true,
      onPress: () => acknowledgeAlarms(unacknowledgedAlarms).catch(showErrorToast),
    },
    {
      label: t('messages.markRead'),
      icon: 'mail-open-outline',
      disabled: unreadAlarms.length === 0,
      requiresServer: true,
      onPress: () => markRead(unreadAlarms),
    },
  ];
  return <MenuSheet title={`${title} · ${summary}`} items={items} {...props} />;
}
