import { signInWithCustomToken, signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { AppError, hasErrorCode } from '@/shared/errors';
import { getIdentifierKind } from '@/shared/validation/identifier';

import { callApi } from '../firebase/callApi';
import { getConnection } from '../firebase/connection';
import { replaceErrorCode, throwAuthError } from './authErrors';

export async function signInWithToken({ customToken }: { customToken: string }): Promise<string> {
  const { auth } = getConnection();
  const { user } = await signInWithCustomToken(auth, customToken).catch(throwAuthError);
  return user.uid;
}

async function signInWithLoginAddress(email: string, password: string): Promise<string> {
  const { auth } = getConnection();
  const { user } = await signInWithEmailAndPassword(auth, email, password).catch(throwAuthError);
  const { claims } = await user.getIdTokenResult();
  if (claims.member === true) return user.uid;
  await signOut(auth);
  throw new AppError('registration-incomplete');
}

async function signInWithIdentifier(identifier: string, password: string): Promise<string> {
  if (getIdentifierKind(identifier) === 'email') {
    try {
      return await signInWithLoginAddress(identifier, password);
    } catch (error) {
      // The login address can differ from the verified one, which only the function can look up.
      if (!hasErrorCode(error, 'wrong-credentials')) throw error;
    }
  }
  return signInWithToken(await callApi('signInWithPassword', { identifier, password }));
}

/** Resolves to the id of the signed-in member. */
export function signInWithPassword(identifier: string, password: string): Promise<string> {
  const reportAsOffline = replaceErrorCode('not-confirmed', 'offline');
  return signInWithIdentifier(identifier, password).catch(reportAsOffline);
}

/** Resolves to the id of the signed-in member. */
export async function signInWithCode(phone: string, code: string): Promise<string> {
  return signInWithToken(await callApi('signInWithCode', { identifier: phone, code }));
}
