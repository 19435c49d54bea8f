import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedAlarm } from '@/alarms/alarmFeed';
import { describeAlarm } from '@/alarms/describeAlarm';
import { useTimeFormatter } from '@/lib/useTimeFormatter';

import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { AlarmIcon } from './AlarmIcon';
import { AlarmSummary } from './AlarmSummary';

interface Props {
  alarm: FeedAlarm;
  isUnread: boolean;
  isNested: boolean;
  onPress: (alarm: FeedAlarm) => void;
  onShowDetails: (alarm: FeedAlarm) => void;
}

function useAcknowledgementText({ acknowledgement, raisedAt }: FeedAlarm): string | undefined {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useTimeFormatter();
  if (!acknowledgement) return undefined;

  const { username, acknowledgedAt } = acknowledgement;
  const format = isSameDay(acknowledgedAt, raisedAt) ? formatTime : formatDateTime;
  return t('messages.acknowledgedBy', {
    username: username ?? t('messages.deletedUser'),
    time: format(acknowledgedAt),
  });
}

export const AlarmRow = memo(function AlarmRow({
  alarm,
  isUnread,
  isNested,
  onPress,
  onShowDetails,
}: Props) {
  const { t } = useTranslation();
  const acknowledgementText = useAcknowledgementText(alarm);
  return (
    <ListRow
      title={alarm.deviceName}
      onPress={() => onPress(alarm)}
      onLongPress={() => onShowDetails(alarm)}
      leading={<AlarmIcon kind={alarm.type} isUnread={isUnread} isNested={isNested} />}
      subtitle={
        <AlarmSummary
          raisedAt={alarm.raisedAt}
          text={describeAlarm(alarm, t)}
          isUnread={isUnread}
          acknowledgementText={acknowledgementText}
        />
      }
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('messages.actionsFor', { name: alarm.deviceName })}
          tone="muted"
          onPress={() => onShowDetails(alarm)}
        />
      }
    />
  );
});
