import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/lib/useAsyncAction';
import { requestConfirmation } from '@/stores/confirmationStore';

import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { ThemedText } from '../ThemedText';
import type { BulkFormProps } from './bulkFormProps';

interface Props extends BulkFormProps {
  type: 'release' | 'delete';
}

function BulkRemovalForm({ type, ownedDeviceIds, onConfirm }: Props) {
  const { t } = useTranslation();
  const label = t(`bulk.${type}.label`);
  const panels = t('bulk.panelCount', { count: ownedDeviceIds.length });

  const removal = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`bulk.${type}.confirmTitle`, { panels }),
      message: t(`bulk.${type}.confirmMessage`),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) await onConfirm({ type });
  });

  return (
    <>
      <ThemedText tone="muted">{t(`bulk.${type}.intro`)}</ThemedText>
      <ErrorBanner error={removal.error} />
      <Button
        variant="destructive"
        label={label}
        requiresServer
        isBusy={removal.isRunning}
        onPress={removal.run}
      />
    </>
  );
}

export function BulkReleaseForm(props: BulkFormProps) {
  return <BulkRemovalForm type="release" {...props} />;
}

export function BulkDeleteForm(props: BulkFormProps) {
  return <BulkRemovalForm type="delete" {...props} />;
}
