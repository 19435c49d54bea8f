import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  getTileDelayMs,
  getTileGeometry,
  TILE_GAP,
  type MonitorLayout,
} from '@/monitor/gridLayout';
import type { Size } from '@/monitor/viewport';

import { GridTile } from './GridTile';
import type { GridPanel } from './useGridPanels';

interface Props {
  panels: GridPanel[];
  layout: MonitorLayout;
  area: Size;
}

/** Fits one page of tiles into `area`, so that every connected tile is visible. */
export function TileGrid({ panels, layout, area }: Props) {
  const { fontScale } = useWindowDimensions();
  const { gridWidth, tileSize, isWide } = getTileGeometry(area, layout, fontScale);
  return (
    <View style={[styles.grid, { width: gridWidth }]}>
      {panels.map((panel, index) => (
        <View key={panel.key} style={tileSize}>
          <GridTile panel={panel} delayMs={getTileDelayMs(index, panels.length)} isWide={isWide} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
