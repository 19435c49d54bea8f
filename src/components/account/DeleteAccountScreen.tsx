import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { reauthenticate } from '@/services/auth/credentials';
import { currentPasswordSchema } from '@/shared/validation/credentials';

import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { ScrollPage } from '../page/ScrollPage';
import { ThemedText } from '../ThemedText';
import { DeletionReviewPage } from './DeletionReviewPage';

const schema = z.object({ password: currentPasswordSchema });

function ReauthenticationPage({ onVerified }: { onVerified: (password: string) => void }) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await reauthenticate(password);
      onVerified(password);
    },
  });
  return (
    <ScrollPage title={t('account.deletion.title')}>
      <ThemedText tone="muted">{t('account.deletion.intro')}</ThemedText>
      <FormField
        form={form}
        name="password"
        label={t('auth.labels.currentPassword')}
        hint={t('account.password.forgottenHint')}
        {...INPUT_PRESETS.currentPassword}
      />
      <SubmitButton form={form} label={t('common.continue')} requiresServer />
    </ScrollPage>
  );
}

export function DeleteAccountScreen() {
  const [password, setPassword] = useState<string | null>(null);
  if (password === null) return <ReauthenticationPage onVerified={setPassword} />;
  return <DeletionReviewPage password={password} />;
}
