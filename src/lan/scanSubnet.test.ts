import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { delay, Semaphore } from 'es-toolkit';

import { SCANNED_ADDRESS_COUNT, scanSubnet } from './scanSubnet';

const PHONE_IP = '192.0.2.100';
const RFB_BANNER = 'RFB 003.008\n';

/** Returns an in-memory `OpenTcp`. Each host sends its chunks; every other address is silent. */
function createFakeNetwork(chunksByIp, close = () => {}) {
  return mock.fn(async (ip, _port, timeoutMs) => {
    const chunks = chunksByIp[ip];
    if (!chunks) {
      await delay(timeoutMs);
      throw new Error('Connect timed out');
    }
    const onData = (handler) => chunks.forEach((chunk) => handler(Buffer.from(chunk)));
    return { onData, onClose: () => {}, close };
  });
}

/** Runs a scan on mock timers, and returns the addresses that it found. */
async function runScan(testContext, openTcp, options = {}) {
  testContext.mock.timers.enable({ apis: ['setTimeout'] });
  const foundIps = [];
  let isFinished = false;
  const scan = scanSubnet({
    openTcp,
    phoneIp: PHONE_IP,
    excludedIps: [],
    signal: new AbortController().signal,
    onChecked: (ip, isRfbServer) => isRfbServer && foundIps.push(ip),
    ...options,
  }).finally(() => (isFinished = true));

  while (!isFinished) {
    await setImmediate();
    testContext.mock.timers.tick(100);
  }
  await scan;
  return foundIps;
}

function listProbedIps(openTcp) {
  return openTcp.mock.calls.map((call) => call.arguments[0]);
}

test('only hosts that send an RFB banner are found', async (t) => {
  const openTcp = createFakeNetwork({
    '192.0.2.10': [RFB_BANNER],
    '192.0.2.11': ['SSH-2.0-OpenSSH_9.2\r\n'],
    '192.0.2.12': [],
  });
  assert.deepEqual(await runScan(t, openTcp), ['192.0.2.10']);
});

test('a banner that arrives one byte at a time is recognised', async (t) => {
  const openTcp = createFakeNetwork({ '192.0.2.10': [...RFB_BANNER] });
  assert.deepEqual(await runScan(t, openTcp), ['192.0.2.10']);
});

test("every host address except the phone's is probed once", async (t) => {
  const openTcp = createFakeNetwork({});
  await runScan(t, openTcp);
  assert.equal(listProbedIps(openTcp).length, SCANNED_ADDRESS_COUNT);
  assert.ok(!listProbedIps(openTcp).includes(PHONE_IP));
});

test('an excluded address is not probed', async (t) => {
  const openTcp = createFakeNetwork({});
  await runScan(t, openTcp, { excludedIps: ['192.0.2.10'] });
  assert.ok(!listProbedIps(openTcp).includes('192.0.2.10'));
});

test('every opened socket is closed', async (t) => {
  const close = mock.fn();
  await runScan(t, createFakeNetwork({ '192.0.2.10': [RFB_BANNER], '192.0.2.12': [] }, close));
  assert.equal(close.mock.callCount(), 2);
});

test('a cancelled scan starts no further probe', async (t) => {
  const controller = new AbortController();
  const openTcp = createFakeNetwork({});
  await runScan(t, openTcp, { signal: controller.signal, onChecked: () => controller.abort() });
  assert.equal(openTcp.mock.callCount(), 64);
});

test('L1: a panel at .250 is found when the socket layer runs two connects at a time', async (t) => {
  const openTcp = createFakeNetwork({ '192.0.2.250': [RFB_BANNER] });
  const connectSlots = new Semaphore(2);
  async function openQueuedTcp(...args) {
    await connectSlots.acquire();
    return openTcp(...args).finally(() => connectSlots.release());
  }
  assert.deepEqual(await runScan(t, openQueuedTcp), ['192.0.2.250']);
});
