import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceGroup } from '@/fleet/deviceGroup';
import { callApi } from '@/services/firebase/callApi';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showErrorToast, showSuccessToast } from '@/stores/toastStore';

import { MenuSheet, type MenuItem } from '../overlay/MenuSheet';
import { RenameGroupDialog } from './RenameGroupDialog';

interface Props {
  group: DeviceGroup;
  isOpen: boolean;
  onClose: () => void;
}

export function GroupMenu({ group, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteGroup() {
    const isConfirmed = await requestConfirmation({
      title: t('groups.deletion.title', { name: group.name }),
      message: t('groups.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The listener reports the deletion before the call returns, which would empty this screen.
    router.dismissTo('/groups');
    await callApi('deleteGroup', { groupId: group.id });
    showSuccessToast(t('groups.deletion.done'));
  }

  const items: MenuItem[] = [
    {
      icon: 'remove-circle-outline',
      label: t('groups.removeDevices'),
      disabled: group.deviceIds.size === 0,
      onPress: () => router.navigate(`/groups/${group.id}/remove`),
    },
    { icon: 'create-outline', label: t('groups.rename'), onPress: () => setIsRenaming(true) },
    {
      icon: 'trash-outline',
      label: t('groups.deletion.action'),
      isDestructive: true,
      onPress: () => deleteGroup().catch(showErrorToast),
    },
  ];

  return (
    <>
      <MenuSheet
        title={group.name}
        isOpen={isOpen}
        onClose={onClose}
        items={items.map((item) => ({ ...item, requiresServer: true }))}
      />
      {isRenaming && <RenameGroupDialog group={group} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
