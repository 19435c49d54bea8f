import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceGroup } from '@/fleet/deviceGroup';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { removeGroupMembers } from '@/services/groups/editGroups';
import { showSuccessToast } from '@/stores/toastStore';

import { DevicePickerPage } from './DevicePickerPage';

export function RemoveMembersScreen({ group }: { group: DeviceGroup }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  // Not live, so that the selected rows stay in the list while they are removed.
  const [initialMemberIds] = useState(group.deviceIds);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const removal = useAsyncAction(async () => {
    await removeGroupMembers(group.id, selectedIds);
    showSuccessToast(t('groups.removed', { count: selectedIds.length }));
    closeScreen();
  });

  return (
    <DevicePickerPage
      title={t('groups.removeDevices')}
      filter={(device) => initialMemberIds.has(device.id)}
      emptyTitle={t('groups.noMembers.title')}
      selectedIds={selectedIds}
      onChange={setSelectedIds}
      submitButton={{
        label: t('groups.removeFromGroup'),
        disabled: selectedIds.length === 0,
        isBusy: removal.isRunning,
        onPress: removal.run,
      }}
      error={removal.error}
    />
  );
}
