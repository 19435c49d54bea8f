import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { deleteOwnedDevices } from '../../functions/src/devices/deleteOwnedDevices';
import { freeUnit } from '../../functions/src/devices/freeUnit';
import { expireShares } from '../../functions/src/shares/expireShares';
import { leaveAllShares } from '../../functions/src/shares/leaveAllShares';
import { addGroup, createSharedDevice } from './support/sharedDevice';

const SHARE_DURATION_MS = 60 * 60 * 1000;

/** Every way in which a guest loses a device. */
const CAUSES = {
  'the owner removes the guest': {
    run: ({ owner, guest, device }) =>
      owner.call('removeGuest', { deviceId: device.id, guestId: guest.id }),
    entry: { type: 'guestRemoved', actorName: 'Owner', subjectName: 'Guest' },
  },
  'the owner releases all guests': {
    run: ({ owner, device }) => owner.call('releaseDevice', { deviceId: device.id }),
    entry: { type: 'guestRemoved', actorName: 'Owner', subjectName: 'Guest' },
  },
  'the guest leaves': {
    run: ({ guest, device }) => guest.call('leaveDevice', { deviceId: device.id }),
    entry: { type: 'guestLeft', actorName: 'Guest', subjectName: 'Guest' },
  },
  'the guest leaves all shares': {
    run: ({ backend, guest }) => leaveAllShares(backend.context, guest.id),
    entry: { type: 'guestLeft', actorName: 'Guest', subjectName: 'Guest' },
  },
  'the share expires': {
    run: ({ backend, clock }) => {
      clock.advance(SHARE_DURATION_MS);
      return expireShares(backend.context);
    },
    entry: { type: 'shareExpired', actorName: null, subjectName: 'Guest' },
  },
  'the owner deletes the device': {
    run: ({ owner, device }) => owner.call('deleteDevice', { deviceId: device.id }),
    entry: { type: 'deleted', actorName: 'Owner', subjectName: null },
  },
  "all of the owner's devices are deleted": {
    run: ({ backend, owner }) => deleteOwnedDevices(backend.context, owner.id),
    entry: { type: 'deleted', actorName: null, subjectName: null },
  },
  'the operator frees the unit': {
    run: ({ backend, device }) => freeUnit(backend.context, device.serial),
    entry: { type: 'deleted', actorName: null, subjectName: null },
  },
};

for (const [cause, { run, entry }] of Object.entries(CAUSES)) {
  describe(`when ${cause}`, () => {
    let backend, owner, device;

    before(async () => {
      const expiry = { type: 'after', durationMs: SHARE_DURATION_MS };
      const fixture = await createSharedDevice({ expiry });
      ({ backend, owner, device } = fixture);
      await addGroup(backend, owner, [device]);
      await addGroup(backend, fixture.guest, [device]);
      await addGroup(backend, fixture.guest, [device]);
      await backend.context.collections.devices.doc(device.id).update({ revocationPending: false });
      await run(fixture);
    });

    test('the share and its entry in guestIds are gone', async () => {
      assert.deepEqual(await backend.readCollection('shares'), []);
      assert.deepEqual((await backend.readDocument(`devices/${device.id}`)).guestIds, []);
    });

    test('the device stays only in the groups of a remaining owner', async () => {
      const userIds = (await backend.readCollection('groupMembers')).map(({ userId }) => userId);
      assert.deepEqual(userIds, entry.type === 'deleted' ? [] : [owner.id]);
    });

    test("the panel's passwords are revoked", async () => {
      assert.equal((await backend.readDocument(`units/${device.serial}`)).epoch, 2);
      assert.equal((await backend.readDocument(`devices/${device.id}`)).revocationPending, true);
    });

    test(`the log has one ${entry.type} entry`, async () => {
      const entries = (await backend.readCollection('activity'))
        .filter(({ type }) => type === entry.type)
        .map(({ type, actorName, subjectName }) => ({ type, actorName, subjectName }));
      assert.deepEqual(entries, [entry]);
    });
  });
}
