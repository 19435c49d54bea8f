import Supercluster from 'supercluster';

import type { Coordinates } from '@/platform/mapSurface';

import type { FleetDevice } from './fleetDevice';
import type { Bounds } from './mapProjection';

/** Devices within about 20 m still share a marker at this zoom; such a cluster opens as a list. */
const MAX_CLUSTER_ZOOM = 18;
const CLUSTER_RADIUS_DP = 48;
const TILE_SIZE_DP = 256;

export type LocatedDevice = FleetDevice & Coordinates;

/** One marker on the map: a single device, or several that are close together. */
export interface DeviceCluster extends Coordinates {
  id: string;
  deviceCount: number;
  offlineCount: number;
  listDevices(): LocatedDevice[];
  /** Returns the zoom at which the cluster splits, or null if it never does. */
  getSplitZoom(): number | null;
}

export interface ClusterIndex {
  getClusters(bounds: Bounds, zoom: number): DeviceCluster[];
}

export function isLocated(device: FleetDevice): device is LocatedDevice {
  return device.lat !== null && device.lng !== null;
}

function buildSingleCluster(device: LocatedDevice): DeviceCluster {
  return {
    id: device.id,
    lat: device.lat,
    lng: device.lng,
    deviceCount: 1,
    offlineCount: device.online ? 0 : 1,
    listDevices: () => [device],
    getSplitZoom: () => null,
  };
}

export function buildClusterIndex(devices: LocatedDevice[]): ClusterIndex {
  const index = new Supercluster<{ device: LocatedDevice }, { offlineCount: number }>({
    maxZoom: MAX_CLUSTER_ZOOM,
    radius: CLUSTER_RADIUS_DP,
    extent: TILE_SIZE_DP,
    map: ({ device }) => ({ offlineCount: device.online ? 0 : 1 }),
    reduce: (total, { offlineCount }) => {
      total.offlineCount += offlineCount;
    },
  }).load(
    devices.map((device) => ({
      type: 'Feature',
      properties: { device },
      geometry: { type: 'Point', coordinates: [device.lng, device.lat] },
    })),
  );

  function getClusters(bounds: Bounds, zoom: number): DeviceCluster[] {
    const features = index.getClusters(bounds, Math.min(Math.floor(zoom), MAX_CLUSTER_ZOOM));
    return features.map(({ properties, geometry }) => {
      if ('device' in properties) return buildSingleCluster(properties.device);

      const { cluster_id: clusterId, point_count: deviceCount, offlineCount } = properties;
      const [lng = 0, lat = 0] = geometry.coordinates;
      return {
        // supercluster's own ids change whenever a device is added or removed.
        id: `${lat},${lng}`,
        lat,
        lng,
        deviceCount,
        offlineCount,
        listDevices: () =>
          index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.device),
        getSplitZoom() {
          const splitZoom = index.getClusterExpansionZoom(clusterId);
          return splitZoom > MAX_CLUSTER_ZOOM ? null : splitZoom;
        },
      };
    });
  }

  return { getClusters };
}
