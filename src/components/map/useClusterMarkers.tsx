import { useTranslation } from 'react-i18next';

import type { DeviceCluster } from '@/fleet/deviceClusters';
import type { MapMarker } from '@/platform/mapSurface';
import { useThemeColors } from '@/theme/styles';

import { StatusMarker } from './StatusMarker';

export function useClusterMarkers(
  clusters: DeviceCluster[],
  selectedClusterId: string | undefined,
  onPress: (cluster: DeviceCluster) => void,
): MapMarker[] {
  const { t } = useTranslation();
  const colors = useThemeColors();

  function getLabel({ deviceCount, offlineCount, listDevices }: DeviceCluster): string {
    if (deviceCount > 1) return t('map.clusterLabel', { deviceCount, offlineCount });
    const status = t(offlineCount === 0 ? 'common.online' : 'common.offline');
    return t('map.markerLabel', { name: listDevices()[0]?.name, status });
  }

  return clusters.map((cluster) => {
    const { id, lat, lng, deviceCount, offlineCount } = cluster;
    const isSelected = id === selectedClusterId;
    return {
      key: [id, deviceCount, offlineCount, isSelected, colors.name].join('/'),
      lat,
      lng,
      label: getLabel(cluster),
      content: (
        <StatusMarker
          deviceCount={deviceCount}
          offlineCount={offlineCount}
          isSelected={isSelected}
        />
      ),
      onPress: () => onPress(cluster),
    };
  });
}
