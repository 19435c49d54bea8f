import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { callApi } from '@/services/firebase/callApi';
import type { ShareRequest } from '@/shared/api/deviceOperations';
import { showSuccessToast } from '@/stores/toastStore';

import { DeviceCaption } from '../devices/DeviceCaption';
import { ScrollPage } from '../page/ScrollPage';
import { ThemedText } from '../ThemedText';
import { ShareForm } from './ShareForm';

export function ShareScreen({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  async function shareDevice(request: ShareRequest) {
    await callApi('shareDevice', { deviceId: device.id, ...request });
    showSuccessToast(t('sharing.shared', { identifier: request.identifier }));
    closeScreen();
  }

  return (
    <ScrollPage title={t('sharing.title')}>
      <DeviceCaption device={device} />
      {device.guestIds.length > 0 && (
        <ThemedText tone="muted">{t('sharing.existingGuestHint')}</ThemedText>
      )}
      <ShareForm submitLabel={t('sharing.title')} onSubmit={shareDevice} />
    </ScrollPage>
  );
}
