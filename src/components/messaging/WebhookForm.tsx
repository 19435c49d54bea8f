import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { httpsUrlSchema } from '@/shared/validation/network';

import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { ThemedText } from '../ThemedText';

const schema = z.object({ url: httpsUrlSchema });

interface Props {
  initialUrl: string;
  onSubmit: (url: string) => Promise<void>;
}

export function WebhookForm({ initialUrl, onSubmit }: Props) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema,
    defaultValues: { url: initialUrl },
    confirmDiscard: true,
    onSubmit: ({ url }) => onSubmit(url),
  });
  return (
    <>
      <ThemedText tone="muted">{t('messaging.intro')}</ThemedText>
      <FormField
        form={form}
        name="url"
        label={t('messaging.url.label')}
        hint={t('messaging.url.hint')}
        placeholder="https://"
        {...INPUT_PRESETS.address}
      />
      <SubmitButton form={form} label={t('auth.code.send')} requiresServer />
    </>
  );
}
