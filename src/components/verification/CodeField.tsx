import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '../form/FormField';
import { INPUT_PRESETS } from '../form/inputPresets';
import { SentCodeCard } from './SentCodeCard';
import type { SentCode } from './useCodeRequest';

/** The field for a verification code, below the card that says where the code was sent. */
export function CodeField<Input extends FieldValues, Output>({
  sentCode,
  ...props
}: Omit<FormFieldProps<Input, Output>, 'label'> & { sentCode: SentCode }) {
  const { t } = useTranslation();

  return (
    <>
      <SentCodeCard sentCode={sentCode} onResend={props.form.clearError} />
      <FormField label={t('auth.code.label')} autoFocus {...INPUT_PRESETS.code} {...props} />
    </>
  );
}
