import { useTranslation } from 'react-i18next';

import type { DeviceGroup } from '@/fleet/deviceGroup';
import { useDeviceStore } from '@/stores/deviceStore';

/** Returns the group's member count and online count as one line. */
export function useGroupSummary(group: DeviceGroup): string {
  const { t } = useTranslation();
  const devicesById = useDeviceStore((state) => state.devicesById);
  const devices = [...group.deviceIds].flatMap((deviceId) => devicesById.get(deviceId) ?? []);
  const memberText = t('groups.deviceCount', { count: devices.length });
  if (devices.length === 0) return memberText;

  const onlineCount = devices.filter((device) => device.online).length;
  return `${memberText} · ${t('groups.onlineCount', { onlineCount })}`;
}
