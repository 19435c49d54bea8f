import { noop } from 'es-toolkit';
import { useState } from 'react';

import { useAsyncAction } from '@/lib/useAsyncAction';

import { ChoiceRow } from '../ChoiceRow';
import { ErrorBanner } from '../ErrorBanner';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  /** What will happen if the user confirms. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Adds a checkbox that enables the confirm button, so that a double tap cannot confirm. */
  acknowledgementLabel?: string;
  onConfirm: () => Promise<unknown>;
  onCancel: () => void;
}

/** Confirms a request to the server. It shows the request's progress, and its error for a retry. */
export function RequestDialog({
  confirmLabel,
  acknowledgementLabel,
  onConfirm,
  onCancel,
  ...props
}: Props) {
  const request = useAsyncAction(onConfirm);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  return (
    <Dialog
      confirm={{
        label: confirmLabel,
        disabled: acknowledgementLabel !== undefined && !isAcknowledged,
        requiresServer: true,
        isBusy: request.isRunning,
        onPress: request.run,
      }}
      // A request that was sent cannot be cancelled.
      onCancel={request.isRunning ? noop : onCancel}
      {...props}
    >
      {acknowledgementLabel !== undefined && (
        <ChoiceRow
          role="checkbox"
          title={acknowledgementLabel}
          isChecked={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      )}
      <ErrorBanner error={request.error} />
    </Dialog>
  );
}
