import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { createVncSession } from '@/services/monitor/createVncSession';
import { useIsOffline } from '@/stores/reachabilityStore';

import { getControlNotice, getControlStatus } from './describeControl';
import { getViewOnlyNotice } from './describeWatcher';
import { NoViewRightScreen } from './NoViewRightScreen';
import { PanelViewer } from './PanelViewer';
import { useOccupancy } from './useOccupancy';
import type { ViewerNotice } from './viewerContent';

function CloudVnc({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const { id, name, serial, role, rights } = device;
  const [{ connection, lease }] = useState(() =>
    createVncSession({ deviceId: id, serial }, rights.canOperate),
  );
  const control = useStore(lease.store);
  const occupancy = useOccupancy(device);
  const isOffline = useIsOffline();

  // A request, an answer or a take-over would otherwise wait for the next renewal.
  useEffect(() => {
    if (occupancy?.requestStatus) lease.refresh();
  }, [lease, occupancy]);

  const hasControl = control.status === 'held';
  const context = { lease, occupant: occupancy?.occupant, isOwner: role === 'owner', t };
  const offlineNotice: ViewerNotice = {
    banner: {
      tone: 'warning',
      title: t('common.unreachable.title'),
      message: t(hasControl ? 'monitor.control.offlineHeld' : 'monitor.control.offline'),
    },
  };
  return (
    <PanelViewer
      title={name}
      serial={serial}
      connection={connection}
      hasControl={hasControl}
      controlStatus={getControlStatus(control, context)}
      notices={
        rights.canOperate
          ? [isOffline && offlineNotice, getControlNotice(control, context)]
          : [getViewOnlyNotice(t)]
      }
    />
  );
}

/** A change of the unit or of the operate right ends the session and starts a new one. */
export function VncScreen({ device }: { device: FleetDevice }) {
  if (!device.rights.canView) return <NoViewRightScreen title={device.name} />;
  return <CloudVnc key={`${device.serial}:${device.rights.canOperate}`} device={device} />;
}
