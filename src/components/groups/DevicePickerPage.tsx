import { difference, union, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { triggerHaptic } from '@/lib/triggerHaptic';
import { useDeviceQuery } from '@/stores/deviceStore';
import { SPACE } from '@/theme/metrics';

import { Button, type ButtonProps } from '../Button';
import { DeviceRow } from '../devices/DeviceRow';
import { EmptyView } from '../EmptyView';
import { ErrorBanner } from '../ErrorBanner';
import { SearchField } from '../form/SearchField';
import { ListPage } from '../page/ListPage';
import { SelectAllRow } from './SelectAllRow';

interface Props {
  title: string;
  /** Limits the devices on offer. */
  filter?: (device: FleetDevice) => boolean;
  /** Shown if no device is on offer. */
  emptyTitle: string;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  submitButton: ButtonProps;
  error: unknown;
  /** A change scrolls back to the fields. */
  scrollResetKey?: string;
  /** Fields above the devices. */
  children?: ReactNode;
}

/** Picks devices one by one or all at once. A search narrows "all", and keeps the selection. */
export function DevicePickerPage({
  title,
  filter,
  emptyTitle,
  selectedIds,
  onChange,
  submitButton,
  error,
  scrollResetKey,
  children,
}: Props) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const devices = useDeviceQuery({ filter });
  const matches = useDeviceQuery({ filter, searchText });

  const selection = new Set(selectedIds);
  const matchIds = matches.map((device) => device.id);
  const areAllMatchesSelected = matchIds.every((deviceId) => selection.has(deviceId));
  const totalCount = devices.length;
  const selectedCount = devices.filter((device) => selection.has(device.id)).length;

  function toggleDevice(deviceId: string) {
    triggerHaptic('choice');
    onChange(xor(selectedIds, [deviceId]));
  }

  function toggleMatches() {
    triggerHaptic('choice');
    onChange(
      areAllMatchesSelected ? difference(selectedIds, matchIds) : union(selectedIds, matchIds),
    );
  }

  const header = (
    <View style={styles.header}>
      {children}
      {totalCount > 0 && (
        <SearchField
          label={t('devices.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length > 0 && (
        <SelectAllRow
          label={t(
            matches.length < totalCount ? 'groups.picker.selectMatches' : 'common.selectAll',
          )}
          countLabel={t('groups.picker.selection', { selectedCount, totalCount })}
          isChecked={areAllMatchesSelected}
          onPress={toggleMatches}
        />
      )}
    </View>
  );

  return (
    <ListPage
      title={title}
      scrollResetKey={scrollResetKey}
      list={{
        data: matches,
        keyExtractor: (device) => device.id,
        renderItem: ({ item }) => (
          <DeviceRow device={item} isChecked={selection.has(item.id)} onPress={toggleDevice} />
        ),
        ListHeaderComponent: header,
        ListEmptyComponent: (
          <EmptyView
            icon="tablet-landscape-outline"
            title={totalCount > 0 ? t('devices.list.noMatch') : emptyTitle}
          />
        ),
      }}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button requiresServer {...submitButton} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.sm } });
