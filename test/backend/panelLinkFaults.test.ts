/** To the server, a cut and a frozen panel link are the same: no heartbeat arrives. */
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runMinuteJob } from '../../functions/src/jobs/runMinuteJob';
import { createConnectedPanel } from './support/connectedPanel';
import { shareDevice } from './support/sharedDevice';

/** Each runs an operation, and returns the device and the unit that it leaves bound. */
const OPERATIONS = {
  async Add({ owner, guest, panel }) {
    await owner.call('deleteDevice', { deviceId: panel.id });
    const { deviceId } = await guest.call('addDevice', panel);
    return { deviceId, unit: panel, recipients: [guest] };
  },
  async Transfer({ owner, guest, panel }) {
    await owner.call('transferDevice', { deviceId: panel.id, guestId: guest.id });
    return { deviceId: panel.id, unit: panel, recipients: [guest, owner] };
  },
  async Replace({ backend, owner, guest, panel }) {
    const unit = await backend.addUnit();
    await owner.call('replaceDevice', { deviceId: panel.id, ...unit });
    return { deviceId: panel.id, unit, recipients: [owner, guest] };
  },
  async 'a bulk release'({ owner, panel }) {
    await owner.call('runBulkAction', { deviceIds: [panel.id], action: { type: 'release' } });
    return { deviceId: panel.id, unit: panel, recipients: [owner] };
  },
};

for (const [name, runOperation] of Object.entries(OPERATIONS)) {
  test(`fault: a panel whose link is down during ${name} is offline, then raises one online alarm`, async () => {
    const { backend, context, clock, gateway, owner, panel, sendHeartbeat, readAlarms } =
      await createConnectedPanel();
    const guest = await backend.addMember('Guest');
    await shareDevice(owner, panel, guest);
    await sendHeartbeat();
    clock.advance(90_000);
    await runMinuteJob(context);

    const { deviceId, unit, recipients } = await runOperation({ backend, owner, guest, panel });
    const isOnline = async () => (await backend.readDocument(`devices/${deviceId}`)).online;
    assert.equal(await isOnline(), false);

    const earlierAlarms = await readAlarms();
    clock.advance(1000);
    await gateway.post('heartbeat', unit, {});
    const newAlarms = (await readAlarms()).slice(earlierAlarms.length);
    assert.equal(await isOnline(), true);
    assert.deepEqual(
      newAlarms.map(({ type, recipientIds }) => ({ type, recipientIds })),
      [{ type: 'online', recipientIds: recipients.map(({ id }) => id) }],
    );
  });
}
