import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { registerAccount } from '@/services/auth/registerAccount';
import { passwordSchema, verificationCodeSchema } from '@/shared/validation/credentials';
import { MAX_LENGTH, usernameSchema } from '@/shared/validation/text';
import { useLanguage } from '@/stores/preferenceStore';
import { showSuccessToast } from '@/stores/toastStore';

import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { useValidatedForm } from '../form/useValidatedForm';
import { SentCodeCard } from '../verification/SentCodeCard';
import type { SentCode } from '../verification/useCodeRequest';

const schema = z.object({
  code: verificationCodeSchema,
  username: usernameSchema,
  password: passwordSchema,
});

export function RegistrationForm({ sentCode }: { sentCode: SentCode }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { identifier } = sentCode.request;
  const form = useValidatedForm({
    schema,
    defaultValues: { code: '', username: '', password: '' },
    confirmDiscard: true,
    async onSubmit(values) {
      await registerAccount({ ...values, identifier, language });
      showSuccessToast(t('auth.register.done'));
      router.dismissTo({ pathname: '/sign-in', params: { identifier } });
    },
  });
  return (
    <>
      <SentCodeCard sentCode={sentCode} onResend={form.clearError} />
      <FormField
        form={form}
        name="code"
        nextField="username"
        label={t('auth.code.label')}
        autoFocus
        {...INPUT_PRESETS.code}
      />
      <FormField
        form={form}
        name="username"
        nextField="password"
        label={t('auth.labels.username')}
        hint={t('auth.usernameHint')}
        maxLength={MAX_LENGTH.username}
        {...INPUT_PRESETS.personName}
      />
      <FormField
        form={form}
        name="password"
        label={t('auth.labels.password')}
        hint={t('auth.passwordHint')}
        {...INPUT_PRESETS.newPassword}
      />
      <ErrorBanner error={form.error} />
      <Button label={t('auth.register.submit')} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
