import { create } from 'zustand';

import { verifySession } from '@/services/auth/session';
import { watchLabelLinks } from '@/services/devices/watchLabelLinks';
import type { Label } from '@/shared/validation/label';

import { useSessionStore } from './sessionStore';

/** The label of a link to /add opened without a valid session. The router drops such a link. */
export const usePendingLabelStore = create<{ label: Label | null }>(() => ({ label: null }));

export function collectPendingLabels(): void {
  watchLabelLinks(async (label) => {
    const hasValidSession = useSessionStore.getState().userId !== null && (await verifySession());
    if (!hasValidSession) usePendingLabelStore.setState({ label });
  });
}

export function takePendingLabel(): Label | null {
  const { label } = usePendingLabelStore.getState();
  usePendingLabelStore.setState({ label: null });
  return label;
}
