import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import {
  getTileDelayMs,
  getTileGeometry,
  TILE_GAP,
  type MonitorLayout,
} from '@/monitor/gridLayout';
import type { Size } from '@/monitor/viewport';

import { GridTile } from './GridTile';
import type { GridPanel } from './useGridPanels';

/** Fits one page of tiles into the available space, so that every connected tile is visible. */
export function TileGrid({ panels, layout }: { panels: GridPanel[]; layout: MonitorLayout }) {
  const { fontScale } = useWindowDimensions();
  const [area, setArea] = useState<Size | null>(null);
  const geometry = area && getTileGeometry(area, layout, fontScale);

  // A screen that another one covers can be measured as empty.
  function handleLayout({ nativeEvent: { layout: size } }: LayoutChangeEvent) {
    if (size.width > 0) setArea(size);
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      {geometry && (
        <View style={[styles.grid, { width: geometry.gridWidth }]}>
          {panels.map((panel, index) => (
            <View key={panel.key} style={geometry.tileSize}>
              <GridTile
                panel={panel}
                delayMs={getTileDelayMs(index, panels.length)}
                isWide={geometry.isWide}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
