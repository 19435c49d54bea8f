import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  updateCurrentUser,
  updatePassword,
  type User,
} from 'firebase/auth';

import { AppError, hasErrorCode } from '@/shared/errors';
import { getIdentifierKind } from '@/shared/validation/identifier';

import { callApi } from '../firebase/callApi';
import { getConnection } from '../firebase/connection';
import { prepareRequest } from '../firebase/prepareRequest';
import { replaceErrorCode, throwAuthError } from './authErrors';
import { deferSessionEnd } from './session';

interface IdentifierChange {
  identifier: string;
  code: string;
  password: string;
}

async function getCurrentLogin(): Promise<{ user: User; loginAddress: string }> {
  await prepareRequest();
  const user = getConnection().auth.currentUser;
  if (!user?.email) throw new AppError('unauthenticated');
  return { user, loginAddress: user.email };
}

/** Gets new tokens for `user`, and undoes a sign-out that the revoked ones caused meanwhile. */
async function renewTokens(user: User, loginAddress: string, password: string): Promise<void> {
  const { auth } = getConnection();
  const credential = EmailAuthProvider.credential(loginAddress, password);
  await reauthenticateWithCredential(user, credential).catch(throwAuthError);
  if (auth.currentUser === null) await updateCurrentUser(auth, user);
}

/** Throws `wrong-password` unless `password` is the signed-in user's. */
export async function reauthenticate(password: string): Promise<void> {
  const { user, loginAddress } = await getCurrentLogin();
  await renewTokens(user, loginAddress, password)
    .catch(replaceErrorCode('wrong-credentials', 'wrong-password'))
    .catch(replaceErrorCode('not-confirmed', 'offline'));
}

/**
 * Runs `change`, which revokes every session of the account, and continues this one with `renew`.
 * If the response to `change` is lost, a successful renewal proves that it took effect.
 */
function changeCredential(change: () => Promise<void>, renew: () => Promise<void>): Promise<void> {
  return deferSessionEnd(async () => {
    try {
      await change();
    } catch (error) {
      if (!hasErrorCode(error, 'not-confirmed')) throw error;
    }
    await renew().catch(replaceErrorCode('wrong-credentials', 'not-confirmed'));
  });
}

export async function changePassword(currentPassword: string, newPassword: string): Promise<void> {
  await reauthenticate(currentPassword);
  const { user, loginAddress } = await getCurrentLogin();
  await changeCredential(
    () => updatePassword(user, newPassword).catch(throwAuthError),
    () => renewTokens(user, loginAddress, newPassword),
  );
}

export async function changeIdentifier({ password, ...input }: IdentifierChange): Promise<void> {
  const sendChange = () => callApi('changeIdentifier', input);
  if (getIdentifierKind(input.identifier) === 'phone') return sendChange();

  const { user } = await getCurrentLogin();
  await changeCredential(sendChange, () => renewTokens(user, input.identifier, password));
}
