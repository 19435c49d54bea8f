import type { Timestamp } from 'firebase-admin/firestore';

import { getTimestamp, type DatabaseContext } from '../context';
import { getCollection } from '../database/collections';

/** `messagingLinks/{userId}`. No client can read it, since anyone who has `url` can post to it. */
interface MessagingLink {
  url: string;
  linkedAt: Timestamp;
}

export function getMessagingLinkRef({ db }: DatabaseContext, userId: string) {
  return getCollection<MessagingLink>(db, 'messagingLinks').doc(userId);
}

export async function saveLink(context: DatabaseContext, userId: string, url: string) {
  await context.db
    .batch()
    .set(getMessagingLinkRef(context, userId), { url, linkedAt: getTimestamp(context) })
    .update(context.collections.users.doc(userId), { messagingLinked: true })
    .commit();
}

export async function deleteLink(context: DatabaseContext, userId: string) {
  await context.db
    .batch()
    .delete(getMessagingLinkRef(context, userId))
    .update(context.collections.users.doc(userId), { messagingLinked: false })
    .commit();
}
