import { randomUUID } from 'node:crypto';
import { after } from 'node:test';

import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';

import { DEV_FIREBASE_CONFIG, EMULATOR_ENV } from '../../../dev/config';
import { createMember } from '../../../dev/seed/createMember';
import { dispatchRequest } from '../../../functions/src/api/dispatch';
import { systemClock } from '../../../functions/src/clock';
import { createContext } from '../../../functions/src/context';

Object.assign(process.env, EMULATOR_ENV);

after(() => Promise.all(getApps().map(deleteApp)));

/**
 * Runs the functions' code in this process, on an empty project of its own in the Auth and
 * Firestore emulators. Sent messages are collected in `outbox`.
 */
export function createTestBackend({ clock = systemClock, adapters = {} } = {}) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const outbox = { sms: [], mail: [], webhook: [] };
  const context = createContext(
    initializeApp({ projectId }, projectId),
    {
      firebaseConfig: { ...DEV_FIREBASE_CONFIG, projectId },
      smsSender: { sendSms: async (message) => void outbox.sms.push(message) },
      mailSender: { sendMail: async (message) => void outbox.mail.push(message) },
      webhookSender: { postJson: async (url, body) => void outbox.webhook.push({ url, body }) },
      ...adapters,
    },
    clock,
  );

  /** Returns a function that calls `api` with the decoded ID token `token`, or signed out. */
  function createCaller(token, clientIp = '127.0.0.1') {
    return (operation, input = {}, requestId = randomUUID()) =>
      dispatchRequest(context, { token, clientIp }, { operation, input, requestId });
  }

  /** Creates a member account. `call` makes `api` requests as that member. */
  async function addMember(username, overrides = {}) {
    const email = `${randomUUID()}@example.com`;
    const details = { username, email, password: 'test-password-1', ...overrides };
    const id = await createMember(context, details);
    const token = { uid: id, member: true, auth_time: Math.floor(Date.now() / 1000) };
    return { ...details, id, call: createCaller(token) };
  }

  return { projectId, context, outbox, createCaller, addMember };
}
