import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { callApi } from '@/services/firebase/callApi';
import type { Label } from '@/shared/validation/label';
import { waitForDeviceChange } from '@/stores/deviceStore';
import { showSuccessToast } from '@/stores/toastStore';

import { Button } from '../Button';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { RequestDialog } from '../overlay/RequestDialog';
import { ScrollPage } from '../page/ScrollPage';
import { ThemedText } from '../ThemedText';
import { LabelScanner } from './LabelScanner';

export function ReplaceScreen({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [label, setLabel] = useState<Label | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  // After a lost response, `device` can have the new serial while the dialog is still open.
  const [oldSerial] = useState(device.serial);
  const { id: deviceId, name } = device;

  async function replaceUnit({ serial, key }: Label) {
    const request = callApi('replaceDevice', { deviceId, serial, key });
    await waitForDeviceChange(request, deviceId, (changed) => changed?.serial === serial);
    showSuccessToast(t('devices.replace.done', { name, serial }));
    closeScreen();
  }

  return (
    <ScrollPage title={t('devices.menu.replace')}>
      <ThemedText tone="muted">{t('devices.replace.intro', { name })}</ThemedText>
      <LabelScanner label={label} onChange={setLabel} />
      {label && (
        <>
          <Card>
            <DetailRow label={t('devices.replace.oldSerial')} value={oldSerial} isMonospaced />
            <ThemedText variant="caption">{t('devices.replace.carriedOver')}</ThemedText>
          </Card>
          <Button
            label={t('devices.replace.submit')}
            requiresServer
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      {label && isConfirming && (
        <RequestDialog
          title={t('devices.replace.title')}
          message={t('devices.replace.message', { name, serial: label.serial, oldSerial })}
          confirmLabel={t('devices.menu.replace')}
          onConfirm={() => replaceUnit(label)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScrollPage>
  );
}
