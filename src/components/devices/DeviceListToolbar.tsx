import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ROLE_FILTER_IDS } from '@/fleet/deviceFilter';
import { SORT_ORDERS } from '@/fleet/queryDevices';
import { getTabBarMode } from '@/navigation/tabBarMode';
import { useGroupStore } from '@/stores/groupStore';
import { updatePreferences, usePreferenceStore } from '@/stores/preferenceStore';
import { showErrorToast } from '@/stores/toastStore';
import { GUTTER, SPACE } from '@/theme/metrics';

import { Chip } from '../Chip';
import { ChipBar } from '../ChipBar';
import { SearchField } from '../form/SearchField';
import { IconButton } from '../IconButton';
import { MenuSheet } from '../overlay/MenuSheet';

interface Props {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  filterId: string;
  onFilterChange: (filterId: string) => void;
}

function SortMenu() {
  const { t } = useTranslation();
  const sortOrder = usePreferenceStore((state) => state.deviceSortOrder);
  const [isOpen, setIsOpen] = useState(false);
  const items = SORT_ORDERS.map((deviceSortOrder) => ({
    label: t(`devices.sort.${deviceSortOrder}`),
    isChecked: deviceSortOrder === sortOrder,
    onPress: () => updatePreferences({ deviceSortOrder }).catch(showErrorToast),
  }));
  const title = t('devices.sort.title');
  return (
    <>
      <IconButton icon="swap-vertical" label={title} onPress={() => setIsOpen(true)} />
      <MenuSheet title={title} items={items} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function FilterChips({ filterId, onFilterChange }: Pick<Props, 'filterId' | 'onFilterChange'>) {
  const { t } = useTranslation();
  const groups = useGroupStore((state) => state.groups);
  return (
    <ChipBar>
      {ROLE_FILTER_IDS.map((id) => (
        <Chip
          key={id}
          label={t(`devices.filters.${id}`)}
          isSelected={id === filterId}
          onPress={() => onFilterChange(id)}
        />
      ))}
      {groups.map(({ id, name }) => (
        <Chip
          key={id}
          icon="folder-outline"
          label={name}
          isSelected={id === filterId}
          onPress={() => onFilterChange(id)}
        />
      ))}
    </ChipBar>
  );
}

export function DeviceListToolbar({
  searchText,
  onSearchTextChange,
  filterId,
  onFilterChange,
}: Props) {
  const { t } = useTranslation();
  // A phone in landscape has no height to spare for a second line.
  const isOneLine = getTabBarMode(useWindowDimensions()) === 'rail';
  return (
    <View style={isOneLine ? styles.oneLine : styles.twoLines}>
      <View style={[styles.searchRow, isOneLine && styles.searchColumn]}>
        <SearchField
          label={t('devices.list.search')}
          value={searchText}
          onChangeText={onSearchTextChange}
        />
        <SortMenu />
      </View>
      <View style={isOneLine && styles.chipColumn}>
        <FilterChips filterId={filterId} onFilterChange={onFilterChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  searchColumn: { flex: 1 },
  chipColumn: { flex: 1, paddingHorizontal: GUTTER, marginRight: -GUTTER },
  twoLines: { gap: SPACE.xs, marginBottom: -SPACE.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginRight: -SPACE.sm },
});
