import { countBy, sortBy, uniqBy } from 'es-toolkit';

import { getNaturalSortKey } from '@/lib/textKeys';
import type { Share } from '@/shared/documents/share';

export interface TransferCandidate {
  guestId: string;
  guestName: string;
  /** How many of the devices are shared with this guest, and so can be transferred. */
  sharedCount: number;
}

/** Returns the guests of any of the devices, those with the most devices first. */
export function listTransferCandidates(shares: Share[], deviceIds: string[]): TransferCandidate[] {
  const selectedIds = new Set(deviceIds);
  const selectedShares = shares.filter(({ deviceId }) => selectedIds.has(deviceId));
  const sharedCounts = countBy(selectedShares, ({ guestId }) => guestId);
  const candidates = uniqBy(selectedShares, ({ guestId }) => guestId).map(
    ({ guestId, guestName }) => ({
      guestId,
      guestName,
      sharedCount: sharedCounts[guestId] ?? 0,
    }),
  );
  return sortBy(candidates, [
    ({ sharedCount }) => -sharedCount,
    ({ guestName }) => getNaturalSortKey(guestName),
  ]);
}
