import assert from 'node:assert/strict';
import { test } from 'node:test';

import { delay } from 'es-toolkit';

import { AppError } from '@/shared/errors';

import { GRANT, openFakeVncSession } from '../../test/support/fakeVncSession';

const POINT = { x: 100, y: 50 };

const failOffline = () => Promise.reject(new AppError('offline'));
const refuseWith = (requestStatus) => () => ({ isGranted: false, requestStatus });

test('the lease is acquired with the first picture and renewed every 10 s', async (t) => {
  const { messages, advanceTime } = await openFakeVncSession(t);
  await advanceTime(29_000);
  assert.deepEqual(messages, ['api.acquire lease1', 'api.renew lease1', 'api.renew lease1']);
});

test('a phone that cannot reach the panel occupies nothing', async (t) => {
  const panel = { getErrorCode: () => 'unreachable' };
  const { messages, advanceTime } = await openFakeVncSession(t, { panel });
  await advanceTime(10_000);
  assert.deepEqual(messages, []);
});

test('an occupied panel takes no input', async (t) => {
  const { input, getControl } = await openFakeVncSession(t, {
    server: { acquire: refuseWith(null) },
  });
  assert.deepEqual([getControl().reason, input.isEnabled()], ['occupied', false]);
});

test('input stops 25 s after the last granted call was sent, however late its reply', async (t) => {
  const server = { acquire: () => delay(6000).then(() => GRANT), renew: failOffline };
  const { input, advanceTime, getControl } = await openFakeVncSession(t, { server });
  await advanceTime(24_900);
  assert.equal(input.isEnabled(), true);
  await advanceTime(100);
  assert.deepEqual([getControl().reason, input.isEnabled()], ['expired', false]);
});

test('T6: a phone whose timers were suspended past the deadline has no valid lease', async (t) => {
  const { lease, advanceTime } = await openFakeVncSession(t);
  await advanceTime(25_000, { runsTimers: false });
  assert.equal(lease.isValid(), false);
});

test("fault: setting the phone's clock back an hour does not extend the lease", async (t) => {
  const { lease, advanceTime } = await openFakeVncSession(t);
  const wrongTime = Date.now() - 3_600_000;
  t.mock.method(Date, 'now', () => wrongTime);
  await advanceTime(25_000, { runsTimers: false });
  assert.equal(lease.isValid(), false);
});

test('a short outage of the server does not end control', async (t) => {
  const { server, lease, advanceTime } = await openFakeVncSession(t, {
    server: { renew: failOffline },
  });
  await advanceTime(20_000);
  server.renew = () => GRANT;
  await advanceTime(20_000);
  assert.equal(lease.isValid(), true);
});

test('T4: losing the operate right releases the press before the lease', async (t) => {
  const server = { renew: () => Promise.reject(new AppError('permission-denied')) };
  const { input, messages, advanceTime } = await openFakeVncSession(t, { server });
  input.press(POINT);
  await advanceTime(10_000);
  assert.deepEqual(messages.slice(-2), ['release 100,50', 'api.release lease1']);
});

test('handing over releases the press before the lease', async (t) => {
  const { input, lease, messages } = await openFakeVncSession(t);
  input.press(POINT);
  lease.end('handedOver');
  assert.deepEqual(messages.slice(-2), ['release 100,50', 'api.release lease1']);
});

test('control that was taken over is not acquired again by a reconnect', async (t) => {
  const server = { renew: () => ({ isGranted: false, reason: 'takenOver' }) };
  const { connection, advanceTime, getControl } = await openFakeVncSession(t, { server });
  await advanceTime(10_000);
  connection.close();
  connection.open();
  await advanceTime(100);
  assert.equal(getControl().reason, 'takenOver');
});

test('a screen that returns repeats a failed release, then acquires a new lease', async (t) => {
  t.mock.method(console, 'warn', () => {});
  const { connection, server, messages, advanceTime } = await openFakeVncSession(t, {
    server: { release: failOffline },
  });
  connection.close();
  await advanceTime();
  server.release = () => {};
  messages.length = 0;
  connection.open();
  await advanceTime(100);
  assert.deepEqual(messages, ['api.release lease1', 'api.acquire lease2']);
});

test('a grant that arrives after the screen has closed is released', async (t) => {
  const server = { acquire: () => delay(3000).then(() => GRANT) };
  const { connection, lease, messages, advanceTime } = await openFakeVncSession(t, { server });
  connection.close();
  messages.length = 0;
  await advanceTime(3000);
  assert.deepEqual([lease.isValid(), messages], [false, ['api.release lease1']]);
});

test('idle control is warned after 4.5 minutes and ends after 5', async (t) => {
  const { messages, advanceTime, getControl } = await openFakeVncSession(t);
  await advanceTime(269_000);
  assert.equal(getControl().isIdle, false);
  await advanceTime(1000);
  assert.equal(getControl().isIdle, true);
  await advanceTime(30_000);
  assert.deepEqual([getControl().reason, messages.at(-1)], ['idle', 'api.release lease1']);
});

test('input after the idle warning keeps control', async (t) => {
  const { input, advanceTime, getControl } = await openFakeVncSession(t);
  await advanceTime(280_000);
  input.typeKeys([0x31]);
  await advanceTime(30_000);
  assert.deepEqual([getControl().status, getControl().isIdle], ['held', false]);
});

async function openRequestingSession(t) {
  const session = await openFakeVncSession(t, { server: { acquire: refuseWith('pending') } });
  session.lease.request();
  await session.advanceTime(5000);
  return session;
}

test('a request waits until control is given', async (t) => {
  const { server, advanceTime, getControl } = await openRequestingSession(t);
  assert.equal(getControl().status, 'requesting');
  server.acquire = () => GRANT;
  await advanceTime(2000);
  assert.equal(getControl().status, 'held');
});

for (const [requestStatus, reason] of [
  ['declined', 'declined'],
  [null, 'unanswered'],
]) {
  test(`a request whose status becomes ${requestStatus} ends as ${reason}`, async (t) => {
    const { server, advanceTime, getControl } = await openRequestingSession(t);
    server.acquire = refuseWith(requestStatus);
    await advanceTime(2000);
    assert.equal(getControl().reason, reason);
  });
}

test('leaving the screen withdraws a request', async (t) => {
  const { connection, messages } = await openRequestingSession(t);
  connection.close();
  assert.equal(messages.at(-1), 'api.withdraw');
});

test('T5: after Try again, the lost release is sent as soon as the lease is held', async (t) => {
  const { connection, input, panel, messages, advanceTime } = await openFakeVncSession(t);
  input.press(POINT);
  panel.getErrorCode = () => 'unreachable';
  panel.dropConnection();
  await advanceTime(8000);

  panel.getErrorCode = () => null;
  connection.open();
  await advanceTime(20);

  assert.deepEqual(messages.slice(-2), ['api.acquire lease2', 'release 100,50']);
});

test('a take-over that is cancelled in flight is withdrawn after it has arrived', async (t) => {
  const server = { acquire: refuseWith(null), takeOver: () => delay(500) };
  const { lease, messages, advanceTime } = await openFakeVncSession(t, { server });
  lease.takeOver();
  await advanceTime(100);
  lease.end('released');
  await advanceTime(100);
  messages.length = 0;

  await advanceTime(400);

  assert.deepEqual(messages, ['api.withdraw']);
});

test('a take-over that is confirmed after the connection has ended is not sent', async (t) => {
  const server = { acquire: refuseWith(null) };
  const { connection, lease, messages, advanceTime } = await openFakeVncSession(t, { server });
  connection.close();
  lease.takeOver();
  await advanceTime();
  assert.equal(messages.includes('api.takeOver'), false);
});
