import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes, onAuthStateChanged, signOut } from 'firebase/auth';
import { z } from 'zod';

import { callApi } from '../firebase/callApi';
import { getConnection } from '../firebase/connection';
import { defineSavedValue } from '../storage/savedValue';

const REFUSED_TOKEN_CODES: string[] = [
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DISABLED,
  AuthErrorCodes.INVALID_AUTH,
  'auth/invalid-refresh-token',
];

/** Start-up reads this instead of waiting for Firebase Authentication, which takes 60 s offline. */
export const savedUserId = defineSavedValue('session', z.string());

export function signOutOfFirebase(): Promise<void> {
  return signOut(getConnection().auth);
}

let pendingAccountChange: Promise<unknown> = Promise.resolve();

/** Runs `changeAccount`, which revokes the session's tokens, without ending the session meanwhile. */
export function deferSessionEnd(changeAccount: () => Promise<void>): Promise<void> {
  const change = changeAccount();
  pendingAccountChange = Promise.allSettled([change]);
  return change;
}

/** Calls `onEnd` when Firebase Authentication no longer has `userId` signed in. */
export function watchSessionEnd(userId: string, onEnd: () => void): () => void {
  const { auth } = getConnection();
  let isWatching = true;
  const unsubscribe = onAuthStateChanged(auth, async () => {
    await pendingAccountChange;
    if (isWatching && auth.currentUser?.uid !== userId) onEnd();
  });
  return () => {
    isWatching = false;
    unsubscribe();
  };
}

/**
 * Signs out if the session was revoked, or its account disabled or deleted. Resolves to true if a
 * user is still signed in.
 */
export async function verifySession(): Promise<boolean> {
  const { auth } = getConnection();
  await auth.authStateReady();
  if (auth.currentUser === null) return false;

  // A forced token refresh would tell the same, but a new token restarts every Firestore listener.
  await callApi('checkSession', {}).catch(async ({ cause }: Error) => {
    // `callApi` signs out if `api` refuses the session. A missing network says nothing about it.
    if (cause instanceof FirebaseError && REFUSED_TOKEN_CODES.includes(cause.code)) {
      await signOut(auth);
    }
  });
  return auth.currentUser !== null;
}
