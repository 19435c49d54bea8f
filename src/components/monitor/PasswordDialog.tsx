import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_VNC_PASSWORD_LENGTH, vncPasswordSchema } from '@/lan/localPanelForm';
import { setLocalPassword } from '@/stores/localPanelStore';

import { ErrorBanner } from '../ErrorBanner';
import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { useValidatedForm } from '../form/useValidatedForm';
import { Dialog } from '../overlay/Dialog';

const schema = z.object({ vncPassword: vncPasswordSchema });

interface Props {
  panelId: string;
  reason: 'wrongPassword' | 'passwordRequired';
  onSaved: () => void;
  onCancel: () => void;
}

export function PasswordDialog({ panelId, reason, onSaved, onCancel }: Props) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema,
    defaultValues: { vncPassword: '' },
    onSubmit: ({ vncPassword }) => setLocalPassword(panelId, vncPassword).then(onSaved),
  });
  return (
    <Dialog
      title={t(`monitor.failure.${reason}.title`)}
      message={t('monitor.password.message')}
      confirm={{ label: t('monitor.connect'), isBusy: form.isSubmitting, onPress: form.submit }}
      onCancel={onCancel}
    >
      <FormField
        form={form}
        name="vncPassword"
        label={t('local.password')}
        maxLength={MAX_VNC_PASSWORD_LENGTH}
        {...INPUT_PRESETS.currentPassword}
        autoComplete="off"
        autoFocus
      />
      <ErrorBanner error={form.error} />
    </Dialog>
  );
}
