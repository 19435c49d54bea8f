import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceGroup } from '@/fleet/deviceGroup';
import { openDevice } from '@/navigation/openDevice';
import { useDeviceQuery } from '@/stores/deviceStore';

import { BulkActionsSheet } from '../bulk/BulkActionsSheet';
import { ButtonRow } from '../ButtonRow';
import { DeviceRow } from '../devices/DeviceRow';
import { EmptyView } from '../EmptyView';
import { IconButton } from '../IconButton';
import { ListPage } from '../page/ListPage';
import { ThemedText } from '../ThemedText';
import { GroupMenu } from './GroupMenu';
import { useGroupSummary } from './useGroupSummary';

export function GroupDetailScreen({ group }: { group: DeviceGroup }) {
  const { t } = useTranslation();
  const summary = useGroupSummary(group);
  const devices = useDeviceQuery({ filter: (device) => group.deviceIds.has(device.id) });
  const [openSheet, setOpenSheet] = useState<'menu' | 'bulkActions' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const hasDevices = devices.length > 0;

  const addAction = {
    label: t('groups.addDevices'),
    requiresServer: true,
    onPress: () => router.navigate(`/groups/${group.id}/add`),
  };

  return (
    <ListPage
      title={group.name}
      actions={
        <>
          <IconButton icon="add" {...addAction} />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={() => setOpenSheet('menu')}
          />
        </>
      }
      list={{
        data: devices,
        keyExtractor: (device) => device.id,
        renderItem: ({ item }) => <DeviceRow device={item} onPress={openDevice} />,
        ListHeaderComponent: hasDevices ? <ThemedText variant="label">{summary}</ThemedText> : null,
        ListEmptyComponent: (
          <EmptyView
            icon="folder-outline"
            title={t('groups.noMembers.title')}
            message={t('groups.noMembers.message')}
            action={addAction}
          />
        ),
      }}
      footer={
        hasDevices && (
          <ButtonRow
            buttons={[
              {
                variant: 'secondary',
                icon: 'grid-outline',
                label: t('groups.monitor'),
                requiresServer: true,
                onPress: () => router.navigate(`/grid?groupId=${group.id}`),
              },
              {
                label: t('groups.bulkActions'),
                requiresServer: true,
                onPress: () => setOpenSheet('bulkActions'),
              },
            ]}
          />
        )
      }
    >
      <GroupMenu group={group} isOpen={openSheet === 'menu'} onClose={closeSheet} />
      <BulkActionsSheet
        deviceIds={devices.map((device) => device.id)}
        isOpen={openSheet === 'bulkActions'}
        onClose={closeSheet}
      />
    </ListPage>
  );
}
