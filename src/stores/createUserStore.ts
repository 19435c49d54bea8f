import { create } from 'zustand';

type Watch<State> = (userId: string, setState: (state: Partial<State>) => void) => () => void;

/** Creates a store of one user's server data. It returns to `initialState` on unsubscribe. */
export function createUserStore<State extends object>(initialState: State, watch: Watch<State>) {
  const useStore = create<State>(() => initialState);

  function subscribe(userId: string): () => void {
    const unsubscribe = watch(userId, useStore.setState);
    return () => {
      unsubscribe();
      useStore.setState(initialState);
    };
  }

  return [useStore, subscribe] as const;
}
