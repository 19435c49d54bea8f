import { useTranslation } from 'react-i18next';

import { findByAddress } from '@/lan/localDevice';
import {
  localPanelFormSchema,
  MAX_VNC_PASSWORD_LENGTH,
  type LocalPanelFields,
} from '@/lan/localPanelForm';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { MAX_LENGTH } from '@/shared/validation/text';
import { requestConfirmation } from '@/stores/confirmationStore';
import { useLocalPanelStore, type LocalPanelSettings } from '@/stores/localPanelStore';

import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';

interface Props {
  /** The panel being edited; undefined for a new one. */
  panelId?: string;
  defaultValues: LocalPanelFields;
  onSave: (settings: LocalPanelSettings) => Promise<void>;
}

export function LocalPanelForm({ panelId, defaultValues, onSave }: Props) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const panels = useLocalPanelStore((state) => state.panels);

  // A duplicate is allowed, because different sites use the same private addresses.
  async function confirmAddress(settings: LocalPanelSettings): Promise<boolean> {
    const duplicate = panelId === undefined && findByAddress(panels, settings);
    if (!duplicate) return true;
    return requestConfirmation({
      title: t('local.duplicate.title'),
      message: t('local.duplicate.message', { name: duplicate.name }),
      confirmLabel: t('local.duplicate.confirm'),
    });
  }

  const form = useValidatedForm({
    schema: localPanelFormSchema,
    defaultValues,
    confirmDiscard: true,
    async onSubmit(settings) {
      if (!(await confirmAddress(settings))) return false;
      await onSave(settings);
      closeScreen();
      return true;
    },
  });

  return (
    <>
      <FormField
        form={form}
        name="ip"
        nextField="port"
        label={t('local.ip')}
        placeholder="192.168.1.10"
        {...INPUT_PRESETS.address}
      />
      <FormField
        form={form}
        name="port"
        nextField="name"
        label={t('local.port')}
        {...INPUT_PRESETS.port}
      />
      <FormField
        form={form}
        name="name"
        nextField="vncPassword"
        label={t('local.name')}
        maxLength={MAX_LENGTH.deviceName}
      />
      <FormField
        form={form}
        name="vncPassword"
        label={t('local.password')}
        hint={t('local.passwordHint')}
        maxLength={MAX_VNC_PASSWORD_LENGTH}
        {...INPUT_PRESETS.currentPassword}
        autoComplete="off"
      />
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}
