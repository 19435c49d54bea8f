import type { FieldValues } from 'react-hook-form';

import { Button, type ButtonProps } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import type { ValidatedForm } from './useValidatedForm';

interface Props extends Pick<ButtonProps, 'label' | 'requiresServer'> {
  form: Pick<ValidatedForm<FieldValues, unknown>, 'submit' | 'isSubmitting' | 'error'>;
}

/** A form's main button, below the error of its last submission. */
export function SubmitButton({ form, ...props }: Props) {
  return (
    <>
      <ErrorBanner error={form.error} />
      <Button isBusy={form.isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}
