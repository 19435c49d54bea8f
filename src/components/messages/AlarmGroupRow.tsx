import { useTranslation } from 'react-i18next';

import { describeGroup } from '@/alarms/describeAlarm';
import type { AlarmGroup } from '@/alarms/foldAlarms';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { AlarmIcon } from './AlarmIcon';
import { AlarmSummary } from './AlarmSummary';

interface Props {
  group: AlarmGroup;
  isUnread: boolean;
  isExpanded: boolean;
  onPress: (group: AlarmGroup) => void;
  onShowActions: (group: AlarmGroup) => void;
}

export function AlarmGroupRow({ group, isUnread, isExpanded, onPress, onShowActions }: Props) {
  const { t } = useTranslation();
  const { title, summary } = describeGroup(group, t);
  const acknowledgedCount = group.alarms.filter((alarm) => alarm.acknowledgement).length;
  const acknowledgementText =
    acknowledgedCount > 0
      ? t('messages.acknowledgedCount', { acknowledgedCount, alarmCount: group.alarms.length })
      : undefined;

  return (
    <ListRow
      title={title}
      aria-expanded={isExpanded}
      onPress={() => onPress(group)}
      onLongPress={() => onShowActions(group)}
      leading={<AlarmIcon kind={group.kind} isUnread={isUnread} />}
      subtitle={
        <AlarmSummary
          raisedAt={group.newest.raisedAt}
          text={summary}
          isUnread={isUnread}
          acknowledgementText={acknowledgementText}
        />
      }
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('messages.actionsFor', { name: title })}
          tone="muted"
          onPress={() => onShowActions(group)}
        />
      }
    />
  );
}
