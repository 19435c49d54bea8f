import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTH } from '@/shared/validation/text';

import { FormField, type FormFieldProps } from '../form/FormField';

export function UsernameField<Input extends FieldValues, Output>(
  props: Omit<FormFieldProps<Input, Output>, 'label'>,
) {
  const { t } = useTranslation();

  return (
    <FormField
      label={t('auth.labels.username')}
      hint={t('auth.usernameHint')}
      maxLength={MAX_LENGTH.username}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}
