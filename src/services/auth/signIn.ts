import { signInWithEmailAndPassword } from 'firebase/auth';

import { getConnection } from '../firebase/connection';

/** Resolves to the id of the signed-in user. */
export async function signInWithPassword(email: string, password: string): Promise<string> {
  const { user } = await signInWithEmailAndPassword(getConnection().auth, email, password);
  return user.uid;
}
