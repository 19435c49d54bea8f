import { randomUUID } from 'node:crypto';
import { after } from 'node:test';

import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { DEV_FIREBASE_CONFIG, EMULATOR_ENV } from '../../../dev/config';
import { systemClock } from '../../../functions/src/clock';
import { createContext } from '../../../functions/src/context';
import { createBackendHelpers } from '../../support/backendHelpers';

Object.assign(process.env, EMULATOR_ENV);

after(() => Promise.all(getApps().map(deleteApp)));

/** The emulator's REST sign-in serves only its default project. Its hashes end in the password. */
function createPasswordVerifier(auth) {
  return {
    async verifyPassword(email, password) {
      const [user] = (await auth.getUsers([{ email }])).users;
      return Boolean(user?.passwordHash?.endsWith(`:password=${password}`) && !user.disabled);
    },
  };
}

/**
 * Runs the functions' code in this process, on an empty project of its own in the Auth and
 * Firestore emulators. Sent messages are collected in `outbox`.
 */
export function createTestBackend({ clock = systemClock, adapters = {} } = {}) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const outbox = { sms: [], mail: [], webhook: [] };
  const app = initializeApp({ projectId }, projectId);
  const context = createContext(
    app,
    {
      firebaseConfig: { ...DEV_FIREBASE_CONFIG, projectId },
      smsSender: { sendSms: async (message) => void outbox.sms.push(message) },
      mailSender: { sendMail: async (message) => void outbox.mail.push(message) },
      webhookSender: { postJson: async (url, body) => void outbox.webhook.push({ url, body }) },
      passwordVerifier: createPasswordVerifier(getAuth(app)),
      gatewayProbe: { checkHealth: async () => {} },
      ...adapters,
    },
    clock,
  );

  return { projectId, outbox, ...createBackendHelpers(context) };
}
