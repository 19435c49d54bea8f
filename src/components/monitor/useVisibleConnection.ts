import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import { useIsForeground } from '@/lib/useIsForeground';
import type { ConnectionState, PanelConnection } from '@/monitor/panelConnection';

/** Keeps `connection` open only while its screen is focused and the app is in the foreground. */
export function useVisibleConnection(connection: PanelConnection, delayMs = 0): ConnectionState {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const openConnection = useEffectEvent(() => connection.open(delayMs));
  // After Disconnect, unlocking the phone must not reconnect and take control again.
  const wasClosedByUserRef = useRef(false);

  useEffect(() => {
    if (!isVisible) return;
    if (!wasClosedByUserRef.current) openConnection();
    return () => {
      wasClosedByUserRef.current = connection.store.getState().status === 'closed';
      connection.close();
    };
  }, [connection, isVisible]);

  return useStore(connection.store);
}
