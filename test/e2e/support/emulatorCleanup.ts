/**
 * The Firestore emulator slows down with the number of open listeners and stored documents. Without
 * this clean-up, each test would make all later ones slower.
 */
import { LOOPBACK_HOST, PORTS } from '../../../dev/config';
import { deleteMatching } from '../../../functions/src/database/writeMatching';

const LISTEN_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/google.firestore.v1.Firestore/Listen/channel`;

/** Returns a function that ends the page's listen sessions, which outlive a closed page. */
export function trackListenSessions(page) {
  const sessionIds = new Set();
  page.on('request', (request) => {
    const sessionId =
      request.url().startsWith(LISTEN_URL) && new URL(request.url()).searchParams.get('SID');
    if (sessionId) sessionIds.add(sessionId);
  });

  return async function endListenSessions() {
    for (const SID of sessionIds) {
      const query = new URLSearchParams({ VER: '8', SID, RID: '0', TYPE: 'terminate' });
      await (await fetch(`${LISTEN_URL}?${query}`)).text();
    }
  };
}

/** Deletes a member's documents from the collections that the app listens to. */
export async function deleteListedDocuments({ collections }, userId) {
  await Promise.all([
    deleteMatching(collections.devices.where('ownerId', '==', userId)),
    deleteMatching(collections.shares.where('ownerId', '==', userId)),
    deleteMatching(collections.groupMembers.where('userId', '==', userId)),
    deleteMatching(collections.alarms.where('recipientIds', 'array-contains', userId)),
  ]);
}
