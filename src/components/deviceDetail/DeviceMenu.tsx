import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';

import { IconButton } from '../IconButton';
import { MenuSheet, type MenuItem } from '../overlay/MenuSheet';
import { DeleteDialog, LeaveDialog, ReleaseDialog } from './RemovalDialogs';

const OWNER_SCREENS = [
  { screen: 'share', icon: 'person-add-outline', requiresServer: true },
  { screen: 'guests', icon: 'people-outline', requiresServer: false },
  { screen: 'transfer', icon: 'swap-horizontal-outline', requiresServer: true },
  { screen: 'replace', icon: 'construct-outline', requiresServer: true },
  { screen: 'edit', icon: 'create-outline', requiresServer: true },
  { screen: 'push', icon: 'notifications-outline', requiresServer: false },
] as const;

const REMOVALS = {
  release: { icon: 'person-remove-outline', Dialog: ReleaseDialog },
  delete: { icon: 'trash-outline', Dialog: DeleteDialog },
  leave: { icon: 'exit-outline', Dialog: LeaveDialog },
} as const;

type Removal = keyof typeof REMOVALS;

/** The menu button of Device Detail, with the owner's or the guest's menu. */
export function DeviceMenu({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [pendingRemoval, setPendingRemoval] = useState<Removal | null>(null);
  const RemovalDialog = pendingRemoval && REMOVALS[pendingRemoval].Dialog;

  const createRemovalItem = (removal: Removal): MenuItem => ({
    label: t(`devices.menu.${removal}`),
    icon: REMOVALS[removal].icon,
    isDestructive: true,
    requiresServer: true,
    onPress: () => setPendingRemoval(removal),
  });

  const ownerItems: MenuItem[] = [
    ...OWNER_SCREENS.map(({ screen, ...item }) => ({
      ...item,
      label: t(`devices.menu.${screen}`),
      onPress: () => router.navigate(`/devices/${device.id}/${screen}`),
    })),
    { ...createRemovalItem('release'), disabled: device.guestIds.length === 0 },
    createRemovalItem('delete'),
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={device.name}
        items={device.role === 'owner' ? ownerItems : [createRemovalItem('leave')]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
      {RemovalDialog && <RemovalDialog device={device} onClose={() => setPendingRemoval(null)} />}
    </>
  );
}
