import { router } from 'expo-router';
import { useEffect } from 'react';

import { takePendingLabel } from '@/stores/pendingLabelStore';

/** After sign-in, continues to the panel whose label the user had opened while signed out. */
export function PendingLabelRedirect() {
  useEffect(() => {
    const label = takePendingLabel();
    if (label) router.push({ pathname: '/add', params: label });
  }, []);

  return null;
}
