import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveDeviceFilter } from '@/fleet/deviceFilter';
import { triggerHaptic } from '@/lib/triggerHaptic';
import { openDevice } from '@/navigation/openDevice';
import { useDeviceQuery, useDeviceStore } from '@/stores/deviceStore';
import { useGroupStore } from '@/stores/groupStore';
import { usePreferenceStore } from '@/stores/preferenceStore';

import { IconButton } from '../IconButton';
import { ListPage } from '../page/ListPage';
import { DeviceListEmptyView } from './DeviceListEmptyView';
import { DeviceListSummary } from './DeviceListSummary';
import { DeviceListToolbar } from './DeviceListToolbar';
import { DeviceRow } from './DeviceRow';
import { DeviceSelectionToolbar } from './DeviceSelectionToolbar';

function HeaderActions() {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="folder-outline"
        label={t('devices.list.groups')}
        onPress={() => router.navigate('/groups')}
      />
      <IconButton
        icon="map-outline"
        label={t('devices.list.map')}
        onPress={() => router.navigate('/map')}
      />
      <IconButton
        icon="add-circle"
        tone="accent"
        label={t('devices.list.scan')}
        requiresServer
        onPress={() => router.navigate('/add')}
      />
    </>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const hasDevices = useDeviceStore((state) => state.devices.length > 0);
  const groups = useGroupStore((state) => state.groups);
  const sortOrder = usePreferenceStore((state) => state.deviceSortOrder);
  const [searchText, setSearchText] = useState('');
  const [filterId, setFilterId] = useState('all');
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const filter = resolveDeviceFilter(filterId, groups);
  const devices = useDeviceQuery({ searchText, sortOrder, filter: filter.predicate });

  function toggleDevice(deviceId: string) {
    triggerHaptic('choice');
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(deviceId)) ids.add(deviceId);
      return ids;
    });
  }

  function startSelection(deviceId: string) {
    triggerHaptic('longPress');
    setSelectedIds(new Set([deviceId]));
  }

  function getSelectionAction() {
    if (!selectedIds) {
      return { label: t('devices.list.select'), onPress: () => setSelectedIds(new Set()) };
    }
    if (devices.every(({ id }) => selectedIds.has(id))) {
      return { label: t('devices.list.selectNone'), onPress: () => setSelectedIds(new Set()) };
    }
    return {
      label: t('common.selectAll'),
      onPress: () => setSelectedIds(new Set([...selectedIds, ...devices.map(({ id }) => id)])),
    };
  }

  function showAllDevices() {
    setSearchText('');
    setFilterId('all');
  }

  return (
    <ListPage
      title={t('common.tabs.devices')}
      isRoot
      actions={<HeaderActions />}
      toolbar={
        hasDevices && (
          <DeviceListToolbar
            searchText={searchText}
            onSearchTextChange={setSearchText}
            filterId={filter.id}
            onFilterChange={setFilterId}
          />
        )
      }
      footer={
        selectedIds && (
          <DeviceSelectionToolbar selectedIds={selectedIds} onCancel={() => setSelectedIds(null)} />
        )
      }
      scrollResetKey={`${filter.id}/${sortOrder}/${searchText}`}
      list={{
        data: devices,
        keyExtractor: (device) => device.id,
        renderItem: ({ item }) => (
          <DeviceRow
            device={item}
            isChecked={selectedIds?.has(item.id)}
            onPress={selectedIds ? toggleDevice : openDevice}
            onLongPress={selectedIds ? toggleDevice : startSelection}
          />
        ),
        ListHeaderComponent:
          devices.length > 0 ? (
            <DeviceListSummary devices={devices} action={getSelectionAction()} />
          ) : null,
        ListEmptyComponent: <DeviceListEmptyView onShowAll={showAllDevices} />,
      }}
    />
  );
}
