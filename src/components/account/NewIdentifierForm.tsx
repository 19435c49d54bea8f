import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { currentPasswordSchema } from '@/shared/validation/credentials';
import { IDENTIFIER_SCHEMAS, type IdentifierKind } from '@/shared/validation/identifier';
import { useProfileStore } from '@/stores/profileStore';

import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { FormField } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { ThemedText } from '../ThemedText';

export interface IdentifierChangeRequest {
  identifier: string;
  password: string;
}

interface Props {
  kind: IdentifierKind;
  initialValues: IdentifierChangeRequest;
  onSubmit: (request: IdentifierChangeRequest) => Promise<void>;
}

export function NewIdentifierForm({ kind, initialValues, onSubmit }: Props) {
  const { t } = useTranslation();
  const currentIdentifier = useProfileStore((state) => state.profile?.[kind]);
  const form = useValidatedForm({
    schema: z.object({ identifier: IDENTIFIER_SCHEMAS[kind], password: currentPasswordSchema }),
    defaultValues: initialValues,
    confirmDiscard: true,
    onSubmit,
  });
  return (
    <>
      <ThemedText tone="muted">{t(`account.${kind}.intro`)}</ThemedText>
      <Card>
        <DetailRow
          label={t('account.currentValue')}
          value={currentIdentifier ?? t('common.notSet')}
        />
      </Card>
      <FormField
        form={form}
        name="identifier"
        nextField="password"
        label={t(`account.${kind}.label`)}
        hint={t(`auth.codeHints.${kind}`)}
        {...INPUT_PRESETS[kind]}
      />
      <FormField
        form={form}
        name="password"
        label={t('auth.labels.currentPassword')}
        {...INPUT_PRESETS.currentPassword}
      />
      <SubmitButton form={form} label={t('auth.code.send')} requiresServer />
    </>
  );
}
