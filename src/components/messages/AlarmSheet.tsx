import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedAlarm } from '@/alarms/alarmFeed';
import { describeAlarm } from '@/alarms/describeAlarm';
import { isUnread } from '@/alarms/readState';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { useTimeFormatter } from '@/lib/useTimeFormatter';
import { useReadState } from '@/stores/alarmStore';
import { useDevice } from '@/stores/deviceStore';
import { GUTTER, SPACE } from '@/theme/metrics';

import { Button } from '../Button';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { ErrorBanner } from '../ErrorBanner';
import { Sheet } from '../overlay/Sheet';
import { ThemedText } from '../ThemedText';
import { acknowledgeAlarm, markRead } from './alarmActions';

interface Props {
  alarm: FeedAlarm;
  isOpen: boolean;
  onClose: () => void;
}

function AlarmDetails({ alarm }: Pick<Props, 'alarm'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormatter();
  const { serial, raisedAt, acknowledgement } = alarm;
  return (
    <Card>
      <DetailRow label={t('messages.details.serial')} value={serial} isMonospaced />
      <DetailRow label={t('messages.details.raisedAt')} value={formatDateTime(raisedAt)} />
      {acknowledgement && (
        <>
          <DetailRow
            label={t('messages.details.acknowledgedBy')}
            value={acknowledgement.username ?? t('messages.deletedUser')}
          />
          <DetailRow
            label={t('messages.details.acknowledgedAt')}
            value={formatDateTime(acknowledgement.acknowledgedAt)}
          />
        </>
      )}
    </Card>
  );
}

function AlarmButtons({ alarm, onClose }: Omit<Props, 'isOpen'>) {
  const { t } = useTranslation();
  const readState = useReadState();
  const acknowledge = useAsyncAction(() => acknowledgeAlarm(alarm).then(onClose));

  function handleMarkRead() {
    markRead([alarm]);
    onClose();
  }

  return (
    <>
      <ErrorBanner error={acknowledge.error} />
      {!alarm.acknowledgement && (
        <>
          <ThemedText variant="caption">{t('messages.acknowledgeHint')}</ThemedText>
          <Button
            label={t('messages.acknowledge')}
            icon="checkmark-circle-outline"
            isBusy={acknowledge.isRunning}
            requiresServer
            onPress={acknowledge.run}
          />
        </>
      )}
      {isUnread(alarm, readState) && (
        <Button
          variant="secondary"
          label={t('messages.markRead')}
          requiresServer
          onPress={handleMarkRead}
        />
      )}
    </>
  );
}

/** An alarm's whole text, its details and its actions. */
export function AlarmSheet({ alarm, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const device = useDevice(alarm.deviceId);
  return (
    <Sheet title={alarm.deviceName} isOpen={isOpen} onClose={onClose}>
      <View style={styles.content}>
        <ThemedText selectable>{describeAlarm(alarm, t)}</ThemedText>
        <AlarmDetails alarm={alarm} />
        {!device && <ThemedText tone="muted">{t('devices.unavailable.message')}</ThemedText>}
        <AlarmButtons key={alarm.id} alarm={alarm} onClose={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md, paddingHorizontal: GUTTER } });
