import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { IDENTIFIER_SCHEMAS } from '@/shared/validation/identifier';

import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';

interface Props {
  kind: keyof typeof IDENTIFIER_SCHEMAS;
  /** The screen keeps the text, so that it is still there when the user returns to this step. */
  initialText: string;
  onChangeText: (text: string) => void;
  onSubmit: (values: { identifier: string }) => Promise<void>;
}

/** Asks where to send a verification code. */
export function IdentifierForm({ kind, initialText, onChangeText, onSubmit }: Props) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: z.object({ identifier: IDENTIFIER_SCHEMAS[kind] }),
    defaultValues: { identifier: initialText },
    onSubmit,
  });
  return (
    <>
      <FormField
        form={form}
        name="identifier"
        label={t(`auth.labels.${kind}`)}
        hint={t(`auth.codeHints.${kind}`)}
        onChangeText={onChangeText}
        {...INPUT_PRESETS[kind]}
      />
      <SubmitButton form={form} label={t('auth.code.send')} />
    </>
  );
}
