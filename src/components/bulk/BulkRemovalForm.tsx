import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ChoiceRow } from '../ChoiceRow';
import { RequestDialog } from '../overlay/RequestDialog';
import { ThemedText } from '../ThemedText';
import type { BulkFormProps } from './bulkFormProps';

interface Props extends BulkFormProps {
  type: 'release' | 'delete';
}

/** Requires a tick, since a double tap on the form's button can land on the dialog's. */
function RemovalDialog({
  type,
  ownedDeviceIds,
  onConfirm,
  onCancel,
}: Props & { onCancel: () => void }) {
  const { t } = useTranslation();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const panels = t('bulk.panelCount', { count: ownedDeviceIds.length });
  return (
    <RequestDialog
      title={t(`bulk.${type}.confirmTitle`, { panels })}
      message={t(`bulk.${type}.confirmMessage`)}
      confirmLabel={t(`bulk.${type}.label`)}
      isDestructive
      isConfirmDisabled={!isAcknowledged}
      onConfirm={() => onConfirm({ type })}
      onCancel={onCancel}
    >
      <ChoiceRow
        role="checkbox"
        title={t('bulk.acknowledge')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </RequestDialog>
  );
}

function BulkRemovalForm(props: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ThemedText tone="muted">{t(`bulk.${props.type}.intro`)}</ThemedText>
      <Button
        variant="destructive"
        label={t(`bulk.${props.type}.label`)}
        requiresServer
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <RemovalDialog onCancel={() => setIsConfirming(false)} {...props} />}
    </>
  );
}

export function BulkReleaseForm(props: BulkFormProps) {
  return <BulkRemovalForm type="release" {...props} />;
}

export function BulkDeleteForm(props: BulkFormProps) {
  return <BulkRemovalForm type="delete" {...props} />;
}
