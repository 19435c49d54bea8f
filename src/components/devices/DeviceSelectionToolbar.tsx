import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceQuery } from '@/stores/deviceStore';

import { BulkActionsSheet } from '../bulk/BulkActionsSheet';
import { IconButton } from '../IconButton';
import { SelectionToolbar } from '../SelectionToolbar';

interface Props {
  selectedIds: ReadonlySet<string>;
  onCancel: () => void;
}

export function DeviceSelectionToolbar({ selectedIds, onCancel }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The user can lose access to a device while it is selected.
  const devices = useDeviceQuery({ filter: ({ id }) => selectedIds.has(id) });
  const deviceIds = devices.map(({ id }) => id);

  function openGrid() {
    router.navigate({ pathname: '/grid', params: { deviceIds: deviceIds.join(',') } });
  }

  return (
    <SelectionToolbar selectedCount={deviceIds.length} onCancel={onCancel}>
      <IconButton
        icon="grid-outline"
        label={t('devices.list.monitorAsGrid')}
        disabled={deviceIds.length === 0}
        requiresServer
        onPress={openGrid}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('devices.list.bulkActions')}
        disabled={deviceIds.length === 0}
        requiresServer
        onPress={() => setIsSheetOpen(true)}
      />
      <BulkActionsSheet
        deviceIds={deviceIds}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </SelectionToolbar>
  );
}
