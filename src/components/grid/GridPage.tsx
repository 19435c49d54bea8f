import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { MonitorLayout } from '@/monitor/gridLayout';
import type { Size } from '@/monitor/viewport';
import { SPACE } from '@/theme/metrics';

import { Chevron } from '../Chevron';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ThemedText } from '../ThemedText';
import { TileGrid } from './TileGrid';
import type { GridPanel } from './useGridPanels';

interface Props {
  panels: GridPanel[];
  layout: MonitorLayout;
  /** Lists the panels below their tiles, with the full names that narrow tiles cut off. */
  showsList: boolean;
}

export function GridPage({ panels, layout, showsList }: Props) {
  const [area, setArea] = useState<Size | null>(null);

  // A screen that another one covers can be measured as empty.
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    if (nativeEvent.layout.width > 0) setArea(nativeEvent.layout);
  }

  return (
    <View style={styles.page} onLayout={handleLayout}>
      {area && <TileGrid panels={panels} layout={layout} area={area} />}
      {area && showsList && (
        <ScrollView contentContainerStyle={styles.list}>
          {panels.map(({ key, name, identifier, monitorHref }) => (
            <ListRow
              key={key}
              title={name}
              subtitle={<ThemedText variant="mono">{identifier}</ThemedText>}
              leading={<IconTile icon="tablet-landscape-outline" size={36} />}
              trailing={<Chevron />}
              onPress={() => router.navigate(monitorHref)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACE.sm, overflow: 'hidden' },
  list: { paddingHorizontal: SPACE.sm },
});
