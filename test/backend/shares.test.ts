import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pick } from 'es-toolkit';

import { ALL_RIGHTS, pickRights } from '@/shared/rights';

import { expireShares } from '../../functions/src/shares/expireShares';
import { GUEST_LOOKUP_LIMIT } from '../../functions/src/shares/shareDevices';
import { setRemainingAttempts } from './support/setRemainingAttempts';
import { createSharedDevice, shareDevice, VIEW_ONLY } from './support/sharedDevice';

const HOUR_MS = 60 * 60 * 1000;
const IN_ONE_HOUR = { type: 'after', durationMs: HOUR_MS };
const UNKNOWN_ACCOUNT = { email: 'unknown@example.com' };

async function createFixture(shareOptions = {}) {
  const fixture = await createSharedDevice(shareOptions);
  const { backend, owner, guest, device } = fixture;
  return {
    ...fixture,
    readShare: () => backend.readDocument(`shares/${device.id}_${guest.id}`),
    readEpoch: async () => (await backend.readDocument(`units/${device.serial}`)).epoch,
    updateShare: (changes) =>
      owner.call('updateShare', { deviceId: device.id, guestId: guest.id, ...changes }),
  };
}

test('a share holds the granted rights and both names, and does not expire by default', async () => {
  const { readShare } = await createFixture({ rights: VIEW_ONLY });
  const expected = { ...VIEW_ONLY, ownerName: 'Owner', guestName: 'Guest', expiresAt: null };
  assert.deepEqual(pick(await readShare(), Object.keys(expected)), expected);
});

test('a guest is found by a mobile number typed with separators', async () => {
  const { backend, owner, guest, device } = await createFixture();
  const phoneGuest = await backend.addMember('Operator', { phone: '+8613800138000' });
  const identifier = '+86 138-0013-8000';
  await owner.call('shareDevice', { deviceId: device.id, identifier, rights: VIEW_ONLY });
  const { guestIds } = await backend.readDocument(`devices/${device.id}`);
  assert.deepEqual(guestIds, [guest.id, phoneGuest.id]);
});

test("an address that is only in an account's Auth record is not found", async () => {
  const { backend, owner, guest, device } = await createFixture();
  await backend.context.auth.updateUser(guest.id, UNKNOWN_ACCOUNT);
  await assert.rejects(shareDevice(owner, device, UNKNOWN_ACCOUNT), { code: 'account-not-found' });
});

test('an account that is deleted after the look-up gets no share', async (testContext) => {
  const { backend, owner, device } = await createFixture();
  const { db, collections } = backend.context;
  const invitee = await backend.addMember('Operator');
  const runTransaction = db.runTransaction.bind(db);
  testContext.mock.method(db, 'runTransaction', async (update) => {
    await collections.users.doc(invitee.id).delete();
    return runTransaction(update);
  });
  await assert.rejects(shareDevice(owner, device, invitee), { code: 'account-not-found' });
});

test('an owner cannot share with their own account', async () => {
  const { owner, device } = await createFixture();
  await assert.rejects(shareDevice(owner, device, owner), { code: 'self-share' });
});

test('the operate right without the view right is invalid', async () => {
  const { updateShare } = await createFixture();
  await assert.rejects(updateShare({ rights: { ...ALL_RIGHTS, canView: false } }), {
    code: 'invalid-input',
  });
});

test('sharing again replaces the rights of the existing share', async () => {
  const { backend, owner, guest, device } = await createFixture();
  await shareDevice(owner, device, guest, { rights: VIEW_ONLY });
  assert.deepEqual((await backend.readCollection('shares')).map(pickRights), [VIEW_ONLY]);
});

test('sharing again with the same settings logs nothing', async () => {
  const { backend, owner, guest, device } = await createFixture();
  await shareDevice(owner, device, guest);
  const types = (await backend.readCollection('activity')).map(({ type }) => type);
  assert.deepEqual(types.sort(), ['added', 'shared']);
});

test('a change of rights is logged with the new rights', async () => {
  const { backend, updateShare } = await createFixture();
  await updateShare({ rights: VIEW_ONLY });
  const entries = await backend.readCollection('activity');
  assert.deepEqual(entries.find(({ type }) => type === 'shareChanged').rights, VIEW_ONLY);
});

test('a change of rights leaves the expiry unchanged', async () => {
  const { clock, readShare, updateShare } = await createFixture({ expiry: IN_ONE_HOUR });
  await updateShare({ rights: VIEW_ONLY });
  assert.equal((await readShare()).expiresAt.toMillis(), clock.now() + HOUR_MS);
});

test('a change of the expiry leaves the rights unchanged', async () => {
  const { readShare, updateShare } = await createFixture({ rights: VIEW_ONLY });
  await updateShare({ expiry: IN_ONE_HOUR });
  assert.deepEqual(pickRights(await readShare()), VIEW_ONLY);
});

test('an expiry can be extended', async () => {
  const { clock, readShare, updateShare } = await createFixture({ expiry: IN_ONE_HOUR });
  const time = clock.now() + 2 * HOUR_MS;
  await updateShare({ expiry: { type: 'at', time } });
  assert.equal((await readShare()).expiresAt.toMillis(), time);
});

test('the loss of the operate right increments the epoch', async () => {
  const { readEpoch, updateShare } = await createFixture();
  const epoch = await readEpoch();
  await updateShare({ rights: VIEW_ONLY });
  assert.equal(await readEpoch(), epoch + 1);
});

test('the loss of only the alarm right disconnects no viewer', async () => {
  const { readEpoch, updateShare } = await createFixture();
  const epoch = await readEpoch();
  await updateShare({ rights: { ...ALL_RIGHTS, canReceiveAlarms: false } });
  assert.equal(await readEpoch(), epoch);
});

test('an expiry in the past is refused', async () => {
  const { clock, updateShare } = await createFixture();
  await assert.rejects(updateShare({ expiry: { type: 'at', time: clock.now() } }), {
    code: 'expiry-in-past',
  });
});

test('expireShares keeps a share until its last millisecond', async () => {
  const { backend, clock, readShare } = await createFixture({ expiry: IN_ONE_HOUR });
  clock.advance(HOUR_MS - 1);
  await expireShares(backend.context);
  assert.notEqual(await readShare(), undefined);
});

test("expireShares keeps the device's other guests", async () => {
  const { backend, clock, owner, device } = await createFixture({ expiry: IN_ONE_HOUR });
  const permanentGuest = await backend.addMember('Operator');
  await shareDevice(owner, device, permanentGuest);
  clock.advance(HOUR_MS);
  await expireShares(backend.context);
  const { guestIds } = await backend.readDocument(`devices/${device.id}`);
  assert.deepEqual(guestIds, [permanentGuest.id]);
});

test('an expired share cannot be updated before it is removed', async () => {
  const { clock, updateShare } = await createFixture({ expiry: IN_ONE_HOUR });
  clock.advance(HOUR_MS);
  await assert.rejects(updateShare({ expiry: { type: 'never' } }), { code: 'not-guest' });
});

test('look-ups of unknown accounts are rate-limited', async () => {
  const { backend, owner, guest, device } = await createFixture();
  await setRemainingAttempts(backend, GUEST_LOOKUP_LIMIT, owner.id, 1);
  await assert.rejects(shareDevice(owner, device, UNKNOWN_ACCOUNT), { code: 'account-not-found' });
  await assert.rejects(shareDevice(owner, device, guest), { code: 'rate-limited' });
});

test("look-ups through another user's device are rate-limited", async () => {
  const { backend, owner, guest, device } = await createFixture();
  await setRemainingAttempts(backend, GUEST_LOOKUP_LIMIT, guest.id, 1);
  await assert.rejects(shareDevice(guest, device, owner), { code: 'not-owner' });
  await assert.rejects(shareDevice(guest, device, owner), { code: 'rate-limited' });
});

test('successful shares do not count towards the rate limit', async () => {
  const { backend, owner, guest, device } = await createFixture();
  await setRemainingAttempts(backend, GUEST_LOOKUP_LIMIT, owner.id, 1);
  await shareDevice(owner, device, guest);
  await assert.doesNotReject(shareDevice(owner, device, guest));
});
