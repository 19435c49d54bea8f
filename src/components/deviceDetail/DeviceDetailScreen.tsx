import type { FleetDevice } from '@/fleet/fleetDevice';

import { ScrollPage } from '../page/ScrollPage';
import { RevocationBanner } from '../sharing/RevocationBanner';
import { ShareButton } from '../sharing/ShareButton';
import { DeviceFields } from './DeviceFields';
import { DeviceMenu } from './DeviceMenu';
import { DeviceOverview } from './DeviceOverview';
import { GuestAccess } from './GuestAccess';
import { OwnerSections } from './OwnerSections';

export function DeviceDetailScreen({ device }: { device: FleetDevice }) {
  return (
    <ScrollPage
      title={device.name}
      actions={
        <>
          {device.role === 'owner' && <ShareButton deviceId={device.id} />}
          <DeviceMenu device={device} />
        </>
      }
    >
      <DeviceOverview device={device} />
      <RevocationBanner device={device} />
      <DeviceFields device={device} />
      {device.share ? <GuestAccess share={device.share} /> : <OwnerSections device={device} />}
    </ScrollPage>
  );
}
