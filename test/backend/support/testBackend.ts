import { randomBytes, randomUUID } from 'node:crypto';
import { after } from 'node:test';

import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';

import { DEV_FIREBASE_CONFIG, EMULATOR_ENV } from '../../../dev/config';
import { createMember } from '../../../dev/seed/createMember';
import { dispatchRequest } from '../../../functions/src/api/dispatch';
import { systemClock } from '../../../functions/src/clock';
import { createContext } from '../../../functions/src/context';
import { buildUnit } from '../../../functions/src/units/unit';

Object.assign(process.env, EMULATOR_ENV);

after(() => Promise.all(getApps().map(deleteApp)));

function createCode() {
  return randomBytes(6).toString('hex').toUpperCase();
}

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
      gatewayProbe: { checkHealth: async () => {} },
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

  /** Registers a free unit, with `fields` over its defaults. Returns its label and secret. */
  async function addUnit(fields = {}) {
    const credentials = { serial: `PH${createCode()}`, key: createCode(), secret: randomUUID() };
    const unit = { ...buildUnit(credentials), ...fields };
    await context.collections.units.doc(credentials.serial).create(unit);
    return credentials;
  }

  /** Registers a unit and lets `owner` add it. Returns the device's `id` and the unit's label. */
  async function addDevice(owner, { name = 'Line 1', unit = {} } = {}) {
    const { serial, key, secret } = await addUnit(unit);
    const { deviceId } = await owner.call('addDevice', { serial, key, name });
    return { id: deviceId, name, serial, key, secret };
  }

  /** Returns the data of the document at `path`, or undefined. */
  async function readDocument(path) {
    return (await context.db.doc(path).get()).data();
  }

  /** Returns every document of a collection, each with its `id`. */
  async function readCollection(name) {
    const { docs } = await context.db.collection(name).get();
    return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
  }

  return {
    projectId,
    context,
    outbox,
    createCaller,
    addMember,
    addUnit,
    addDevice,
    readDocument,
    readCollection,
  };
}
