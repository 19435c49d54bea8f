import { sortBy } from 'es-toolkit';

import { getNaturalSortKey } from '@/lib/textKeys';
import { watchGuests } from '@/services/devices/watchGuests';
import type { Share } from '@/shared/documents/share';

import { createUserStore } from './createUserStore';

interface GuestState {
  isLoaded: boolean;
  /** The shares of the devices that the user owns. */
  shares: Share[];
}

export const [useGuestStore, subscribeToGuests] = createUserStore<GuestState>(
  { isLoaded: false, shares: [] },
  (userId, setState) => watchGuests(userId, (shares) => setState({ isLoaded: true, shares })),
);

/** Returns the shares of one owned device, sorted by guest name, or null until they are loaded. */
export function useDeviceShares(deviceId: string): Share[] | null {
  const { isLoaded, shares } = useGuestStore();
  if (!isLoaded) return null;
  const deviceShares = shares.filter((share) => share.deviceId === deviceId);
  return sortBy(deviceShares, [(share) => getNaturalSortKey(share.guestName)]);
}
