import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { updateDevice } from '@/services/devices/updateDevice';
import type { VncAddress } from '@/shared/documents/device';
import { DEFAULT_VNC_PORT, hostSchema, portTextSchema } from '@/shared/validation/network';
import { showSuccessToast } from '@/stores/toastStore';

import { Button } from '../Button';
import { DeviceCaption } from '../devices/DeviceCaption';
import { ErrorBanner } from '../ErrorBanner';
import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { useValidatedForm } from '../form/useValidatedForm';
import { ScrollPage } from '../page/ScrollPage';
import { ThemedText } from '../ThemedText';

const schema = z.object({ host: hostSchema, port: portTextSchema });

export function VncAddressScreen({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { host, port } = device.vncAddress ?? { host: '', port: DEFAULT_VNC_PORT };

  async function saveAddress(vncAddress: VncAddress | null) {
    await updateDevice(device.id, { vncAddress });
    showSuccessToast(t('common.saved'));
    closeScreen();
  }

  const reset = useAsyncAction(() => saveAddress(null));
  const form = useValidatedForm({
    schema,
    defaultValues: { host, port: String(port) },
    confirmDiscard: !reset.isRunning,
    onSubmit: saveAddress,
  });

  return (
    <ScrollPage title={t('devices.vncAddress.title')}>
      <DeviceCaption device={device} />
      <ThemedText tone="muted">{t('devices.vncAddress.intro')}</ThemedText>
      <FormField
        form={form}
        name="host"
        nextField="port"
        label={t('devices.vncAddress.host')}
        {...INPUT_PRESETS.address}
      />
      <FormField
        form={form}
        name="port"
        label={t('devices.vncAddress.port')}
        {...INPUT_PRESETS.port}
      />
      <ErrorBanner error={form.error ?? reset.error} />
      <Button
        label={t('common.save')}
        requiresServer
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
      {device.vncAddress && (
        <Button
          variant="secondary"
          label={t('devices.vncAddress.reset')}
          requiresServer
          isBusy={reset.isRunning}
          onPress={reset.run}
        />
      )}
    </ScrollPage>
  );
}
