import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ClusterIndex, DeviceCluster, LocatedDevice } from '@/fleet/deviceClusters';
import type { FleetDevice } from '@/fleet/fleetDevice';
import { filterByBounds } from '@/fleet/mapProjection';

import { MapCallout } from './MapCallout';
import { MapDeviceList } from './MapDeviceList';
import { MapFrame } from './MapFrame';
import { UnlocatedBanner } from './UnlocatedBanner';
import { useClusterMarkers } from './useClusterMarkers';
import { useMapViewport } from './useMapViewport';

interface Props {
  locatedDevices: LocatedDevice[];
  unlocatedDevices: FleetDevice[];
  clusterIndex: ClusterIndex;
}

type Selection = { type: 'cluster'; clusterId: string } | { type: 'unlocated' } | null;

export function FleetMap({ locatedDevices, unlocatedDevices, clusterIndex }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const viewport = useMapViewport(locatedDevices);
  const [selection, setSelection] = useState<Selection>(null);

  const clusters = clusterIndex.getClusters(viewport.bounds, viewport.camera.zoom);
  const selectedClusterId = selection?.type === 'cluster' ? selection.clusterId : undefined;
  const selectedDevices = clusters.find(({ id }) => id === selectedClusterId)?.listDevices() ?? [];
  const calloutDevice = selectedDevices.length === 1 ? selectedDevices[0] : undefined;

  const markers = useClusterMarkers(clusters, selectedClusterId, (cluster: DeviceCluster) => {
    const splitZoom = cluster.getSplitZoom();
    if (splitZoom === null) setSelection({ type: 'cluster', clusterId: cluster.id });
    // A marker that is not split is centred too, since its callout could cover it.
    viewport.zoomTo(splitZoom ?? viewport.camera.zoom, cluster);
  });

  function getListProps() {
    const closeAction = { label: t('common.close'), onPress: () => setSelection(null) };
    if (selection?.type === 'unlocated') {
      return { title: t('map.unlocated'), devices: unlocatedDevices, action: closeAction };
    }
    if (selectedDevices.length > 1) {
      const clusterMembers = new Set(selectedDevices);
      const devices = locatedDevices.filter((device) => clusterMembers.has(device));
      return {
        title: t('map.atLocation', { count: devices.length }),
        devices,
        action: closeAction,
      };
    }
    const devices = filterByBounds(locatedDevices, viewport.bounds);
    const action = { label: t('map.showAll'), onPress: viewport.fitPositions };
    return { title: t('map.inView', { count: devices.length }), devices, action };
  }

  return (
    <>
      {unlocatedDevices.length > 0 && (
        <UnlocatedBanner
          deviceCount={unlocatedDevices.length}
          onPress={() => setSelection({ type: 'unlocated' })}
        />
      )}
      <View style={{ flex: 1, flexDirection: width > height ? 'row' : 'column' }}>
        <MapFrame viewport={viewport} markers={markers} onPress={() => setSelection(null)}>
          {calloutDevice && <MapCallout device={calloutDevice} />}
        </MapFrame>
        <MapDeviceList {...getListProps()} />
      </View>
    </>
  );
}
