import type { Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import pMap from 'p-map';

import type { Alarm } from '@/shared/documents/alarm';
import type { WithId } from '@/shared/documents/withId';

import { deduplicateRequest } from '../api/deduplicate';
import type { Context } from '../context';
import { getExisting } from '../database/snapshots';
import { formatAlarmMessage } from '../locales/alarmMessages';
import { getMessagingLinkRef } from './links';
import { neutralizeMarkup } from './neutralizeMarkup';
import { WebhookStatusError } from './webhookStatusError';

/** Ends the retries, which Cloud Functions would continue for a day. */
export const MAX_DELIVERY_AGE_MS = 60 * 60 * 1000;

export type StoredAlarm = WithId<Alarm<Timestamp>>;

async function postAlarm(context: Context, alarm: StoredAlarm, userId: string): Promise<void> {
  const profile = (await context.collections.users.doc(userId).get()).data();
  // Read last, so that an unlink stops every request that has not been sent yet.
  const link = (await getMessagingLinkRef(context, userId).get()).data();
  if (!profile || !link || link.linkedAt.toMillis() > alarm.raisedAt.toMillis()) return;

  const text = neutralizeMarkup(formatAlarmMessage(profile.language, alarm));
  try {
    await context.webhookSender.postJson(link.url, { text, alarmId: alarm.id });
  } catch (error) {
    if (!(error instanceof WebhookStatusError && error.isPermanent)) throw error;
    logger.warn(`The webhook of user ${userId} refused alarm ${alarm.id}`, error);
  }
}

/**
 * Posts `alarm` to the webhook of each linked recipient. It rejects if a post should be retried;
 * Cloud Functions then delivers the event again, with backoff, and only the failed posts repeat.
 */
export async function deliverAlarm(context: Context, alarm: StoredAlarm): Promise<void> {
  const ageMs = context.clock.now() - alarm.raisedAt.toMillis();
  if (!alarm.pushEnabled || ageMs > MAX_DELIVERY_AGE_MS) return;

  const linkRefs = alarm.recipientIds.map((userId) => getMessagingLinkRef(context, userId));
  await pMap(
    await getExisting(context.db, linkRefs),
    ({ id: userId }) =>
      deduplicateRequest({ ...context, userId }, `deliverAlarm:${alarm.id}`, () =>
        postAlarm(context, alarm, userId),
      ),
    { stopOnError: false },
  );
}
