import { useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';

import { useIsForeground } from '@/lib/useIsForeground';

/** Asks for the camera once it `isNeeded`, and notices a change made in the system settings. */
export function useCameraPermission(isNeeded: boolean) {
  const [permission, , refreshPermission] = useCameraPermissions({ get: false, request: isNeeded });
  const isForeground = useIsForeground();
  const isDenied = permission?.status === 'denied';

  // Android reports `denied` while its first prompt is open, so only an answer is read again.
  const refreshIfDenied = useEffectEvent(() => {
    if (isDenied) void refreshPermission();
  });

  useEffect(() => {
    if (isForeground) refreshIfDenied();
  }, [isForeground]);

  return { isGranted: permission?.granted === true, isDenied };
}
