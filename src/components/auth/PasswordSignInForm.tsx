import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { signInWithPassword } from '@/services/auth/signIn';
import { currentPasswordSchema } from '@/shared/validation/credentials';
import { identifierSchema } from '@/shared/validation/identifier';
import { startSession } from '@/stores/sessionStore';

import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';

const schema = z.object({ identifier: identifierSchema, password: currentPasswordSchema });

export interface SignInFormProps {
  initialIdentifier: string;
  onChangeIdentifier: (text: string) => void;
}

export function PasswordSignInForm({ initialIdentifier, onChangeIdentifier }: SignInFormProps) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema,
    defaultValues: { identifier: initialIdentifier, password: '' },
    onSubmit: async ({ identifier, password }) =>
      startSession(await signInWithPassword(identifier, password)),
  });
  return (
    <>
      <FormField
        form={form}
        name="identifier"
        nextField="password"
        label={t('auth.labels.identifier')}
        onChangeText={onChangeIdentifier}
        {...INPUT_PRESETS.identifier}
      />
      <FormField
        form={form}
        name="password"
        label={t('auth.labels.password')}
        {...INPUT_PRESETS.currentPassword}
      />
      <SubmitButton form={form} label={t('auth.signIn.title')} />
    </>
  );
}
