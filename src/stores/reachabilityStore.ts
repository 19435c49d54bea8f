import { create } from 'zustand';

import { watchReachability } from '@/services/server/reachability';

const useReachabilityStore = create(() => ({ isReachable: true }));

export function startReachabilityChecks(): () => void {
  const stopChecks = watchReachability((isReachable) =>
    useReachabilityStore.setState({ isReachable }),
  );
  return () => {
    stopChecks();
    useReachabilityStore.setState({ isReachable: true });
  };
}

/** True while the server is unreachable. Every control that writes to it is then disabled. */
export function useIsOffline(): boolean {
  return useReachabilityStore((state) => !state.isReachable);
}
