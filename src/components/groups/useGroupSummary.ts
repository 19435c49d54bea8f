import { useTranslation } from 'react-i18next';

import type { DeviceGroup } from '@/fleet/deviceGroup';
import { useDeviceStore } from '@/stores/deviceStore';

/** Returns the group's member count and online count as one line. */
export function useGroupSummary(group: DeviceGroup): string {
  const { t } = useTranslation();
  const devicesById = useDeviceStore((state) => state.devicesById);
  const devices = [...group.deviceIds].flatMap((deviceId) => devicesById.get(deviceId) ?? []);
  const onlineCount = devices.filter((device) => device.online).length;
  return t('devices.list.summary', { count: devices.length, onlineCount });
}
