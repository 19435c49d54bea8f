import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { createConnection } from '@/services/monitor/createConnection';
import { createCloudSource } from '@/services/monitor/createCloudSource';

import { getOperateNotice, getViewOnlyNotice, getWatcherStatus } from './describeWatcher';
import { NoViewRightScreen } from './NoViewRightScreen';
import { PanelViewer } from './PanelViewer';
import { useOccupancy } from './useOccupancy';

function CloudMonitor({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const { id, name, serial, rights } = device;
  const [connection] = useState(() =>
    createConnection(createCloudSource({ deviceId: id, serial })),
  );
  const occupancy = useOccupancy(device);
  const openVnc = () => router.replace(`/devices/${id}/vnc`);
  return (
    <PanelViewer
      title={name}
      serial={serial}
      connection={connection}
      controlStatus={getWatcherStatus(occupancy?.occupant, t)}
      notices={[rights.canOperate ? getOperateNotice(openVnc, t) : getViewOnlyNotice(t)]}
    />
  );
}

export function MonitorScreen({ device }: { device: FleetDevice }) {
  if (!device.rights.canView) return <NoViewRightScreen title={device.name} />;
  return <CloudMonitor key={device.serial} device={device} />;
}
