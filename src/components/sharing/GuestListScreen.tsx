import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { callApi } from '@/services/firebase/callApi';
import type { Share } from '@/shared/documents/share';
import { useDeviceShares } from '@/stores/guestStore';
import { useIsOffline } from '@/stores/reachabilityStore';
import { showSuccessToast } from '@/stores/toastStore';

import { DeviceCaption } from '../devices/DeviceCaption';
import { LoadingView } from '../LoadingView';
import { RequestDialog } from '../overlay/RequestDialog';
import { ScrollPage } from '../page/ScrollPage';
import { GuestCard } from './GuestCard';
import { NoGuestsView } from './NoGuestsView';
import { RevocationBanner } from './RevocationBanner';
import { ShareButton } from './ShareButton';
import { SwipeToRemove } from './SwipeToRemove';

export function GuestListScreen({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const shares = useDeviceShares(device.id);
  const [shareToRemove, setShareToRemove] = useState<Share | null>(null);

  async function removeGuest({ deviceId, guestId, guestName }: Share) {
    await callApi('removeGuest', { deviceId, guestId });
    showSuccessToast(t('sharing.guests.removed', { guest: guestName }));
    setShareToRemove(null);
  }

  return (
    <ScrollPage title={t('sharing.guests.title')} actions={<ShareButton deviceId={device.id} />}>
      <DeviceCaption device={device} />
      {shares === null && <LoadingView />}
      {shares?.length === 0 && (
        <NoGuestsView deviceId={device.id} message={t('sharing.guests.emptyMessage')} />
      )}
      {shares?.map((share) => (
        <SwipeToRemove
          key={share.guestId}
          isEnabled={!isOffline}
          onRemove={() => setShareToRemove(share)}
        >
          {(isSwiping) => (
            <GuestCard
              share={share}
              disabled={isOffline || isSwiping}
              onRemove={() => setShareToRemove(share)}
            />
          )}
        </SwipeToRemove>
      ))}
      {/* Last, so that its appearance moves no switch under the user's finger. */}
      <RevocationBanner device={device} />
      {shareToRemove && (
        <RequestDialog
          title={t('sharing.guests.removeTitle', { guest: shareToRemove.guestName })}
          message={t('sharing.guests.removeMessage', {
            guest: shareToRemove.guestName,
            name: device.name,
          })}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={() => removeGuest(shareToRemove)}
          onCancel={() => setShareToRemove(null)}
        />
      )}
    </ScrollPage>
  );
}
