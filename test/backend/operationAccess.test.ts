import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { partition, without } from 'es-toolkit';

import { operations } from '@/shared/api/operations';

import { saveLink } from '../../functions/src/messaging/links';
import { raiseAlarm } from '../support/raiseAlarm';
import { addGroup, shareDevice } from '../support/sharing';
import { OPERATION_TABLE, PEOPLE, WRITES, WRITES_NOTHING } from './support/operationTable';
import { createTestBackend } from './support/testBackend';

/** Even a refused call may write to these. */
const BOOKKEEPING_COLLECTIONS = ['rateLimits', 'requests'];

const REPORTED_VNC = {
  hosts: ['192.0.2.10'],
  port: 5900,
  name: 'Panel',
  password: 'operate',
  viewPassword: 'view',
  epoch: 1,
};

/** `unverified` has the owner's user id, so only its missing `member` claim can refuse it. */
async function addPeople(backend) {
  const names = ['Owner', 'Guest', 'Former Guest', 'Stranger'];
  const [owner, guest, formerGuest, stranger] = await Promise.all(
    names.map((name) => backend.addMember(name)),
  );
  const unverifiedToken = { uid: owner.id, auth_time: Math.ceil(Date.now() / 1000) };
  const unverified = { ...owner, call: backend.createCaller(unverifiedToken) };
  const signedOut = { ...owner, call: backend.createCaller() };
  return { owner, guest, formerGuest, stranger, unverified, signedOut };
}

async function createScenario(setupCalls) {
  const backend = createTestBackend();
  const { devices } = backend.context.collections;
  const people = await addPeople(backend);
  const { owner, guest, formerGuest } = people;
  await saveLink(backend.context, owner.id, 'https://chat.example.com/owner');

  const device = await backend.addDevice(owner, { unit: { online: true, vnc: REPORTED_VNC } });
  await devices.doc(device.id).update({ pinned: true, lat: 48, lng: 11 });
  await shareDevice(owner, device, guest);
  await shareDevice(owner, device, formerGuest);
  await formerGuest.call('leaveDevice', { deviceId: device.id });
  const alarm = await raiseAlarm(backend, device);

  const input = {
    deviceId: device.id,
    deviceIds: [device.id],
    serial: device.serial,
    guestId: guest.id,
    groupId: await addGroup(backend, owner),
    alarmId: alarm.id,
    alarmIds: [alarm.id],
    leaseId: randomUUID(),
  };
  for (const [person, operation] of Object.entries(setupCalls)) {
    await people[person].call(operation, input);
  }
  return { backend, people, device, input, freeUnit: await backend.addUnit() };
}

async function readAllData(backend) {
  const names = (await backend.context.db.listCollections()).map(({ id }) => id);
  return Promise.all(without(names, ...BOOKKEEPING_COLLECTIONS).map(backend.readCollection));
}

/** Every person meets the same data: a call that writes is followed by a new scenario. */
async function assertOutcomes(operation, { expected, getInput, setupCalls = {} }) {
  const [writers, others] = partition(PEOPLE, (person) => expected[person] === WRITES);
  let scenario = await createScenario(setupCalls);
  let initialData = await readAllData(scenario.backend);

  function callAs(person) {
    const caller = scenario.people[person];
    return caller.call(operation, { ...scenario.input, ...getInput?.(scenario, caller) });
  }

  for (const person of others) {
    const outcome = await callAs(person).then(
      () => WRITES_NOTHING,
      (error) => error.code,
    );
    assert.deepEqual({ [person]: outcome }, { [person]: expected[person] });
  }
  assert.deepEqual(await readAllData(scenario.backend), initialData);

  for (const [index, person] of writers.entries()) {
    if (index > 0) {
      scenario = await createScenario(setupCalls);
      initialData = await readAllData(scenario.backend);
    }
    await callAs(person);
    assert.notDeepEqual(
      await readAllData(scenario.backend),
      initialData,
      `${person} wrote nothing`,
    );
  }
}

test('the table has a row for each operation', () => {
  assert.deepEqual(Object.keys(OPERATION_TABLE).sort(), Object.keys(operations).sort());
});

describe('each person gets the outcome in the table', { concurrency: 4 }, () => {
  for (const [operation, row] of Object.entries(OPERATION_TABLE)) {
    test(operation, () => assertOutcomes(operation, row));
  }
});
