import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { updateDevice } from '@/services/devices/updateDevice';
import { callApi } from '@/services/firebase/callApi';
import type { Label } from '@/shared/validation/label';
import { deviceNameSchema, MAX_LENGTH } from '@/shared/validation/text';
import { useDeviceStore } from '@/stores/deviceStore';

import { FormField } from '../form/FormField';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { KnownDeviceBanner } from './KnownDeviceBanner';
import { LabelScanner } from './LabelScanner';

const schema = z.object({ name: deviceNameSchema });

interface Props {
  initialLabel: Label | null;
  onAdded: (deviceId: string) => void;
}

export function AddDeviceForm({ initialLabel, onAdded }: Props) {
  const { t } = useTranslation();
  const [label, setLabel] = useState(initialLabel);
  const knownDevice = useDeviceStore((state) =>
    state.devices.find(({ serial }) => serial === label?.serial),
  );
  const form = useValidatedForm({
    schema,
    defaultValues: { name: '' },
    confirmDiscard: label !== null && !knownDevice,
    onSubmit: async ({ name }) => {
      if (!label) return;
      const { deviceId, alreadyAdded } = await callApi('addDevice', { ...label, name });
      // The user may have corrected the name after an attempt whose response was lost.
      if (alreadyAdded) await updateDevice(deviceId, { name });
      onAdded(deviceId);
    },
  });

  function changeLabel(newLabel: Label | null) {
    form.clearError();
    setLabel(newLabel);
  }

  // This form's own request makes the device known, before or without its response.
  const hasSentRequest = form.isSubmitting || form.error !== null;
  const isAlreadyListed = knownDevice !== undefined && !hasSentRequest;
  return (
    <>
      <LabelScanner label={label} onChange={changeLabel} disabled={form.isSubmitting} />
      {isAlreadyListed && <KnownDeviceBanner device={knownDevice} />}
      {label && !isAlreadyListed && (
        <>
          <FormField
            form={form}
            name="name"
            label={t('devices.fields.name')}
            hint={t('devices.add.nameHint')}
            maxLength={MAX_LENGTH.deviceName}
            autoFocus
          />
          <SubmitButton form={form} label={t('devices.add.submit')} requiresServer />
        </>
      )}
    </>
  );
}
