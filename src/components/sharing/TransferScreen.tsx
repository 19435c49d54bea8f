import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useTimeFormatter } from '@/lib/useTimeFormatter';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { callApi } from '@/services/firebase/callApi';
import type { Share } from '@/shared/documents/share';
import { waitForDeviceChange } from '@/stores/deviceStore';
import { useDeviceShares } from '@/stores/guestStore';
import { showSuccessToast } from '@/stores/toastStore';

import { Button } from '../Button';
import { ChoiceRow } from '../ChoiceRow';
import { DeviceCaption } from '../devices/DeviceCaption';
import { LoadingView } from '../LoadingView';
import { ScrollPage } from '../page/ScrollPage';
import { Section } from '../Section';
import { ThemedText } from '../ThemedText';
import { NoGuestsView } from './NoGuestsView';
import { TransferDialog } from './TransferDialog';

export function TransferScreen({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormatter();
  const closeScreen = useCloseScreen();
  const shares = useDeviceShares(device.id);
  const [selectedGuestId, setSelectedGuestId] = useState<string | null>(null);
  // A copy, so that the dialog stays open and reports the error if the guest leaves meanwhile.
  const [shareToConfirm, setShareToConfirm] = useState<Share>();
  const selectedShare = shares?.find(({ guestId }) => guestId === selectedGuestId);
  const hasGuests = shares !== null && shares.length > 0;

  async function transferDevice({ deviceId, guestId, guestName }: Share) {
    const request = callApi('transferDevice', { deviceId, guestId });
    await waitForDeviceChange(request, deviceId, (changed) => changed?.ownerId === guestId);
    showSuccessToast(t('sharing.transfer.done', { guest: guestName, name: device.name }));
    closeScreen();
  }

  return (
    <ScrollPage
      title={t('sharing.transfer.title')}
      footer={
        hasGuests && (
          <Button
            label={t('sharing.transfer.confirm')}
            disabled={!selectedShare}
            requiresServer
            onPress={() => setShareToConfirm(selectedShare)}
          />
        )
      }
    >
      <DeviceCaption device={device} />
      {shares === null && <LoadingView />}
      {shares?.length === 0 && (
        <NoGuestsView deviceId={device.id} message={t('sharing.transfer.emptyMessage')} />
      )}
      {hasGuests && (
        <Section title={t('sharing.transfer.newOwner')}>
          <ThemedText tone="muted">{t('sharing.transfer.intro')}</ThemedText>
          {shares.map(({ guestId, guestName, createdAt }) => (
            <ChoiceRow
              key={guestId}
              role="radio"
              icon="person-outline"
              title={guestName}
              caption={t('sharing.guests.since', { date: formatDateTime(createdAt) })}
              isChecked={guestId === selectedGuestId}
              onChange={() => setSelectedGuestId(guestId)}
            />
          ))}
        </Section>
      )}
      {shareToConfirm && (
        <TransferDialog
          name={device.name}
          guestName={shareToConfirm.guestName}
          onConfirm={() => transferDevice(shareToConfirm)}
          onCancel={() => setShareToConfirm(undefined)}
        />
      )}
    </ScrollPage>
  );
}
