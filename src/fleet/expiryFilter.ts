import type { FleetDocuments } from './fleetDevice';

const CHECK_INTERVAL_MS = 1000;

/**
 * Passes documents on without the shares that have expired, and again whenever another expires. The
 * server deletes such a share, but a phone that reaches only the panel would never learn of that.
 */
export function createExpiryFilter(
  getTime: () => number,
  onDocuments: (documents: FleetDocuments) => void,
) {
  let timer: ReturnType<typeof setInterval> | undefined;

  function listActiveShares({ shares }: FleetDocuments) {
    const now = getTime();
    return shares.filter(({ expiresAt }) => expiresAt === null || expiresAt > now);
  }

  function update(documents: FleetDocuments): void {
    const shares = listActiveShares(documents);
    clearInterval(timer);
    timer = setInterval(() => {
      if (listActiveShares(documents).length !== shares.length) update(documents);
    }, CHECK_INTERVAL_MS);
    onDocuments({ ...documents, shares });
  }

  return { update, stop: () => clearInterval(timer) };
}
