import { useRef, useState } from 'react';

import { reportUnexpectedError } from './describeError';
import { triggerHaptic } from './triggerHaptic';

/** Tracks the progress and failure of `action`. `run` does nothing while an earlier run is active. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [state, setState] = useState({ isRunning: false, error: null as unknown });
  // State alone would let two presses in the same frame both start the action.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...args);
      setState({ isRunning: false, error: null });
    } catch (error) {
      reportUnexpectedError(error);
      triggerHaptic('failure');
      setState({ isRunning: false, error });
    }
    isRunningRef.current = false;
  }

  const clearError = () => setState((current) => ({ ...current, error: null }));

  return { ...state, run, clearError };
}
