import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { labelSchema, type Label } from '@/shared/validation/label';
import { showErrorToast } from '@/stores/toastStore';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { CardRow } from '../CardRow';
import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { useValidatedForm, type ValidatedForm } from '../form/useValidatedForm';
import { SegmentPicker } from '../SegmentPicker';
import { ThemedText } from '../ThemedText';
import { CameraInput } from './CameraInput';
import { useCameraPermission } from './useCameraPermission';

const INPUT_MODES = ['camera', 'manual'] as const;

function ManualInput({ form }: { form: ValidatedForm<Label, Label> }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="serial"
        nextField="key"
        label={t('devices.fields.serial')}
        {...INPUT_PRESETS.label}
      />
      <FormField
        form={form}
        name="key"
        label={t('devices.fields.key')}
        hint={t('devices.scan.manualHint')}
        {...INPUT_PRESETS.label}
      />
      <Button label={t('common.continue')} onPress={form.submit} />
    </>
  );
}

interface Props {
  label: Label | null;
  onChange: (label: Label | null) => void;
  disabled?: boolean;
}

/** Reads a panel's label by camera or by hand. Render it directly inside a `ScrollPage`. */
export function LabelScanner({ label, onChange, disabled }: Props) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof INPUT_MODES)[number]>('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const permission = useCameraPermission(mode === 'camera' && label === null);
  // The form outlives its fields, so that the user can correct a label that the server refused.
  const form = useValidatedForm({
    schema: labelSchema,
    defaultValues: { serial: '', key: '' },
    confirmDiscard: label === null,
    onSubmit: async (typedLabel) => {
      setMode('manual');
      onChange(typedLabel);
    },
  });

  if (label) {
    return (
      <CardRow
        icon="qr-code-outline"
        title={label.serial}
        caption={t('devices.fields.serial')}
        disabled={disabled}
        onPress={() => onChange(null)}
        trailing={
          <ThemedText variant="label" tone="accent">
            {t('devices.scan.change')}
          </ThemedText>
        }
      />
    );
  }

  const canUseCamera = !permission.isDenied && !hasCameraFailed;
  return (
    <>
      {canUseCamera && (
        <SegmentPicker
          label={t('devices.scan.mode')}
          options={INPUT_MODES.map((value) => ({ value, label: t(`devices.scan.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      {permission.isDenied && (
        <Banner
          icon="videocam-off-outline"
          title={t('devices.scan.cameraDenied')}
          message={t('devices.scan.cameraDeniedMessage')}
          action={{
            label: t('devices.scan.openSettings'),
            onPress: () => openSettings().catch(showErrorToast),
          }}
        />
      )}
      {hasCameraFailed && (
        <Banner icon="videocam-off-outline" title={t('devices.scan.cameraFailed')} />
      )}
      {canUseCamera && mode === 'camera' ? (
        <CameraInput
          hasPermission={permission.isGranted}
          onLabel={onChange}
          onError={() => setHasCameraFailed(true)}
        />
      ) : (
        <ManualInput form={form} />
      )}
    </>
  );
}
