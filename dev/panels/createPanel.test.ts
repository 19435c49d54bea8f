import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRfbClient } from '../../modules/rfb';
import { openNodeTcp } from '../../test/support/openNodeTcp';
import { waitUntil } from '../../test/support/waitUntil';
import { LOOPBACK_HOST } from '../config';
import { createPanel } from './createPanel';
import { getCenter } from './geometry';
import { CONTROLS } from './hmi/layout';

const LOCAL_PASSWORD = 'local-pw';

async function startPanel(t) {
  const server = { epoch: 0, heartbeats: [] };
  const inputs = [];
  const panel = createPanel({
    serial: 'PH1234',
    kind: 'mixer',
    title: 'Mixer',
    hasClock: false,
    address: { host: '192.0.2.10', port: 5900 },
    localPassword: LOCAL_PASSWORD,
    onInput: (event) => inputs.push(event),
    api: {
      async postHeartbeat(heartbeat) {
        server.heartbeats.push(heartbeat);
        return { intervalSeconds: 30, epoch: server.epoch };
      },
    },
  });
  t.after(panel.stop);
  await panel.start();
  return { ...panel, server, inputs };
}

async function connectViewer(panel, password = panel.getPasswords().password) {
  const client = createRfbClient(openNodeTcp);
  const viewer = {
    pressControl(name) {
      const { x, y } = getCenter(CONTROLS[name]);
      client.sendPointer(x, y, true);
    },
  };
  client.onFrame((frame) => (viewer.frame = frame));
  viewer.info = await client.connect({ host: LOOPBACK_HOST, port: panel.getBoundPort(), password });
  return viewer;
}

function hasSamePicture({ frame }, panel) {
  const { pixels } = panel.getFramebuffer();
  return frame && pixels.every((byte, index) => index % 4 === 3 || byte === frame.pixels[index]);
}

/** The screen stays unchanged while STOP is held, so the viewer sends no further request. */
async function holdStopButton(panel) {
  const viewer = await connectViewer(panel);
  viewer.pressControl('stop');
  await waitUntil(() => panel.getMachineState().pressedControl === 'stop');
}

async function raiseEpoch(panel) {
  panel.server.epoch += 1;
  await panel.sendHeartbeat();
}

test('the desktop name holds the serial and equals the reported one', async (t) => {
  const panel = await startPanel(t);
  const { info } = await connectViewer(panel);

  assert.equal(info.name, 'Mixer (PH1234)');
  assert.equal(panel.server.heartbeats[0].vnc.name, info.name);
});

test("incremental updates keep the viewer's picture equal to the panel's", async (t) => {
  const panel = await startPanel(t);
  const viewer = await connectViewer(panel);
  await waitUntil(() => hasSamePicture(viewer, panel));
  const firstFramebuffer = panel.getFramebuffer();

  viewer.pressControl('setpoint');
  await waitUntil(() => panel.inputs.length > 0 && hasSamePicture(viewer, panel));

  assert.ok(!panel.getFramebuffer().pixels.equals(firstFramebuffer.pixels));
});

test('input from a view-only viewer has no effect', async (t) => {
  const panel = await startPanel(t);
  const viewer = await connectViewer(panel, panel.getPasswords().viewPassword);

  viewer.pressControl('start');
  await waitUntil(() => panel.inputs.length > 0);

  assert.equal(panel.getMachineState().isRunning, false);
});

test('a new epoch is reported at once, with the new passwords', async (t) => {
  const panel = await startPanel(t);
  await raiseEpoch(panel);

  const { epoch, password, viewPassword } = panel.server.heartbeats.at(-1).vnc;
  assert.deepEqual({ epoch, password, viewPassword }, { epoch: 1, ...panel.getPasswords() });
});

test('a new epoch invalidates both cloud passwords', async (t) => {
  const panel = await startPanel(t);
  const oldPasswords = Object.values(panel.getPasswords());
  await raiseEpoch(panel);

  for (const password of oldPasswords) {
    await assert.rejects(connectViewer(panel, password), { code: 'wrong-password' });
  }
});

test('a new epoch leaves the local password valid', async (t) => {
  const panel = await startPanel(t);
  await raiseEpoch(panel);
  await connectViewer(panel, LOCAL_PASSWORD);

  assert.deepEqual(panel.getViewers(), ['operate']);
});

test('a new epoch disconnects the viewers and releases their input', async (t) => {
  const panel = await startPanel(t);
  await holdStopButton(panel);

  await raiseEpoch(panel);
  await waitUntil(() => panel.getViewers().length === 0);

  assert.equal(panel.getMachineState().pressedControl, null);
});

test('a silent viewer is disconnected, which releases its input', async (t) => {
  const panel = await startPanel(t);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  await holdStopButton(panel);

  t.mock.timers.tick(5000);
  await waitUntil(() => panel.getMachineState().pressedControl === null);

  assert.deepEqual(panel.getViewers(), []);
});
