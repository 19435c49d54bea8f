import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCloseScreen } from '@/navigation/useCloseScreen';
import { changePassword } from '@/services/auth/credentials';
import { currentPasswordSchema, passwordSchema } from '@/shared/validation/credentials';
import { showSuccessToast } from '@/stores/toastStore';

import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { ScrollPage } from '../page/ScrollPage';
import { ThemedText } from '../ThemedText';

const schema = z.object({ currentPassword: currentPasswordSchema, newPassword: passwordSchema });

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const form = useValidatedForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    confirmDiscard: true,
    async onSubmit({ currentPassword, newPassword }) {
      await changePassword(currentPassword, newPassword);
      showSuccessToast(t('account.password.done'));
      closeScreen();
    },
  });
  return (
    <ScrollPage title={t('account.password.title')}>
      <ThemedText tone="muted">{t('account.password.intro')}</ThemedText>
      <FormField
        form={form}
        name="currentPassword"
        nextField="newPassword"
        label={t('auth.labels.currentPassword')}
        hint={t('account.password.forgottenHint')}
        {...INPUT_PRESETS.currentPassword}
      />
      <FormField
        form={form}
        name="newPassword"
        label={t('auth.labels.newPassword')}
        hint={t('auth.passwordHint')}
        {...INPUT_PRESETS.newPassword}
      />
      <SubmitButton form={form} label={t('account.password.title')} requiresServer />
    </ScrollPage>
  );
}
