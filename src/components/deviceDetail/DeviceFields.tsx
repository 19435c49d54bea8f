import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useTimeFormatter } from '@/lib/useTimeFormatter';
import { useGroupStore } from '@/stores/groupStore';

import { Card } from '../Card';
import { DetailRow } from '../DetailRow';

export function DeviceFields({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormatter();
  const groups = useGroupStore((state) => state.groups);
  const groupNames = groups
    .filter(({ deviceIds }) => deviceIds.has(device.id))
    .map(({ name }) => name)
    .join(t('common.listSeparator'));
  const none = t('devices.detail.none');

  return (
    <Card>
      <DetailRow label={t('devices.fields.name')} value={device.name} />
      <DetailRow label={t('devices.fields.serial')} value={device.serial} isMonospaced />
      {device.online && device.onlineSince !== null && (
        <DetailRow
          label={t('devices.fields.onlineSince')}
          value={formatDateTime(device.onlineSince)}
        />
      )}
      <DetailRow label={t('devices.list.groups')} value={groupNames || none} />
      <DetailRow label={t('devices.fields.notes')} value={device.notes || none} />
    </Card>
  );
}
