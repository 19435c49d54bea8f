import { useTranslation } from 'react-i18next';

import { signInWithCode } from '@/services/auth/signIn';
import { getIdentifierKind } from '@/shared/validation/identifier';
import { startSession } from '@/stores/sessionStore';

import { CodeForm } from '../verification/CodeForm';
import { IdentifierForm } from './IdentifierForm';
import type { SignInFormProps } from './PasswordSignInForm';
import { useVisitorCode } from './useVisitorCode';

export function CodeSignInForm({ initialIdentifier, onChangeIdentifier }: SignInFormProps) {
  const { t } = useTranslation();
  const { sentCode, requestCode } = useVisitorCode('signIn');

  if (!sentCode) {
    return (
      <IdentifierForm
        kind="phone"
        initialText={getIdentifierKind(initialIdentifier) === 'phone' ? initialIdentifier : ''}
        onChangeText={onChangeIdentifier}
        onSubmit={requestCode}
      />
    );
  }
  const phone = sentCode.request.identifier;
  return (
    <CodeForm
      sentCode={sentCode}
      submitLabel={t('auth.signIn.title')}
      onSubmit={async (code) => startSession(await signInWithCode(phone, code))}
    />
  );
}
