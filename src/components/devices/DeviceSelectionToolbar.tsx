import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDeviceQuery } from '@/stores/deviceStore';

import { IconButton } from '../IconButton';
import { SelectionToolbar } from '../SelectionToolbar';

interface Props {
  selectedIds: ReadonlySet<string>;
  onCancel: () => void;
}

export function DeviceSelectionToolbar({ selectedIds, onCancel }: Props) {
  const { t } = useTranslation();
  // The user can lose access to a device while it is selected.
  const devices = useDeviceQuery({ filter: ({ id }) => selectedIds.has(id) });
  const deviceIds = devices.map(({ id }) => id);

  function openGrid() {
    router.push({ pathname: '/grid', params: { deviceIds: deviceIds.join(',') } });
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
    </SelectionToolbar>
  );
}
