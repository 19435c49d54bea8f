import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { callApi } from '@/services/firebase/callApi';
import { passwordSchema, verificationCodeSchema } from '@/shared/validation/credentials';
import { showSuccessToast } from '@/stores/toastStore';

import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { ScrollPage } from '../page/ScrollPage';
import { ThemedText } from '../ThemedText';
import { CodeField } from '../verification/CodeField';
import type { SentCode } from '../verification/useCodeRequest';
import { IdentifierForm } from './IdentifierForm';
import { useVisitorCode } from './useVisitorCode';

const schema = z.object({ code: verificationCodeSchema, password: passwordSchema });

function NewPasswordForm({ sentCode }: { sentCode: SentCode }) {
  const { t } = useTranslation();
  const { identifier } = sentCode.request;
  const form = useValidatedForm({
    schema,
    defaultValues: { code: '', password: '' },
    confirmDiscard: true,
    async onSubmit(values) {
      await callApi('resetPassword', { ...values, identifier });
      showSuccessToast(t('auth.reset.done'));
      router.dismissTo({ pathname: '/sign-in', params: { identifier } });
    },
  });
  return (
    <>
      <CodeField form={form} name="code" nextField="password" sentCode={sentCode} />
      <FormField
        form={form}
        name="password"
        label={t('auth.labels.newPassword')}
        hint={t('auth.passwordHint')}
        {...INPUT_PRESETS.newPassword}
      />
      <SubmitButton form={form} label={t('auth.reset.submit')} />
    </>
  );
}

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ identifier?: string }>();
  const [identifierText, setIdentifierText] = useState(params.identifier ?? '');
  const { sentCode, requestCode } = useVisitorCode('resetPassword');
  return (
    <ScrollPage title={t('auth.reset.title')}>
      {sentCode ? (
        <NewPasswordForm sentCode={sentCode} />
      ) : (
        <>
          <ThemedText tone="muted">{t('auth.reset.intro')}</ThemedText>
          <IdentifierForm
            kind="identifier"
            initialText={identifierText}
            onChangeText={setIdentifierText}
            onSubmit={requestCode}
          />
        </>
      )}
    </ScrollPage>
  );
}
