import { query, where } from 'firebase/firestore';
import { z } from 'zod';

import type { Share } from '@/shared/documents/share';
import type { WithId } from '@/shared/documents/withId';

import { getCollectionRef } from '../firebase/documents';
import { watchQuery } from '../firebase/listeners';
import { watchWithOfflineCache } from '../storage/offlineCache';
import { savedShareSchema } from './watchDevices';

/** Watches the shares of all owned devices, so that every guest list is readable offline. */
export function watchGuests(userId: string, onShares: (shares: WithId<Share>[]) => void) {
  const sharesQuery = query(getCollectionRef('shares'), where('ownerId', '==', userId));
  return watchWithOfflineCache(
    {
      userId,
      name: 'guests',
      schema: z.array(savedShareSchema),
      watch: (onValue) => watchQuery(sharesQuery, onValue),
    },
    onShares,
  );
}
