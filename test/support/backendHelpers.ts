import { randomUUID } from 'node:crypto';

import { createCaller, createMemberCaller } from '../../dev/seed/createCaller';
import { createMember } from '../../dev/seed/createMember';
import { buildUnit } from '../../functions/src/units/unit';
import { createUnitCredentials } from './writeFleet';

/** Creates and reads test data through `context`. The backend and browser tests share these. */
export function createBackendHelpers(context) {
  /** Creates a member account. `call` makes `api` requests as that member. */
  async function addMember(username, overrides = {}) {
    const email = `${randomUUID()}@example.com`;
    const details = { username, email, password: 'test-password-1', ...overrides };
    const id = await createMember(context, details);
    return { ...details, id, call: createMemberCaller(context, id) };
  }

  /** Registers a free unit, with `fields` over its defaults. Returns its label and secret. */
  async function addUnit(fields = {}) {
    const credentials = createUnitCredentials();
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
    context,
    createCaller: (token, clientIp) => createCaller(context, token, clientIp),
    addMember,
    addUnit,
    addDevice,
    readDocument,
    readCollection,
  };
}
