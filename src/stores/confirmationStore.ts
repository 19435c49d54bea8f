import { create } from 'zustand';

export interface Confirmation {
  title: string;
  /** What will happen if the user confirms. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

export const useConfirmationStore = create<{ queue: PendingConfirmation[] }>(() => ({ queue: [] }));

/** Shows a dialog after any earlier ones, and resolves to true if the user confirms. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    useConfirmationStore.setState(({ queue }) => ({
      queue: [...queue, { ...confirmation, resolve }],
    }));
  });
}

export function resolveConfirmation(isConfirmed: boolean): void {
  const [current, ...queue] = useConfirmationStore.getState().queue;
  useConfirmationStore.setState({ queue });
  current?.resolve(isConfirmed);
}
