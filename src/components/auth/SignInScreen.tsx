import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { signInWithPassword } from '@/services/auth/signIn';
import { passwordSchema } from '@/shared/validation/credentials';
import { identifierSchema } from '@/shared/validation/identifier';
import { startSession } from '@/stores/sessionStore';

import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { useValidatedForm } from '../form/useValidatedForm';
import { Logo } from '../Logo';
import { ScrollPage } from '../page/ScrollPage';

const schema = z.object({ identifier: identifierSchema, password: passwordSchema });

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema,
    defaultValues: { identifier: '', password: '' },
    onSubmit: async ({ identifier, password }) =>
      startSession(await signInWithPassword(identifier, password)),
  });
  return (
    <ScrollPage title={t('auth.signIn')} isRoot>
      <Logo size={56} />
      <FormField
        form={form}
        name="identifier"
        nextField="password"
        label={t('auth.identifier')}
        {...INPUT_PRESETS.identifier}
      />
      <FormField
        form={form}
        name="password"
        label={t('auth.password')}
        {...INPUT_PRESETS.currentPassword}
      />
      <ErrorBanner error={form.error} />
      <Button label={t('auth.signIn')} isBusy={form.isSubmitting} onPress={form.submit} />
    </ScrollPage>
  );
}
