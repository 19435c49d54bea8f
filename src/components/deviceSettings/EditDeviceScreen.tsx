import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { updateDevice } from '@/services/devices/updateDevice';
import { deviceNameSchema, MAX_LENGTH, notesSchema } from '@/shared/validation/text';
import { showSuccessToast } from '@/stores/toastStore';

import { FormField } from '../form/FormField';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { ScrollPage } from '../page/ScrollPage';

const schema = z.object({ name: deviceNameSchema, notes: notesSchema });

export function EditDeviceScreen({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [initialValues] = useState({ name: device.name, notes: device.notes });
  const form = useValidatedForm({
    schema,
    defaultValues: initialValues,
    confirmDiscard: true,
    onSubmit: async (values) => {
      // An untouched field must not overwrite an edit made meanwhile on another phone.
      const changes = pickBy(values, (value, field) => value !== initialValues[field]);
      await updateDevice(device.id, changes);
      showSuccessToast(t('common.saved'));
      closeScreen();
    },
  });

  return (
    <ScrollPage title={t('devices.menu.edit')}>
      <FormField
        form={form}
        name="name"
        nextField="notes"
        label={t('devices.fields.name')}
        maxLength={MAX_LENGTH.deviceName}
      />
      <FormField
        form={form}
        name="notes"
        label={t('devices.fields.notes')}
        hint={t('devices.fields.notesHint')}
        maxLength={MAX_LENGTH.notes}
        multiline
      />
      <SubmitButton form={form} label={t('common.save')} requiresServer />
    </ScrollPage>
  );
}
