import { useTranslation } from 'react-i18next';

import { useDevice } from '@/stores/deviceStore';

import { StatusLabel } from '../StatusLabel';
import { getOccupancyStatus } from './describeWatcher';
import { useOccupancy } from './useOccupancy';

/** Shows who operates the device. Renders nothing while nobody does. */
export function OccupancyLabel({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation();
  const occupancy = useOccupancy(useDevice(deviceId));
  const status = getOccupancyStatus(occupancy?.occupant, t);
  return status && <StatusLabel {...status} />;
}
