import { createUserWithEmailAndPassword } from 'firebase/auth';

import type { ParsedInput } from '@/shared/api/operations';
import { getIdentifierKind } from '@/shared/validation/identifier';

import { callApi } from '../firebase/callApi';
import { getConnection } from '../firebase/connection';
import { throwAuthError } from './authErrors';
import { signOutOfFirebase } from './session';
import { signInWithToken } from './signIn';

type Registration = ParsedInput<'registerPhone'>;

async function registerEmail({ password, ...details }: Registration): Promise<void> {
  const { identifier, code } = details;
  await callApi('prepareEmailRegistration', { identifier, code });
  const creation = createUserWithEmailAndPassword(getConnection().auth, identifier, password);
  const { user } = await creation.catch(throwAuthError);
  await callApi('completeEmailRegistration', { ...details, userId: user.uid });
}

async function registerPhone(registration: Registration): Promise<void> {
  await signInWithToken(await callApi('registerPhone', registration));
}

/** Creates a member account and leaves it signed out, since registration leads to Sign In. */
export function registerAccount(registration: Registration): Promise<void> {
  const isEmail = getIdentifierKind(registration.identifier) === 'email';
  return (isEmail ? registerEmail : registerPhone)(registration).finally(signOutOfFirebase);
}
