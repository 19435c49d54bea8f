import { resolveConfirmation, useConfirmationStore } from '@/stores/confirmationStore';

import { Dialog } from './Dialog';

/** Shows the first queued confirmation. Mounted once, at the root. */
export function ConfirmationOutlet() {
  const confirmation = useConfirmationStore((state) => state.queue[0]);
  if (!confirmation) return null;
  return (
    <Dialog
      title={confirmation.title}
      message={confirmation.message}
      isDestructive={confirmation.isDestructive}
      confirm={{ label: confirmation.confirmLabel, onPress: () => resolveConfirmation(true) }}
      cancelLabel={confirmation.cancelLabel}
      onCancel={() => resolveConfirmation(false)}
    />
  );
}
