import assert from 'node:assert/strict';
import { test } from 'node:test';

import { AppError } from '@/shared/errors';

import { openFakeConnection } from '../../test/support/fakeConnection';

function getOutcome({ status, failure }) {
  return [status, failure?.reason];
}

test('a drop is retried after 1, 2 and 4 s, and then is an error', async (t) => {
  const { panel, advanceTime, getState } = await openFakeConnection(t);
  const droppedAt = performance.now();
  const attemptTimes = [];
  panel.getErrorCode = () => {
    attemptTimes.push(performance.now() - droppedAt);
    return 'unreachable';
  };
  panel.dropConnection();
  await advanceTime(20_000);

  assert.deepEqual(attemptTimes, [1000, 3000, 7000]);
  assert.deepEqual(getOutcome(getState()), ['error', 'unreachable']);
});

test('a connection that was stable gets three new retries', async (t) => {
  const { panel, advanceTime, getState } = await openFakeConnection(t);
  for (let dropCount = 0; dropCount < 5; dropCount++) {
    panel.dropConnection();
    await advanceTime(4000);
  }
  assert.equal(getState().status, 'live');
});

test('a panel that drops each connection after its first frame is not retried for ever', async (t) => {
  const { connection, panel, advanceTime, getState } = await openFakeConnection(t);
  connection.onFrame(() => setTimeout(panel.dropConnection, 100));
  panel.dropConnection();
  await advanceTime(20_000);
  assert.deepEqual(getOutcome(getState()), ['error', 'connectionLost']);
});

test('close cancels a scheduled retry', async (t) => {
  const { connection, panel, advanceTime, getState } = await openFakeConnection(t);
  panel.dropConnection();
  connection.close();
  await advanceTime(10_000);
  assert.deepEqual([getState().status, panel.targets.length], ['closed', 1]);
});

test('access that arrives after close opens no connection', async (t) => {
  let resolveAccess;
  const source = { getAccess: () => new Promise((resolve) => (resolveAccess = resolve)) };
  const { connection, access, panel, advanceTime } = await openFakeConnection(t, { source });
  connection.close();
  resolveAccess(access);
  await advanceTime();
  assert.deepEqual(panel.targets, []);
});

test('P7: a panel that stops answering is stale within 5 s and takes no input', async (t) => {
  const { input, panel, advanceTime, getState } = await openFakeConnection(t);
  panel.isSilent = true;
  await advanceTime(5000);
  input.press({ x: 1, y: 1 });
  input.typeKeys([0x31]);
  assert.deepEqual([getState().status, panel.messages], ['stale', []]);
});

test('P7: a panel that stays silent is retried, and then is an error', async (t) => {
  const { panel, advanceTime, getState } = await openFakeConnection(t);
  panel.isSilent = true;
  await advanceTime(45_000);
  assert.equal(panel.targets.length, 4);
  assert.deepEqual(getOutcome(getState()), ['error', 'connectionLost']);
});

test('P7: a still screen stays live', async (t) => {
  const { connection, advanceTime, getState } = await openFakeConnection(t);
  const handleChange = t.mock.fn();
  connection.store.subscribe(handleChange);
  await advanceTime(30_000);
  assert.deepEqual([getState().status, handleChange.mock.callCount()], ['live', 0]);
});

test('a stale panel that answers again is live on the same connection', async (t) => {
  const { panel, advanceTime, getState } = await openFakeConnection(t);
  panel.isSilent = true;
  await advanceTime(5000);
  panel.isSilent = false;
  await advanceTime(1500);
  assert.deepEqual([getState().status, panel.targets.length], ['live', 1]);
});

test("P5: a local panel's refusal of the password is not retried", async (t) => {
  const { panel, advanceTime, getState } = await openFakeConnection(t, {
    panel: { getErrorCode: () => 'wrong-password' },
    source: { rotatesPassword: false },
  });
  await advanceTime(10_000);
  assert.equal(panel.targets.length, 1);
  assert.deepEqual(getOutcome(getState()), ['error', 'wrongPassword']);
});

test("a cloud panel's refusal of the password fetches the new password", async (t) => {
  const getErrorCode = ({ password }) => (password === 'rotated' ? null : 'wrong-password');
  const { access, advanceTime, getState } = await openFakeConnection(t, {
    panel: { getErrorCode },
  });
  access.password = 'rotated';
  await advanceTime(1100);
  assert.equal(getState().status, 'live');
});

test("a cloud panel's second refusal of the password is final", async (t) => {
  const { panel, advanceTime, getState } = await openFakeConnection(t, {
    panel: { getErrorCode: () => 'wrong-password' },
  });
  await advanceTime(10_000);
  assert.equal(panel.targets.length, 2);
  assert.deepEqual(getOutcome(getState()), ['error', 'wrongPassword']);
});

const PERMANENT_FAILURES = {
  'unsupported-security': 'unsupportedSecurity',
  'password-not-requested': 'wrongMachine',
  'not-rfb': 'wrongMachine',
  'connection-rejected': 'rejected',
  'size-limit-exceeded': 'invalidData',
};

for (const [code, reason] of Object.entries(PERMANENT_FAILURES)) {
  test(`${code} is the error ${reason} without a retry`, async (t) => {
    const { getState } = await openFakeConnection(t, { panel: { getErrorCode: () => code } });
    assert.deepEqual(getOutcome(getState()), ['error', reason]);
  });
}

test('access that the server refuses is not retried', async (t) => {
  const source = { getAccess: () => Promise.reject(new AppError('no-view-password')) };
  const { getState } = await openFakeConnection(t, { source });
  assert.deepEqual(getOutcome(getState()), ['error', 'noAccess']);
});

test('access that the server does not answer is retried', async (t) => {
  const source = { getAccess: () => Promise.reject(new AppError('not-confirmed')) };
  const { getState } = await openFakeConnection(t, { source });
  assert.deepEqual(getOutcome(getState()), ['connecting', 'noAccess']);
});

test('an update that takes 12 s to arrive makes the picture stale but keeps the link', async (t) => {
  const { panel, advanceTime, getState } = await openFakeConnection(t);
  panel.isSilent = true;
  for (let second = 0; second < 12; second++) {
    panel.sendPartialUpdate();
    await advanceTime(1000);
  }
  assert.equal(getState().status, 'stale');
});
