import { create } from 'zustand';

import { watchLabelLinks } from '@/services/devices/watchLabelLinks';
import type { Label } from '@/shared/validation/label';

import { useSessionStore } from './sessionStore';

/** The label of a link to /add that was opened while signed out. The router drops such a link. */
export const usePendingLabelStore = create<{ label: Label | null }>(() => ({ label: null }));

export function collectPendingLabels(): void {
  watchLabelLinks((label) => {
    if (useSessionStore.getState().userId === null) usePendingLabelStore.setState({ label });
  });
}

export function takePendingLabel(): Label | null {
  const { label } = usePendingLabelStore.getState();
  usePendingLabelStore.setState({ label: null });
  return label;
}
