import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { callApi } from '@/services/firebase/callApi';
import { waitForDeviceChange } from '@/stores/deviceStore';
import { showSuccessToast } from '@/stores/toastStore';

import { RequestDialog } from '../overlay/RequestDialog';

interface Props {
  device: FleetDevice;
  onClose: () => void;
}

/** Returns a function that takes the device out of the user's list and closes its screen. */
function useDeviceRemoval(deviceId: string) {
  const closeScreen = useCloseScreen();
  return async (operation: 'deleteDevice' | 'leaveDevice', successMessage: string) => {
    await waitForDeviceChange(callApi(operation, { deviceId }), deviceId, (device) => !device);
    showSuccessToast(successMessage);
    closeScreen();
  };
}

export function DeleteDialog({ device: { id, name }, onClose }: Props) {
  const { t } = useTranslation();
  const removeDevice = useDeviceRemoval(id);
  return (
    <RequestDialog
      title={t('devices.delete.title', { name })}
      message={t('devices.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => removeDevice('deleteDevice', t('devices.delete.done', { name }))}
      onCancel={onClose}
    />
  );
}

export function LeaveDialog({ device: { id, name, share }, onClose }: Props) {
  const { t } = useTranslation();
  const removeDevice = useDeviceRemoval(id);
  return (
    <RequestDialog
      title={t('sharing.leave.title', { name })}
      message={t('sharing.leave.message', { owner: share?.ownerName })}
      confirmLabel={t('devices.menu.leave')}
      isDestructive
      onConfirm={() => removeDevice('leaveDevice', t('sharing.leave.done', { name }))}
      onCancel={onClose}
    />
  );
}

export function ReleaseDialog({ device: { id, name, guestIds }, onClose }: Props) {
  const { t } = useTranslation();
  // The listener empties `guestIds` while the dialog still waits for the response.
  const [guestCount] = useState(guestIds.length);

  async function releaseDevice() {
    await callApi('releaseDevice', { deviceId: id });
    showSuccessToast(t('sharing.release.done', { name }));
    onClose();
  }

  return (
    <RequestDialog
      title={t('sharing.release.title')}
      message={t('sharing.release.message', { name, count: guestCount })}
      confirmLabel={t('devices.menu.release')}
      isDestructive
      onConfirm={releaseDevice}
      onCancel={onClose}
    />
  );
}
