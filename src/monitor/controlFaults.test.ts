import assert from 'node:assert/strict';
import { test } from 'node:test';

import { delay, mapValues } from 'es-toolkit';

import { AppError } from '@/shared/errors';

import { GRANT, openFakeVncSession } from '../../test/support/fakeVncSession';

const POINT = { x: 100, y: 50 };

/** How each call to the server ends during the fault. */
const SERVER_FAULTS = {
  cut: () => Promise.reject(new AppError('offline')),
  frozen: () => delay(7000).then(() => Promise.reject(new AppError('not-confirmed'))),
};

const PANEL_FAULTS = {
  cut(panel) {
    panel.getErrorCode = () => 'unreachable';
    panel.dropConnection();
  },
  frozen(panel) {
    panel.isSilent = true;
  },
};

/** Returns a function that restores the link. */
function injectServerFault(server, failCall) {
  const handlers = { ...server };
  Object.assign(
    server,
    mapValues(server, () => failCall),
  );
  return () => Object.assign(server, handlers);
}

function restorePanelLink(panel) {
  Object.assign(panel, { isSilent: false, getErrorCode: () => null });
}

function listPointerEvents(messages) {
  return messages.flatMap((message) => message.match(/^(?:press|release)/) ?? []);
}

async function openRequestingSession(testContext) {
  const session = await openFakeVncSession(testContext, {
    server: { acquire: () => ({ isGranted: false, requestStatus: 'pending' }) },
  });
  session.lease.request();
  await session.advanceTime();
  return session;
}

for (const [faultName, failCall] of Object.entries(SERVER_FAULTS)) {
  test(`fault: a server link ${faultName} for 12 s does not interrupt a press`, async (t) => {
    const { server, input, messages, advanceTime } = await openFakeVncSession(t);
    input.press(POINT);
    const restoreLink = injectServerFault(server, failCall);
    await advanceTime(12_000);
    restoreLink();
    await advanceTime(30_000);
    assert.deepEqual(listPointerEvents(messages), ['press']);
  });

  test(`fault: a server link ${faultName} for 25 s ends a press, which new control does not repeat`, async (t) => {
    t.mock.method(console, 'warn', () => {});
    const { server, lease, input, messages, advanceTime, getControl } = await openFakeVncSession(t);
    input.press(POINT);
    const restoreLink = injectServerFault(server, failCall);
    await advanceTime(25_000);
    assert.equal(getControl().reason, 'expired');

    restoreLink();
    lease.acquire();
    await advanceTime();
    input.move({ x: 101, y: 50 });
    assert.equal(input.isEnabled(), true);
    assert.deepEqual(listPointerEvents(messages), ['press', 'release']);
  });

  test(`fault: a requester whose server link is ${faultName} gets control without a second request`, async (t) => {
    const { server, input, messages, advanceTime, getControl } = await openRequestingSession(t);
    server.acquire = () => GRANT;
    const restoreLink = injectServerFault(server, failCall);
    await advanceTime(5000);
    assert.deepEqual([getControl().status, input.isEnabled()], ['requesting', false]);

    restoreLink();
    await advanceTime(10_000);
    assert.equal(input.isEnabled(), true);
    assert.equal(messages.filter((message) => message === 'api.request').length, 1);
  });
}

for (const [faultName, injectFault] of Object.entries(PANEL_FAULTS)) {
  test(`fault: control that arrives while the panel link is ${faultName} waits for a live picture`, async (t) => {
    const { server, panel, input, messages, advanceTime, getControl } =
      await openRequestingSession(t);
    injectFault(panel);
    server.acquire = () => GRANT;
    await advanceTime(5000);
    assert.equal(getControl().status, 'held');
    input.press(POINT);

    restorePanelLink(panel);
    await advanceTime(5000);
    assert.equal(input.isEnabled(), true);
    assert.deepEqual(listPointerEvents(messages), []);
  });

  test(`fault: a pressing phone that hands over while its panel link is ${faultName} warns and sends nothing later`, async (t) => {
    const { panel, lease, input, messages, advanceTime, getState } = await openFakeVncSession(t);
    input.press(POINT);
    injectFault(panel);
    lease.end('handedOver');
    await advanceTime(5000);
    assert.equal(input.store.getState().isReleaseUncertain, true);

    restorePanelLink(panel);
    await advanceTime(5000);
    assert.equal(getState().status, 'live');
    assert.equal(messages.at(-1), 'api.release lease1');
  });
}
