import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceGroup } from '@/fleet/deviceGroup';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { addGroupMembers } from '@/services/groups/editGroups';
import { showToast } from '@/stores/toastStore';

import { DevicePickerPage } from './DevicePickerPage';

export function AddMembersScreen({ group }: { group: DeviceGroup }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  // Not live, so that the selected rows stay in the list while they are saved.
  const [initialMemberIds] = useState(group.deviceIds);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const addition = useAsyncAction(async () => {
    const skippedCount = await addGroupMembers(group.id, selectedIds);
    showToast(
      skippedCount > 0
        ? { tone: 'warning', message: t('groups.skipped', { count: skippedCount }) }
        : { tone: 'success', message: t('groups.added', { count: selectedIds.length }) },
    );
    closeScreen();
  });

  return (
    <DevicePickerPage
      title={t('groups.addDevices')}
      filter={(device) => !initialMemberIds.has(device.id)}
      emptyTitle={t(
        initialMemberIds.size > 0 ? 'groups.picker.allAdded' : 'groups.picker.nothingToAdd',
      )}
      selectedIds={selectedIds}
      onChange={setSelectedIds}
      submitButton={{
        label: t('groups.addToGroup'),
        disabled: selectedIds.length === 0,
        isBusy: addition.isRunning,
        onPress: addition.run,
      }}
      error={addition.error}
    />
  );
}
