import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pick } from 'es-toolkit';

import { ALL_RIGHTS } from '@/shared/rights';

import { addGroup, createSharedDevice, shareDevice, VIEW_ONLY } from './support/sharedDevice';

const IN_ONE_MINUTE = { type: 'after', durationMs: 60_000 };

function transferDevice(owner, device, guest) {
  return owner.call('transferDevice', { deviceId: device.id, guestId: guest.id });
}

test('the owner and the guest swap roles', async () => {
  const { backend, owner, guest, device } = await createSharedDevice();
  await transferDevice(owner, device, guest);
  const { ownerId, guestIds } = await backend.readDocument(`devices/${device.id}`);
  assert.deepEqual({ ownerId, guestIds }, { ownerId: guest.id, guestIds: [owner.id] });
});

test('the former owner has all rights, without expiry', async () => {
  const shareOptions = { rights: VIEW_ONLY, expiry: IN_ONE_MINUTE };
  const { backend, owner, guest, device } = await createSharedDevice(shareOptions);
  await transferDevice(owner, device, guest);
  const expected = { ...ALL_RIGHTS, guestId: owner.id, expiresAt: null };
  const [share] = await backend.readCollection('shares');
  assert.deepEqual(pick(share, Object.keys(expected)), expected);
});

test("another guest's share keeps its rights and names the new owner", async () => {
  const { backend, owner, guest, device } = await createSharedDevice();
  const otherGuest = await backend.addMember('Operator');
  await shareDevice(owner, device, otherGuest, { rights: VIEW_ONLY });
  await transferDevice(owner, device, guest);
  const expected = { ...VIEW_ONLY, ownerId: guest.id, ownerName: 'Guest' };
  const share = await backend.readDocument(`shares/${device.id}_${otherGuest.id}`);
  assert.deepEqual(pick(share, Object.keys(expected)), expected);
});

test("the device stays in both users' groups", async () => {
  const { backend, owner, guest, device } = await createSharedDevice();
  await addGroup(backend, owner, [device]);
  await addGroup(backend, guest, [device]);
  await transferDevice(owner, device, guest);
  assert.equal((await backend.readCollection('groupMembers')).length, 2);
});

test('a transfer leaves the unit unchanged, so it disconnects no viewer', async () => {
  const { backend, owner, guest, device } = await createSharedDevice();
  const unit = await backend.readDocument(`units/${device.serial}`);
  await transferDevice(owner, device, guest);
  assert.deepEqual(await backend.readDocument(`units/${device.serial}`), unit);
});

test('the log names the former and the new owner', async () => {
  const { backend, owner, guest, device } = await createSharedDevice();
  await transferDevice(owner, device, guest);
  const entries = await backend.readCollection('activity');
  const { actorName, subjectName } = entries.find(({ type }) => type === 'transferred');
  assert.deepEqual([actorName, subjectName], ['Owner', 'Guest']);
});

test('a user who is not a guest cannot become the owner', async () => {
  const { backend, owner, device } = await createSharedDevice();
  const stranger = await backend.addMember('Stranger');
  await assert.rejects(transferDevice(owner, device, stranger), { code: 'not-guest' });
});

test('a guest whose share has expired cannot become the owner', async () => {
  const { clock, owner, guest, device } = await createSharedDevice({ expiry: IN_ONE_MINUTE });
  clock.advance(IN_ONE_MINUTE.durationMs);
  await assert.rejects(transferDevice(owner, device, guest), { code: 'not-guest' });
});
