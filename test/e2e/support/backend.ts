import { expect } from '@playwright/test';
import { sortBy } from 'es-toolkit';

import { getDevContext } from '../../../dev/functions/getDevContext';
import { getOutbox } from '../../../dev/functions/outbox';
import { deleteMatching } from '../../../functions/src/database/writeMatching';
import { createBackendHelpers } from '../../support/backendHelpers';
import { addGroup, shareDevice } from '../../support/sharing';

/** Returns what was sent to a phone number, e-mail address or webhook URL, oldest first. */
async function readOutbox(recipient) {
  const { docs } = await getOutbox().where('to', '==', recipient).get();
  const messages = docs.map((snapshot) => snapshot.data());
  return sortBy(messages, ['sentAt']);
}

/** Waits until `recipient` has `count` messages, and returns the last of them. */
async function waitForMessage(recipient, count = 1) {
  await expect.poll(async () => (await readOutbox(recipient)).length).toBeGreaterThanOrEqual(count);
  return (await readOutbox(recipient))[count - 1];
}

/** The emulator scans a whole collection for each listener, so a test leaves the listed ones empty. */
async function deleteListedDocuments({ collections }, userId) {
  await Promise.all([
    deleteMatching(collections.devices.where('ownerId', '==', userId)),
    deleteMatching(collections.shares.where('ownerId', '==', userId)),
    deleteMatching(collections.groupMembers.where('userId', '==', userId)),
    deleteMatching(collections.alarms.where('recipientIds', 'array-contains', userId)),
  ]);
}

/** All browser tests share one project, so each creates its own members, units and devices. */
export function createBackend() {
  const helpers = createBackendHelpers(getDevContext());
  const members = [];
  return {
    ...helpers,
    async addMember(...args) {
      const member = await helpers.addMember(...args);
      members.push(member);
      return member;
    },
    deleteMemberData: () =>
      Promise.all(members.map(({ id }) => deleteListedDocuments(helpers.context, id))),
    shareDevice,
    addGroup: (...args) => addGroup(helpers, ...args),
    readOutbox,
    waitForMessage,
  };
}
