import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/lib/triggerHaptic';
import { parseLabelUrl, type Label } from '@/shared/validation/label';
import { useDeviceStore } from '@/stores/deviceStore';

import { Banner } from '../Banner';
import { ThemedText } from '../ThemedText';
import { KnownDeviceBanner } from './KnownDeviceBanner';
import { QrCamera } from './QrCamera';

interface Props {
  hasPermission: boolean;
  onLabel: (label: Label) => void;
  onError: () => void;
}

function findDevice(label: Label | null) {
  return useDeviceStore.getState().devices.find(({ serial }) => serial === label?.serial);
}

/** Keeps scanning past a foreign code, and past the label of a device that the user already has. */
export function CameraInput({ onLabel, ...props }: Props) {
  const { t } = useTranslation();
  const [skippedText, setSkippedText] = useState<string | null>(null);
  const knownDevice = findDevice(parseLabelUrl(skippedText ?? ''));

  function handleScan(text: string) {
    const label = parseLabelUrl(text);
    if (!label || findDevice(label)) return setSkippedText(text);
    triggerHaptic('success');
    onLabel(label);
  }

  return (
    <>
      <QrCamera onScan={handleScan} {...props} />
      {knownDevice && <KnownDeviceBanner device={knownDevice} />}
      {!knownDevice && skippedText !== null && <Banner title={t('devices.scan.notLabel')} />}
      <ThemedText tone="muted">{t('devices.scan.cameraHint')}</ThemedText>
    </>
  );
}
