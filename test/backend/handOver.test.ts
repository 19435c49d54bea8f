import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  REQUEST_DURATION_MS,
  RESERVATION_DURATION_MS,
} from '../../functions/src/control/unitControl';
import { connectOperator, createOccupiedDevice } from './support/controlledDevice';

async function createRequestedDevice() {
  const occupiedDevice = await createOccupiedDevice();
  const { owner, engineer, device } = occupiedDevice;
  const requester = connectOperator(engineer, device);
  await requester.request();
  return { ...occupiedDevice, requester, thirdUser: connectOperator(owner, device) };
}

test('a renewal tells the occupant who asks for control', async () => {
  const { engineer, holder } = await createRequestedDevice();
  assert.deepEqual((await holder.renew()).requester, { id: engineer.id, name: 'Service Engineer' });
});

test('a pending request grants nothing', async () => {
  const { requester } = await createRequestedDevice();
  assert.deepEqual(await requester.acquire(), { isGranted: false, requestStatus: 'pending' });
});

test('control that is given goes to the requester, not to a third user', async () => {
  const { holder, requester, thirdUser, readSession } = await createRequestedDevice();
  await holder.release();

  assert.equal((await readSession()).occupiedBy, 'Service Engineer');
  assert.equal((await thirdUser.acquire()).isGranted, false);
  assert.equal((await requester.acquire()).isGranted, true);
});

test('control that the requester never acquires becomes free', async () => {
  const { clock, holder, thirdUser } = await createRequestedDevice();
  await holder.release();
  clock.advance(RESERVATION_DURATION_MS);
  assert.equal((await thirdUser.acquire()).isGranted, true);
});

test('a declined request leaves the occupant in control', async () => {
  const { engineer, holder, requester } = await createRequestedDevice();
  await holder.decline(engineer);

  assert.deepEqual(await requester.acquire(), { isGranted: false, requestStatus: 'declined' });
  assert.deepEqual(await holder.renew(), { isGranted: true, requester: null });
});

test('only the occupant can decline a request', async () => {
  const { engineer, requester, thirdUser } = await createRequestedDevice();
  await thirdUser.decline(engineer);
  assert.deepEqual(await requester.acquire(), { isGranted: false, requestStatus: 'pending' });
});

test('an unanswered request expires', async () => {
  const { clock, holder, requester } = await createRequestedDevice();
  for (let elapsedMs = 0; elapsedMs < REQUEST_DURATION_MS; elapsedMs += 20_000) {
    clock.advance(20_000);
    await holder.renew();
  }
  assert.deepEqual(await requester.acquire(), { isGranted: false, requestStatus: null });
});

test('a withdrawn request no longer reaches the occupant', async () => {
  const { holder, requester } = await createRequestedDevice();
  await requester.withdraw();
  assert.equal((await holder.renew()).requester, null);
});

test('a second request is refused while the first is pending', async () => {
  const { thirdUser } = await createRequestedDevice();
  await assert.rejects(thirdUser.request(), { code: 'control-already-requested' });
});

test("the requester is next when the occupant's phone dies", async () => {
  const { clock, requester, thirdUser } = await createRequestedDevice();
  clock.advance(30_000);
  assert.equal((await thirdUser.acquire()).isGranted, false);
  assert.equal((await requester.acquire()).isGranted, true);
});

test('only the owner can take over', async () => {
  const { engineer, device } = await createOccupiedDevice();
  await assert.rejects(connectOperator(engineer, device).takeOver(), { code: 'not-owner' });
});

test("a take-over refuses the occupant's renewal, and completes with their release", async () => {
  const { owner, device, holder } = await createOccupiedDevice();
  const ownerConnection = connectOperator(owner, device);
  await ownerConnection.takeOver();

  assert.deepEqual(await holder.renew(), { isGranted: false, reason: 'takenOver' });
  assert.equal((await ownerConnection.acquire()).isGranted, false);
  await holder.release();
  assert.equal((await ownerConnection.acquire()).isGranted, true);
});

test('a take-over waits for the whole lease of an occupant who has lost the server', async () => {
  const { clock, owner, device } = await createOccupiedDevice();
  const ownerConnection = connectOperator(owner, device);
  await ownerConnection.takeOver();

  clock.advance(29_999);
  assert.equal((await ownerConnection.acquire()).isGranted, false);
  clock.advance(1);
  assert.equal((await ownerConnection.acquire()).isGranted, true);
});

test('a take-over displaces a pending request', async () => {
  const { owner, device, holder, requester } = await createRequestedDevice();
  await connectOperator(owner, device).takeOver();
  await holder.release();
  assert.equal((await requester.acquire()).isGranted, false);
});

test('a repeated take-over is logged once, with both names', async () => {
  const { owner, device, readActivity } = await createOccupiedDevice();
  await connectOperator(owner, device).takeOver();
  await connectOperator(owner, device).takeOver();

  const entries = await readActivity('tookOver');
  assert.deepEqual(
    entries.map(({ actorName, subjectName }) => [actorName, subjectName]),
    [['Owner', 'Guest']],
  );
});
