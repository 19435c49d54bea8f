import { Timestamp } from 'firebase-admin/firestore';

import type { DatabaseContext } from '../context';
import { pollDeadlines } from '../jobs/pollDeadlines';
import { expireShares } from './expireShares';

/** Removes each share that ends before the next run, at the time it ends. */
export function watchShareExpiry(context: DatabaseContext): Promise<void> {
  return pollDeadlines(context.clock, {
    async findNextDeadline(endTime) {
      const { docs } = await context.collections.shares
        .where('expiresAt', '<=', Timestamp.fromMillis(endTime))
        .orderBy('expiresAt')
        .limit(1)
        .get();
      return docs[0]?.data().expiresAt?.toMillis();
    },
    async poll(deadline) {
      if (deadline <= context.clock.now()) await expireShares(context);
    },
  });
}
