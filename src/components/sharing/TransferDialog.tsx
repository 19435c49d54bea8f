import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestDialog } from '../overlay/RequestDialog';

interface Props {
  /** What is transferred: the name of a device, or a count of devices. */
  name: string;
  guestName: string;
  onConfirm: () => Promise<unknown>;
  onCancel: () => void;
}

/** Asks twice. The second step requires a tick, so that a double tap cannot pass both. */
export function TransferDialog({ name, guestName: guest, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  const [isFirstStep, setIsFirstStep] = useState(true);

  // Both steps share one modal: iOS cannot present a modal while it dismisses another.
  return isFirstStep ? (
    <RequestDialog
      title={t('sharing.transfer.firstTitle', { guest })}
      message={t('sharing.transfer.firstMessage', { guest, name })}
      confirmLabel={t('common.continue')}
      onConfirm={async () => setIsFirstStep(false)}
      onCancel={onCancel}
    />
  ) : (
    <RequestDialog
      title={t('sharing.transfer.secondTitle')}
      message={t('sharing.transfer.secondMessage', { guest, name })}
      confirmLabel={t('sharing.transfer.title')}
      isDestructive
      acknowledgementLabel={t('sharing.transfer.acknowledge')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
