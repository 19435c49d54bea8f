import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { verificationCodeSchema } from '@/shared/validation/credentials';

import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { useValidatedForm } from '../form/useValidatedForm';
import { SentCodeCard } from './SentCodeCard';
import type { SentCode } from './useCodeRequest';

const schema = z.object({ code: verificationCodeSchema });

interface Props {
  sentCode: SentCode;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
}

/** The last step of a flow that asks for nothing but the code. */
export function CodeForm({ sentCode, submitLabel, onSubmit }: Props) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });
  return (
    <>
      <SentCodeCard sentCode={sentCode} onResend={form.clearError} />
      <FormField
        form={form}
        name="code"
        label={t('auth.code.label')}
        autoFocus
        {...INPUT_PRESETS.code}
      />
      <ErrorBanner error={form.error} />
      <Button label={submitLabel} isBusy={form.isSubmitting} requiresServer onPress={form.submit} />
    </>
  );
}
