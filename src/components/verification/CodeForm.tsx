import { z } from 'zod';

import { verificationCodeSchema } from '@/shared/validation/credentials';

import { SubmitButton } from '../form/SubmitButton';
import { useValidatedForm } from '../form/useValidatedForm';
import { CodeField } from './CodeField';
import type { SentCode } from './useCodeRequest';

const schema = z.object({ code: verificationCodeSchema });

interface Props {
  sentCode: SentCode;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
}

/** The last step of a flow that asks for nothing but the code. */
export function CodeForm({ sentCode, submitLabel, onSubmit }: Props) {
  const form = useValidatedForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });
  return (
    <>
      <CodeField form={form} name="code" sentCode={sentCode} />
      <SubmitButton form={form} label={submitLabel} requiresServer />
    </>
  );
}
