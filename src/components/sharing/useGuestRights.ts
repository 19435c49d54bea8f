import { useState } from 'react';

import { setRight } from '@/fleet/guestRights';
import { triggerHaptic } from '@/lib/triggerHaptic';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { callApi } from '@/services/firebase/callApi';
import type { Share } from '@/shared/documents/share';
import { pickRights, type Rights } from '@/shared/rights';
import { showErrorToast } from '@/stores/toastStore';

/** A toggled right shows at once, until the request fails or the listener delivers a newer `share`. */
export function useGuestRights(share: Share) {
  const { deviceId, guestId } = share;
  const [pending, setPending] = useState<{ share: Share; rights: Rights } | null>(null);
  const rights = pending?.share === share ? pending.rights : pickRights(share);

  const update = useAsyncAction(async (name: keyof Rights) => {
    const newRights = setRight(rights, name, !rights[name]);
    triggerHaptic('toggle');
    setPending({ share, rights: newRights });
    try {
      await callApi('updateShare', { deviceId, guestId, rights: newRights });
    } catch (error) {
      setPending(null);
      showErrorToast(error);
    }
  });

  return { rights, toggleRight: update.run, isSaving: update.isRunning };
}
