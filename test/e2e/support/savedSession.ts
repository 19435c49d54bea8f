import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';

import { getServerId } from '@/services/server/serverConfig';

import { DEV_FIREBASE_CONFIG, LOOPBACK_HOST, PORTS } from '../../../dev/config';
import { getDevContext } from '../../../dev/functions/getDevContext';

const SERVER = { host: LOOPBACK_HOST, port: PORTS.gateway, firebase: DEV_FIREBASE_CONFIG };

/** Signs `member` in, and returns the localStorage entries that the Sign In screen would leave. */
export async function createSavedSession(member) {
  const { email } = await getDevContext().auth.getUser(member.id);
  const app = initializeApp(DEV_FIREBASE_CONFIG, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  const { user } = await signInWithEmailAndPassword(auth, email, member.password);
  await deleteApp(app);

  const authKey = `firebase:authUser:${DEV_FIREBASE_CONFIG.apiKey}:${getServerId(SERVER)}`;
  return {
    [authKey]: JSON.stringify(user),
    session: JSON.stringify({ version: 1, value: member.id }),
  };
}
