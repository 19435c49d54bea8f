import type { Query } from 'firebase-admin/firestore';

import type { DatabaseContext } from '../context';
import { mapChunks } from '../database/transactions';

/** Documents that carry a copy of a username in `nameField`, beside the user's id in `idField`. */
interface NameCopies {
  collection: Query;
  idField: string;
  nameField: string;
}

/** Each transaction reads the profile, so events that arrive late or twice write the latest name. */
async function updateCopies(
  { db, collections }: DatabaseContext,
  userId: string,
  { collection, idField, nameField }: NameCopies,
): Promise<void> {
  const { docs } = await collection.where(idField, '==', userId).select().get();
  await mapChunks(docs, (chunk) =>
    db.runTransaction(async (transaction) => {
      const profile = (await transaction.get(collections.users.doc(userId))).data();
      if (!profile) return;
      for (const copy of await transaction.getAll(...chunk.map(({ ref }) => ref))) {
        if (copy.get(idField) === userId) transaction.update(copy.ref, nameField, profile.username);
      }
    }),
  );
}

/** Copies the current username to the documents that show it to other users. Safe to repeat. */
export async function propagateUsername(context: DatabaseContext, userId: string): Promise<void> {
  const { shares, vncSessions } = context.collections;
  const allCopies: NameCopies[] = [
    { collection: shares, idField: 'guestId', nameField: 'guestName' },
    { collection: shares, idField: 'ownerId', nameField: 'ownerName' },
    { collection: vncSessions, idField: 'occupantId', nameField: 'occupiedBy' },
  ];
  for (const copies of allCopies) await updateCopies(context, userId, copies);
}
