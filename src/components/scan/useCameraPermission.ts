import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useIsForeground } from '@/lib/useIsForeground';

/** Asks for the camera once it `isNeeded`, and notices a change made in the system settings. */
export function useCameraPermission(isNeeded: boolean) {
  const [permission, , refreshPermission] = useCameraPermissions({ get: false, request: isNeeded });
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) void refreshPermission();
  }, [isForeground, refreshPermission]);

  return { isGranted: permission?.granted === true, isDenied: permission?.status === 'denied' };
}
