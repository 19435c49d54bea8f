import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useAsyncAction } from '@/lib/useAsyncAction';

import { ErrorBanner } from '../ErrorBanner';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  /** What will happen if the user confirms. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => Promise<unknown>;
  onCancel: () => void;
  children?: ReactNode;
}

/** Confirms a request to the server. It shows the request's progress, and its error for a retry. */
export function RequestDialog({
  confirmLabel,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
  ...props
}: Props) {
  const request = useAsyncAction(onConfirm);
  return (
    <Dialog
      confirm={{
        label: confirmLabel,
        disabled: isConfirmDisabled,
        requiresServer: true,
        isBusy: request.isRunning,
        onPress: request.run,
      }}
      // A request that was sent cannot be cancelled.
      onCancel={request.isRunning ? noop : onCancel}
      {...props}
    >
      {children}
      <ErrorBanner error={request.error} />
    </Dialog>
  );
}
