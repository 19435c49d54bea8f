import { FieldValue } from 'firebase-admin/firestore';

import type { DatabaseContext } from '../context';
import { endUserControl } from '../control/endUserControl';
import { deleteMatching, writeMatching } from '../database/writeMatching';
import { deleteOwnedDevices } from '../devices/deleteOwnedDevices';
import { deleteAllGroups } from '../groups/deleteGroups';
import { getMessagingLinkRef } from '../messaging/links';
import { leaveAllShares } from '../shares/leaveAllShares';
import { deleteAuthUser, type AuthContext } from './authUsers';

async function anonymizeActivity({ collections }: DatabaseContext, userId: string): Promise<void> {
  await writeMatching(collections.activity.where('actorId', '==', userId), (batch, { ref }) =>
    batch.update(ref, { actorId: null, actorName: null }),
  );
  await writeMatching(collections.activity.where('subjectId', '==', userId), (batch, { ref }) =>
    batch.update(ref, { subjectId: null, subjectName: null }),
  );
}

async function removeFromAlarms({ collections }: DatabaseContext, userId: string): Promise<void> {
  const acknowledged = collections.alarms.where('acknowledgement.userId', '==', userId);
  await writeMatching(acknowledged, (batch, { ref }) =>
    batch.update(ref, 'acknowledgement.userId', null, 'acknowledgement.username', null),
  );
  const received = collections.alarms.where('recipientIds', 'array-contains', userId);
  await writeMatching(received, (batch, alarm) => {
    if (alarm.data().recipientIds.length === 1) batch.delete(alarm.ref);
    else batch.update(alarm.ref, { recipientIds: FieldValue.arrayRemove(userId) });
  });
}

async function eraseUserData(context: DatabaseContext, userId: string): Promise<void> {
  const { collections } = context;
  // These come first, since they write activity entries with the user's name.
  await deleteOwnedDevices(context, userId);
  await leaveAllShares(context, userId);
  await endUserControl(context, userId);
  await Promise.all([
    deleteAllGroups(context, userId),
    anonymizeActivity(context, userId),
    removeFromAlarms(context, userId),
    deleteMatching(collections.alarmReads.where('userId', '==', userId)),
    deleteMatching(collections.projects.where('userId', '==', userId)),
    getMessagingLinkRef(context, userId).delete(),
  ]);
}

async function deleteProfile({ db, collections }: DatabaseContext, userId: string): Promise<void> {
  const identifiers = await collections.identifiers.where('userId', '==', userId).get();
  const batch = db.batch();
  for (const { ref } of identifiers.docs) batch.delete(ref);
  await batch.delete(collections.users.doc(userId)).commit();
}

/** Deletes an account and all personal data. The sign-in goes last, so that the user can retry. */
export async function eraseAccount(context: AuthContext, userId: string): Promise<void> {
  await eraseUserData(context, userId);
  await deleteProfile(context, userId);
  // Until the profile was deleted, other users could still share with or transfer to the account.
  await eraseUserData(context, userId);
  await deleteAuthUser(context, userId);
}
