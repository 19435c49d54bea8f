import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { useAsyncAction } from '@/lib/useAsyncAction';
import { requestConfirmation } from '@/stores/confirmationStore';

interface Options<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /**
   * Receives the normalised values. A rejection becomes the form's `error`. Resolve to false if
   * nothing was saved for another reason, such as a declined confirmation.
   */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Asks before the user leaves the screen with unsaved input. */
  confirmDiscard?: boolean;
}

/** `watch` and `formState` do not work under the React Compiler: use `useWatch` and `useFormState`. */
export interface ValidatedForm<Input extends FieldValues, Output> extends Omit<
  UseFormReturn<Input, unknown, Output>,
  'watch' | 'formState'
> {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  error: unknown;
  clearError: () => void;
}

export function useValidatedForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  confirmDiscard = false,
}: Options<Input, Output>): ValidatedForm<Input, Output> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  // Set before `onSubmit` runs, since `onSubmit` itself may navigate away.
  const isSubmittedRef = useRef(false);

  async function submitValues(values: Output) {
    Keyboard.dismiss();
    isSubmittedRef.current = true;
    const result = await onSubmit(values).catch((error: unknown) => {
      isSubmittedRef.current = false;
      throw error;
    });
    isSubmittedRef.current = result !== false;
  }

  const submission = useAsyncAction(() => form.handleSubmit(submitValues)());

  usePreventRemove(confirmDiscard && isDirty, async ({ data }) => {
    const canLeave =
      isSubmittedRef.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    ...form,
    submit: submission.run,
    isSubmitting: submission.isRunning,
    error: submission.error,
    clearError: submission.clearError,
  };
}
