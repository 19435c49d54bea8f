/** After this time, an identical request is a new action by the user, not a retry. */
const RETRY_WINDOW_MS = 5 * 60 * 1000;

/**
 * Assigns request ids. A request reuses the id of the previous one if both have the same
 * `signature` and the previous one was not confirmed, so that the server runs it only once.
 */
export function createRequestIdTracker(createId: () => string, getTime: () => number) {
  let unconfirmed: { signature: string; id: string; sentAt: number } | null = null;

  return {
    getRequestId(signature: string): string {
      const now = getTime();
      if (unconfirmed?.signature !== signature || now - unconfirmed.sentAt > RETRY_WINDOW_MS) {
        unconfirmed = { signature, id: createId(), sentAt: now };
      }
      return unconfirmed.id;
    },
    reset(): void {
      unconfirmed = null;
    },
    confirmRequest(id: string): void {
      if (unconfirmed?.id === id) unconfirmed = null;
    },
  };
}
