import { useController, type FieldPathByValue, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VALIDATION_CODES } from '@/shared/validation/codes';

import { TextField, type TextFieldProps } from './TextField';
import type { ValidatedForm } from './useValidatedForm';

export interface FormFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  form: ValidatedForm<Input, Output>;
  name: FieldPathByValue<Input, string>;
  /** The field that the return key focuses. Without it, the return key submits the form. */
  nextField?: Path<Input>;
  /** The limit that the error message names. Longer input is reported, never truncated. */
  maxLength?: number;
}

export function FormField<Input extends FieldValues, Output>({
  form,
  name,
  nextField,
  maxLength,
  onChangeText,
  onBlur,
  ...props
}: FormFieldProps<Input, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control: form.control, name });

  function describeFieldError(): string | undefined {
    if (!error) return undefined;
    const code = VALIDATION_CODES.find((candidate) => candidate === error.message);
    if (code === 'tooLong' && maxLength) return t('validation.tooLongWithLimit', { maxLength });
    return code ? t(`validation.${code}`) : error.message;
  }

  const returnKeyProps: Partial<TextFieldProps> = nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : { returnKeyType: 'done', onSubmitEditing: () => form.submit() };

  return (
    <TextField
      ref={ref}
      value={value}
      error={describeFieldError()}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      {...(props.multiline ? {} : returnKeyProps)}
      {...props}
    />
  );
}
