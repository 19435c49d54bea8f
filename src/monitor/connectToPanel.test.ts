import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openFakeConnection } from '../../test/support/fakeConnection';
import { containsSerial } from './connectToPanel';

const LAN_ADDRESS = { host: '192.0.2.10', port: 5900 };
const VPN_ADDRESS = { host: '198.51.100.10', port: 5900 };

const UNIDENTIFIED_PANEL = {
  panel: { name: 'HMI' },
  access: { password: null, identity: { name: 'HMI', serial: 'PH1001' } },
};

test('a desktop name other than the reported one is refused before any picture', async (t) => {
  const { panel, getState } = await openFakeConnection(t, { panel: { name: 'Press (PH2002)' } });
  const { failure, frameSize } = getState();
  assert.deepEqual([failure.reason, frameSize, panel.messages], ['wrongMachine', null, ['close']]);
});

test('a cloud panel that reported a password must ask for it', async (t) => {
  const { panel } = await openFakeConnection(t);
  assert.equal(panel.targets[0].requirePassword, true);
});

test('with neither a password nor a serial, input waits for the confirmation', async (t) => {
  const { connection, input } = await openFakeConnection(t, UNIDENTIFIED_PANEL);
  assert.equal(input.isEnabled(), false);
  connection.confirmPanel();
  assert.equal(input.isEnabled(), true);
});

test('a confirmation does not carry over to the next connection', async (t) => {
  const { connection, input, panel, advanceTime, getState } = await openFakeConnection(
    t,
    UNIDENTIFIED_PANEL,
  );
  connection.confirmPanel();
  panel.dropConnection();
  await advanceTime(1100);
  assert.deepEqual([getState().status, input.isEnabled()], ['live', false]);
});

test('a serial in the desktop name needs no confirmation', async (t) => {
  const { input } = await openFakeConnection(t, { access: { password: null } });
  assert.equal(input.isEnabled(), true);
});

test('the next address is tried after another machine, and is tried first on a reconnect', async (t) => {
  const { panel, advanceTime } = await openFakeConnection(t, {
    access: { addresses: [LAN_ADDRESS, VPN_ADDRESS] },
    panel: { getErrorCode: ({ host }) => (host === LAN_ADDRESS.host ? 'not-rfb' : null) },
  });
  panel.dropConnection();
  await advanceTime(1100);
  assert.deepEqual(
    panel.targets.map(({ host }) => host),
    [LAN_ADDRESS.host, VPN_ADDRESS.host, VPN_ADDRESS.host],
  );
});

test('a serial is found in any letter case and with dashes', () => {
  for (const name of [
    'PH1001',
    'Mixer (ph1001)',
    'hmi-PH1001-line2',
    'HMI PH-1001',
    '面板PH1001',
  ]) {
    assert.ok(containsSerial(name, 'PH1001'), name);
  }
});

test('a serial is not found inside a longer one', () => {
  assert.equal(containsSerial('Mixer (PH10012)', 'PH1001'), false);
});

test('a local panel with a saved password must ask for it', async (t) => {
  const { panel } = await openFakeConnection(t, { access: { identity: undefined } });
  assert.equal(panel.targets[0].requirePassword, true);
});

test('a local panel whose desktop name changes on a reconnect needs a confirmation', async (t) => {
  const access = { identity: undefined, password: null };
  const { panel, advanceTime, getState } = await openFakeConnection(t, { access });
  panel.name = 'Press';
  panel.dropConnection();
  await advanceTime(1100);
  assert.equal(getState().panel.needsConfirmation, true);
});

test('another machine at a second address does not end the retries of the first', async (t) => {
  const access = { addresses: [LAN_ADDRESS, VPN_ADDRESS] };
  const { panel, advanceTime, getState } = await openFakeConnection(t, { access });
  panel.getErrorCode = ({ host }) =>
    host === LAN_ADDRESS.host ? 'unreachable' : 'password-not-requested';
  panel.dropConnection();
  await advanceTime(1100);
  assert.equal(getState().status, 'connecting');
});
