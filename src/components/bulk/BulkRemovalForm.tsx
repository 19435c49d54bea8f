import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { RequestDialog } from '../overlay/RequestDialog';
import { ThemedText } from '../ThemedText';
import type { BulkFormProps } from './bulkFormProps';

interface Props extends BulkFormProps {
  type: 'release' | 'delete';
}

function BulkRemovalForm({ type, ownedDeviceIds, onConfirm }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t(`bulk.${type}.label`);
  const panels = t('bulk.panelCount', { count: ownedDeviceIds.length });

  return (
    <>
      <ThemedText tone="muted">{t(`bulk.${type}.intro`)}</ThemedText>
      <Button
        variant="destructive"
        label={label}
        requiresServer
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RequestDialog
          title={t(`bulk.${type}.confirmTitle`, { panels })}
          message={t(`bulk.${type}.confirmMessage`)}
          confirmLabel={label}
          isDestructive
          acknowledgementLabel={t('bulk.acknowledge')}
          onConfirm={() => onConfirm({ type })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function BulkReleaseForm(props: BulkFormProps) {
  return <BulkRemovalForm type="release" {...props} />;
}

export function BulkDeleteForm(props: BulkFormProps) {
  return <BulkRemovalForm type="delete" {...props} />;
}
