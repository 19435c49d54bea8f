import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { registerAccount } from '@/services/auth/registerAccount';
import { passwordSchema, verificationCodeSchema } from '@/shared/validation/credentials';
import { usernameSchema } from '@/shared/validation/text';
import { useLanguage } from '@/stores/preferenceStore';
import { showSuccessToast } from '@/stores/toastStore';

import { UsernameField } from '../account/UsernameField';
import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { CodeField } from '../verification/CodeField';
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
      <CodeField form={form} name="code" nextField="username" sentCode={sentCode} />
      <UsernameField form={form} name="username" nextField="password" />
      <FormField
        form={form}
        name="password"
        label={t('auth.labels.password')}
        hint={t('auth.passwordHint')}
        {...INPUT_PRESETS.newPassword}
      />
      <SubmitButton form={form} label={t('auth.register.submit')} />
    </>
  );
}
